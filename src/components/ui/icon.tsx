import { View } from '@tamagui/core';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useColors } from '@/hooks/ui/use-colors';
import type { ColorName } from '@/tamagui.config';
import { TONES, type Tone } from './tones';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
}

export function Icon({ icon: Glyph, color = 'text', size = 20, isFilled = false }: IconProps): ReactNode {
  const colorValue = useColors()[color];
  return (
    <View aria-hidden>
      <Glyph color={colorValue} fill={isFilled ? colorValue : 'none'} size={size} />
    </View>
  );
}

export function IconBadge({
  icon,
  tone = 'accent',
  size = 40,
}: {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}): ReactNode {
  const { background, foreground } = TONES[tone];
  return (
    <View
      width={size}
      height={size}
      borderRadius={size / 3}
      backgroundColor={`$${background}`}
      alignItems="center"
      justifyContent="center"
    >
      <Icon icon={icon} color={foreground} size={size / 2} />
    </View>
  );
}
