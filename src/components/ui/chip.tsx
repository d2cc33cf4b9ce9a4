import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { FLOATING_SHADOW } from '@/tamagui.config';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { TONES, type Tone } from './tones';
import { Touchable, type Action } from './touchable';

interface ChipProps extends Action {
  icon?: LucideIcon;
  accessibilityLabel?: string;
  tone?: Tone;
  isSelected?: boolean;
  isFloating?: boolean;
  /** Leaves `label` to screen readers. */
  isIconOnly?: boolean;
}

export function Chip({
  label,
  accessibilityLabel,
  icon,
  tone = 'surface',
  isSelected,
  isFloating,
  isIconOnly,
  onPress,
}: ChipProps): ReactNode {
  const { background, foreground } = TONES[isSelected ? 'primary' : tone];
  return (
    <Touchable aria-label={accessibilityLabel ?? label} aria-selected={isSelected} onPress={() => onPress()}>
      <Row
        backgroundColor={`$${background}`}
        borderRadius="$pill"
        boxShadow={isFloating ? FLOATING_SHADOW : undefined}
        minHeight={36}
        maxWidth={220}
        paddingHorizontal={13}
        gap={6}
      >
        {icon && <Icon icon={icon} size={17} color={isSelected ? foreground : 'accent'} />}
        {!isIconOnly && (
          <Text variant="label" color={`$${foreground}`} numberOfLines={1}>
            {label}
          </Text>
        )}
      </Row>
    </Touchable>
  );
}

/** Scrolls out to the screen's edges through `inset`, the padding of its parent, and leaves room for shadows. */
export function ChipRow({ inset, children }: { inset: number; children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0, marginHorizontal: -inset, marginVertical: -8 }}
      contentContainerStyle={{ gap: 8, paddingHorizontal: inset, paddingVertical: 8 }}
    >
      {children}
    </ScrollView>
  );
}
