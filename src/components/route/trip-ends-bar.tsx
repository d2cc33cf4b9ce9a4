import type { Place } from '@darbak/core/api/search';
import { View } from '@tamagui/core';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RoutePreview } from '@/hooks/route/use-route-preview';
import { requestPlace } from '@/hooks/search/request-place';
import { useNamedPlace } from '@/hooks/search/use-pin-names';
import { applyRoleName } from '@/i18n/commute-text';
import { getStopName } from '@/lib/route/planned-stop';
import { useCommute } from '@/store/commute/use-commute';
import { changeTripEnds, endTripAt, planFromPosition, swapTripEnds } from '@/store/route/use-trip-draft';
import type { PlaceRequest } from '@/store/search/use-place-request';
import { StarButton } from '../favourites/star-button';
import { ShareButton } from '../search/share-button';
import { Icon } from '../ui/icon';
import { Card } from '../ui/layout';
import { BackButton } from '../ui/page';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

export const ENDS_BAR_HEIGHT = 48;

const PLACE_REQUESTS: Record<'origin' | 'destination', PlaceRequest> = {
  origin: { role: 'origin', onSelect: (origin) => changeTripEnds({ origin }), onSelectPosition: planFromPosition },
  destination: { role: 'destination', onSelect: endTripAt },
};

function TripEnd({
  field,
  name,
  shortName,
}: {
  field: 'origin' | 'destination';
  name: string;
  shortName?: string;
}): ReactNode {
  const { t } = useTranslation();
  const isOrigin = field === 'origin';
  return (
    <Touchable
      aria-label={t(isOrigin ? 'route.changeOrigin' : 'route.changeDestination', { name })}
      {...(isOrigin ? { maxWidth: '30%' } : { flex: 1 })}
      onPress={() => requestPlace(PLACE_REQUESTS[field])}
    >
      <Text variant={isOrigin ? 'muted' : 'label'} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {shortName ?? name}
      </Text>
    </Touchable>
  );
}

export function PlaceActions({ place }: { place: Place }): ReactNode {
  return (
    <>
      <ShareButton place={place} />
      <StarButton place={place} />
    </>
  );
}

/** One row, to leave the map to the route. While `isExpanded`, the destination's actions replace the origin. */
export function TripEndsBar({
  preview: { origin, waypoints },
  isExpanded,
}: {
  preview: RoutePreview;
  isExpanded: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const commutePlaces = useCommute();
  const originPlace = useNamedPlace(origin.place);
  const originName = origin.isCurrentPosition ? originPlace.name : applyRoleName(originPlace, commutePlaces).name;
  const last = waypoints[waypoints.length - 1];
  const destination = applyRoleName(last.place, commutePlaces);
  const showsActions = isExpanded && !last.isStop;
  return (
    <Card
      isFloating
      flexDirection="row"
      alignItems="center"
      height={ENDS_BAR_HEIGHT}
      paddingVertical={0}
      paddingInlineStart={2}
      paddingInlineEnd={showsActions ? 4 : 14}
      gap={0}
      borderRadius="$pill"
    >
      <BackButton />
      {!showsActions && (
        <>
          <TripEnd
            field="origin"
            name={originName}
            shortName={origin.isCurrentPosition ? t('route.myLocation') : undefined}
          />
          {last.isStop ? (
            <View marginHorizontal={10}>
              <Icon icon={ArrowLeft} color="textMuted" size={18} />
            </View>
          ) : (
            <Touchable aria-label={t('route.swap')} justifyContent="center" onPress={() => swapTripEnds(origin)}>
              <Icon icon={ArrowLeftRight} color="accent" size={18} />
            </Touchable>
          )}
        </>
      )}
      <TripEnd field="destination" name={last.isStop ? getStopName(last) : destination.name} />
      {showsActions && <PlaceActions place={last.place} />}
    </Card>
  );
}
