import type { Place } from '@darbak/core/api/search';
import type { LatLng } from '@darbak/core/geo';
import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCarParks } from '@/hooks/prayer/use-car-parks';
import { formatDistance } from '@/i18n/format';
import { PlaceRow } from '../along-route/place-row';
import { PendingSearchMessage, StatusMessage } from '../along-route/status-message';
import { SearchX } from '../ui/icons';
import { Text } from '../ui/text';

export function CarParkList({ centre, onSelect }: { centre: LatLng; onSelect: (carPark: Place) => void }): ReactNode {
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
