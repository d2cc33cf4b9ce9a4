import type { Place } from '@darbak/core/api/search';
import { View } from '@tamagui/core';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RoutePreview } from '@/hooks/route/use-route-preview';
import { requestPlace } from '@/hooks/search/request-place';
import { useNamedPlace } from '@/hooks/search/use-pin-names';
import { changeTripEnds, endTripAt, planFromPosition, swapTripEnds } from '@/store/route/use-trip-draft';
import type { PlaceRequest } from '@/store/search/use-place-request';
import { StarButton } from '../favourites/star-button';
import { ShareButton } from '../search/share-button';
import { IconButton } from '../ui/button';
import { Icon } from '../ui/icon';
import { ArrowUpDown, CircleDot, MapPin } from '../ui/icons';
import { Card, Divider, Row } from '../ui/layout';
import { BackButton } from '../ui/page';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

const PLACE_REQUESTS: Record<'origin' | 'destination', PlaceRequest> = {
  origin: {
    role: 'origin',
    onSelect: (origin) => changeTripEnds({ origin }),
    onSelectPosition: planFromPosition,
  },
  destination: { role: 'destination', onSelect: endTripAt },
};

function TripEnd({
  field,
  icon,
  place,
}: {
  field: 'origin' | 'destination';
  icon: LucideIcon;
  place: Place;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t(field === 'origin' ? 'route.changeOrigin' : 'route.changeDestination', { name: place.name })}
      flex={1}
      onPress={() => requestPlace(PLACE_REQUESTS[field])}
    >
      <Icon icon={icon} color="accent" size={18} />
      <Text variant={field === 'origin' ? undefined : 'label'} numberOfLines={1}>
        {place.name}
      </Text>
    </Touchable>
  );
}

export function TripEndsCard({ preview: { origin, waypoints } }: { preview: RoutePreview }): ReactNode {
  const { t } = useTranslation();
  const originPlace = useNamedPlace(origin.place);
  const { place: destination, isStop: endsAtStop } = waypoints[waypoints.length - 1];
  return (
    <Card isFloating flexDirection="row" alignItems="flex-start" padding={4} gap={2}>
      <BackButton />
      <View flex={1}>
        <Row>
          <TripEnd field="origin" icon={CircleDot} place={originPlace} />
          {!endsAtStop && (
            <IconButton
              icon={ArrowUpDown}
              color="textMuted"
              label={t('route.swap')}
              onPress={() => swapTripEnds(origin)}
            />
          )}
        </Row>
        <Divider marginInlineEnd={12} />
        <Row gap={0}>
          <TripEnd field="destination" icon={MapPin} place={destination} />
          <ShareButton place={destination} />
          <StarButton place={destination} />
        </Row>
      </View>
    </Card>
  );
}
