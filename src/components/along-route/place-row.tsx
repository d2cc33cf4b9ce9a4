import type { Place } from '@darbak/core/api/search';
import { getDisplayKind } from '@darbak/core/place-kinds';
import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { formatPlaceFacts } from '../search/place-facts';
import { PLACE_ICONS } from '../search/place-icons';
import { RowContent } from '../ui/list';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

interface PlaceRowProps {
  place: Place;
  /** The figure by which the list is sorted. */
  value: string;
  caption?: string;
  accessibilityLabel?: string;
  onPress: () => void;
}

export function PlaceRow({ place, value, caption, accessibilityLabel, onPress }: PlaceRowProps): ReactNode {
  return (
    <Touchable aria-label={accessibilityLabel} borderTopWidth={1} borderColor="$border" onPress={onPress}>
      <RowContent
        icon={PLACE_ICONS[getDisplayKind(place)]}
        title={place.name}
        subtitle={formatPlaceFacts(place, undefined)}
      />
      <View alignItems="flex-end">
        <Text variant="label" color="$accent">
          {value}
        </Text>
        {caption !== undefined && <Text variant="caption">{caption}</Text>}
      </View>
    </Touchable>
  );
}
