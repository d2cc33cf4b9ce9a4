import type { Place } from '@darbak/core/api/search';
import { isPinnedPlace } from '@darbak/core/places';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FoundPreview } from '@/hooks/route/use-route-preview';
import { formatCrowdWarning } from '@/i18n/crowd-text';
import { findCrowdWarning, type CrowdWarning } from '@/lib/prayer/holy-mosques';
import { replaceWaypointPlace } from '@/store/route/stop-actions';
import { NoticeLine } from '../route/notice-line';
import { TriangleAlert } from '../ui/icons';
import { Sheet } from '../ui/sheet';
import { CarParkList } from './car-park-list';

function CrowdNotice({ warning, preview }: { warning: CrowdWarning; preview: FoundPreview }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const mosque = t(`prayer.holyMosques.${warning.mosque.city}`);
  const waypointIndex = preview.waypointIndexes[warning.legIndex];
  const { place, isStop } = preview.waypoints[waypointIndex];
  // A pinned stop, such as a customer's location, cannot be searched for again once a car park has replaced it.
  const isReplaceable = !(isStop && isPinnedPlace(place));

  function selectCarPark(carPark: Place): void {
    setIsOpen(false);
    replaceWaypointPlace(waypointIndex, carPark);
  }

  return (
    <>
      <NoticeLine
        icon={TriangleAlert}
        isWarning
        message={formatCrowdWarning(warning)}
        action={isReplaceable ? { label: t('prayer.showCarParks'), onPress: () => setIsOpen(true) } : undefined}
      />
      <Sheet isOpen={isOpen} title={t('prayer.carParksTitle', { mosque })} onClose={() => setIsOpen(false)}>
        <CarParkList centre={warning.mosque.centre} onSelect={selectCarPark} />
      </Sheet>
    </>
  );
}

export function HolyMosqueNotice({ preview }: { preview: FoundPreview }): ReactNode {
  const warning = findCrowdWarning(preview.trip);
  return warning && <CrowdNotice warning={warning} preview={preview} />;
}
