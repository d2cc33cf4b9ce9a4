import { isolateBidi } from '@darbak/core/text';
import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { getFinalStopNumber } from '@/lib/navigation/trip-stops';
import type { ActiveTrip } from '@/store/navigation/use-navigation';
import { Icon, IconBadge } from '../ui/icon';
import { Flag, MessageSquareText, Plus } from '../ui/icons';
import { Card } from '../ui/layout';
import { Text } from '../ui/text';
import { TONES, type Tone } from '../ui/tones';

interface StopNumberProps {
  /** Null for a stop that was added during the trip. */
  number: number | null;
  tone?: Tone;
  isLarge?: boolean;
}

const BADGE_SIZE = 30;
const LARGE_BADGE_SIZE = 48;

export function StopNumber({ number, tone = 'primary', isLarge = false }: StopNumberProps): ReactNode {
  const { background, foreground } = TONES[tone];
  const size = isLarge ? LARGE_BADGE_SIZE : BADGE_SIZE;
  return (
    <View
      minWidth={size}
      minHeight={size}
      borderRadius="$pill"
      backgroundColor={`$${background}`}
      alignItems="center"
      justifyContent="center"
    >
      {number === null ? (
        <Icon icon={Plus} color={foreground} size={0.6 * size} />
      ) : (
        <Text variant={isLarge ? 'title' : 'badge'} color={`$${foreground}`}>
          {number}
        </Text>
      )}
    </View>
  );
}

export function DestinationBadge({ trip: { finalStop, state } }: { trip: ActiveTrip }): ReactNode {
  if (!finalStop) return <IconBadge icon={Flag} size={BADGE_SIZE} />;
  return <StopNumber number={getFinalStopNumber(state)} tone={state.stops.length === 0 ? 'primary' : 'accent'} />;
}

/** The text is selectable, so that a phone number in it can be copied. */
export function StopNote({ note, title }: { note: string; title?: string }): ReactNode {
  if (note === '' && title === undefined) return null;
  return (
    <Card testID="stop-note" backgroundColor="$accentSoft" flexDirection="row" alignItems="center" paddingVertical={10}>
      <Icon icon={MessageSquareText} color="accent" />
      <View flex={1}>
        {title !== undefined && (
          <Text variant="badge" color="$accent">
            {title}
          </Text>
        )}
        {note !== '' && (
          <Text variant="subtitle" userSelect="text">
            {isolateBidi(note)}
          </Text>
        )}
      </View>
    </Card>
  );
}
