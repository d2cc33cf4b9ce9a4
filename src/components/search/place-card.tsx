import type { Place } from '@darbak/core/api/search';
import { PLACE_KINDS } from '@darbak/core/place-kinds';
import { isPinnedPlace } from '@darbak/core/places';
import { isolateBidi } from '@darbak/core/text';
import type { ReactNode } from 'react';
import { formatCoordinates, formatDistance, joinFacts } from '@/i18n/format';
import { StarButton } from '../favourites/star-button';
import { Row } from '../ui/layout';
import { RowContent } from '../ui/list';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { PLACE_ICONS } from './place-icons';

interface PlaceCardProps {
  place: Place;
  distanceM?: number;
  isHighlighted?: boolean;
  /** Replaces the star. */
  accessory?: ReactNode;
  onPress: (place: Place) => void;
}

export function PlaceCard({ place, distanceM, isHighlighted, accessory, onPress }: PlaceCardProps): ReactNode {
  const subtitle = isPinnedPlace(place)
    ? formatCoordinates(place)
    : joinFacts(
        PLACE_KINDS[place.kind].label,
        place.district !== place.name && place.district && isolateBidi(place.district),
      );
  return (
    <Row backgroundColor="$surface" borderRadius="$card" paddingHorizontal={4} paddingVertical={2} gap={0}>
      <Touchable flex={1} paddingInlineStart={10} onPress={() => onPress(place)}>
        <RowContent
          icon={PLACE_ICONS[place.kind]}
          tone={isHighlighted ? 'primary' : 'accent'}
          title={place.name}
          subtitle={subtitle}
        />
        {distanceM !== undefined && (
          <Text variant="label" color="$accent" flexShrink={0}>
            {formatDistance(distanceM)}
          </Text>
        )}
      </Touchable>
      {accessory ?? <StarButton place={place} />}
    </Row>
  );
}
