import type { Place } from '@darbak/core/api/search';
import { isPinnedPlace } from '@darbak/core/places';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FoundPreview } from '@/hooks/route/use-route-preview';
import { formatCrowdSite, formatCrowdWarning } from '@/i18n/crowd-text';
import { findCrowdWarning, type CrowdWarning, type HolyMosque } from '@/lib/prayer/holy-mosques';
import { replaceWaypointPlace } from '@/store/route/stop-actions';
import { NoticeLine } from '../route/notice-line';
import { TriangleAlert } from '../ui/icons';
import { Sheet } from '../ui/sheet';
import { CarParkList } from './car-park-list';

interface ArrivalWarningProps {
  warning: CrowdWarning;
  mosque: HolyMosque;
  legIndex: number;
  preview: FoundPreview;
}

function ArrivalWarning({ warning, mosque, legIndex, preview }: ArrivalWarningProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const waypointIndex = preview.waypointIndexes[legIndex];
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
      <Sheet
        isOpen={isOpen}
        title={t('prayer.carParksTitle', { mosque: formatCrowdSite(warning) })}
        onClose={() => setIsOpen(false)}
      >
        <CarParkList centre={mosque.centre} onSelect={selectCarPark} />
      </Sheet>
    </>
  );
}

export function HolyMosqueNotice({ preview }: { preview: FoundPreview }): ReactNode {
  const warning = findCrowdWarning(preview.trip);
  if (!warning) return null;
  const { mosque, legIndex } = warning;
  if (mosque && legIndex !== undefined) return <ArrivalWarning {...{ warning, mosque, legIndex, preview }} />;
  return <NoticeLine icon={TriangleAlert} isWarning message={formatCrowdWarning(warning)} />;
}
