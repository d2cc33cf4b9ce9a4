import type { Place } from '@darbak/core/api/search';
import { getDistanceM, type LatLng } from '@darbak/core/geo';
import type { LocationCaveat } from '@darbak/core/locations/reading';
import { getDisplayKind } from '@darbak/core/place-kinds';
import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNamedPlace } from '@/hooks/search/use-pin-names';
import { formatDistance, joinFacts } from '@/i18n/format';
import { findCommuteRole } from '@/lib/commute/commute-places';
import { formatNote } from '@/lib/route/planned-stop';
import { useCommute } from '@/store/commute/use-commute';
import { ROLE_ICONS } from '../commute/role-icons';
import { StarButton } from '../favourites/star-button';
import { Banner } from '../ui/banner';
import { Chip } from '../ui/chip';
import { IconBadge } from '../ui/icon';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { formatPlaceFacts } from './place-facts';
import { PLACE_ICONS } from './place-icons';
import { ShareButton } from './share-button';

interface PlaceCardProps {
  place: Place;
  /** The point from which the distance is shown. */
  origin?: LatLng;
  /** The distance from `origin`, when it is already known. */
  distanceM?: number;
  isHighlighted?: boolean;
  note?: string;
  caveat?: LocationCaveat;
  /** Replaces the share button and the star. */
  accessory?: ReactNode;
  onPress: (place: Place) => void;
}

export function PlaceCard(props: PlaceCardProps): ReactNode {
  const { origin, distanceM, isHighlighted, caveat, accessory, onPress } = props;
  const { t } = useTranslation();
  const place = useNamedPlace(props.place);
  const note = formatNote(props.note ?? '');
  const role = useCommute((places) => findCommuteRole(places, place));
  // Only the highlighted row has room to explain its caveat.
  const facts = joinFacts(caveat && !isHighlighted ? t('search.imprecise') : null, formatPlaceFacts(place, origin));
  const distance = origin && formatDistance(distanceM ?? getDistanceM(origin, place));

  return (
    <View
      backgroundColor="$surface"
      borderRadius="$card"
      borderWidth={1.5}
      borderColor={isHighlighted ? '$accent' : '$surface'}
    >
      <Row gap={0} paddingInlineEnd={2}>
        <Touchable
          aria-label={[place.name, note, facts, distance].filter(Boolean).join('، ')}
          flex={1}
          paddingVertical={9}
          paddingInlineStart={8}
          gap={8}
          onPress={() => onPress(place)}
        >
          <View minWidth={54} alignItems="center" gap={1}>
            <IconBadge
              icon={role ? ROLE_ICONS[role] : PLACE_ICONS[getDisplayKind(place)]}
              tone={isHighlighted ? 'primary' : 'accent'}
              size={distance === undefined ? 40 : 34}
            />
            {distance !== undefined && (
              <Text variant="badge" color="$accent">
                {distance}
              </Text>
            )}
          </View>
          <View flex={1} alignItems="flex-start">
            <Text variant="label" numberOfLines={2} maxWidth="100%">
              {place.name}
            </Text>
            {note !== '' && (
              <Text numberOfLines={3} maxWidth="100%">
                {note}
              </Text>
            )}
            {facts !== '' && <Text variant="caption">{facts}</Text>}
          </View>
        </Touchable>
        {accessory ?? (
          <>
            <ShareButton place={place} />
            <StarButton place={place} />
          </>
        )}
      </Row>
      {place.terminals && (
        <Row flexWrap="wrap" rowGap={0} paddingHorizontal={12} paddingBottom={6}>
          {place.terminals.map((terminal) => (
            <Chip key={terminal.providerId} label={terminal.name} tone="accent" onPress={() => onPress(terminal)} />
          ))}
        </Row>
      )}
      {caveat && isHighlighted && (
        <View padding={6} paddingTop={0}>
          <Banner message={t(`search.caveats.${caveat}`)} />
        </View>
      )}
    </View>
  );
}
