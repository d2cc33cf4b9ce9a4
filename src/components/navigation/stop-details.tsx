import { isolateBidi } from '@darbak/core/text';
import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { Icon } from '../ui/icon';
import { MessageSquareText, Plus } from '../ui/icons';
import { Card } from '../ui/layout';
import { Text } from '../ui/text';
import { TONES, type Tone } from '../ui/tones';

interface StopNumberProps {
  /** Null for a stop that was added during the trip. */
  number: number | null;
  tone?: Tone;
  isLarge?: boolean;
}

export function StopNumber({ number, tone = 'primary', isLarge = false }: StopNumberProps): ReactNode {
  const { background, foreground } = TONES[tone];
  const size = isLarge ? 48 : 30;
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

/** The text is selectable, so that a phone number in it can be copied. */
export function StopNote({ note, title }: { note: string; title?: string }): ReactNode {
  if (note === '' && title === undefined) return null;
  return (
    <Card backgroundColor="$accentSoft" flexDirection="row" alignItems="center" paddingVertical={10}>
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
