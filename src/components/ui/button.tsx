import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useColors } from '@/hooks/ui/use-colors';
import { FLOATING_SHADOW, type ColorName } from '@/tamagui.config';
import { Icon } from './icon';
import { Text } from './text';
import { TONES, type Tone } from './tones';
import { Touchable, type Action, type TouchableProps } from './touchable';

interface ButtonProps extends TouchableProps {
  label: string;
  icon?: LucideIcon;
  tone?: Tone;
  isBusy?: boolean;
}

interface IconButtonProps extends Action {
  icon: LucideIcon;
  color?: ColorName;
  isFilled?: boolean;
  /** Draws a round control that floats over the map. */
  isFloating?: boolean;
}

const FLOATING_PROPS: TouchableProps = {
  width: 48,
  height: 48,
  borderRadius: '$pill',
  backgroundColor: '$surface',
  boxShadow: FLOATING_SHADOW,
};

export function Button({ label, icon, tone = 'primary', isBusy = false, disabled, ...props }: ButtonProps): ReactNode {
  const { background, foreground } = TONES[tone];
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      backgroundColor={`$${background}`}
      borderRadius="$pill"
      minHeight={50}
      paddingHorizontal={18}
      justifyContent="center"
      {...props}
    >
      {isBusy ? <ActivityIndicator color={colors[foreground]} /> : icon && <Icon icon={icon} color={foreground} />}
      <Text variant="label" color={`$${foreground}`} textAlign="center">
        {label}
      </Text>
    </Touchable>
  );
}

export function TextButton({ label, onPress, color = 'accent' }: Action & { color?: ColorName }): ReactNode {
  return (
    <Touchable onPress={() => onPress()} paddingHorizontal={8} justifyContent="center">
      <Text variant="label" color={`$${color}`}>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({ label, onPress, isFloating, ...iconProps }: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} justifyContent="center" {...(isFloating && FLOATING_PROPS)}>
      <Icon size={22} {...iconProps} />
    </Touchable>
  );
}
