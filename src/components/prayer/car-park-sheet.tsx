import type { Place } from '@darbak/core/api/search';
import type { LatLng } from '@darbak/core/geo';
import { PLACE_KINDS } from '@darbak/core/place-kinds';
import { isPinnedPlace } from '@darbak/core/places';
import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCarParks } from '@/hooks/prayer/use-car-parks';
import type { FoundPreview } from '@/hooks/route/use-route-preview';
import { formatDistance } from '@/i18n/format';
import type { HolyMosque } from '@/lib/prayer/holy-mosques';
import { replaceWaypointPlace } from '@/store/route/stop-actions';
import { PlaceRow } from '../along-route/place-row';
import { PendingSearchMessage, StatusMessage } from '../along-route/status-message';
import { SearchX } from '../ui/icons';
import { Sheet, type SheetControl } from '../ui/sheet';
import { Text } from '../ui/text';

interface CarParkOffer {
  mosque: HolyMosque;
  /** The waypoint that the car park replaces. */
  waypointIndex: number;
}

/** A pinned stop, such as a customer's location, gets no offer, because it cannot be searched for again. */
export function findCarParkOffer({ crowdWarning, waypoints, waypointIndexes }: FoundPreview): CarParkOffer | null {
  if (!crowdWarning?.mosque || crowdWarning.legIndex === undefined) return null;
  const waypointIndex = waypointIndexes[crowdWarning.legIndex];
  const { place, isStop } = waypoints[waypointIndex];
  return isStop && isPinnedPlace(place) ? null : { mosque: crowdWarning.mosque, waypointIndex };
}

function CarParkList({ centre, onSelect }: { centre: LatLng; onSelect: (carPark: Place) => void }): ReactNode {
  const { t } = useTranslation();
  const search = useCarParks(centre);
  if (search.status !== 'found') return <PendingSearchMessage search={search} />;
  if (search.carParks.length === 0) return <StatusMessage icon={SearchX} message={t('prayer.noCarParks')} />;
  return (
    <View>
      <Text variant="muted" marginBottom={12}>
        {t('prayer.carParksBody')}
      </Text>
      {search.carParks.map(({ distanceM, ...carPark }) => (
        <PlaceRow
          key={carPark.providerId}
          place={carPark}
          value={formatDistance(distanceM)}
          onPress={() => onSelect(carPark)}
        />
      ))}
    </View>
  );
}

export function CarParkSheet({ mosque, waypointIndex, ...sheet }: CarParkOffer & SheetControl): ReactNode {
  const { t } = useTranslation();
  const title = t('prayer.carParksTitle', { mosque: t(`prayer.holyMosques.${mosque.city}`) });

  function selectCarPark(carPark: Place): void {
    sheet.onClose();
    replaceWaypointPlace(
      waypointIndex,
      carPark.name === PLACE_KINDS.parking.label ? { ...carPark, name: title } : carPark,
    );
  }

  return (
    <Sheet title={title} {...sheet}>
      <CarParkList centre={mosque.centre} onSelect={selectCarPark} />
    </Sheet>
  );
}
