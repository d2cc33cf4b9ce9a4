import { styled, View, type GetProps } from '@tamagui/core';
import { TOUCH_TARGET_SIZE } from '@/tamagui.config';

export const Touchable = styled(View, {
  role: 'button',
  tabIndex: 0,
  flexDirection: 'row',
  alignItems: 'center',
  gap: 8,
  minHeight: TOUCH_TARGET_SIZE,
  minWidth: TOUCH_TARGET_SIZE,
  pressStyle: { opacity: 0.65 },
  variants: { disabled: { true: { opacity: 0.45, pointerEvents: 'none', 'aria-disabled': true } } } as const,
});

export type TouchableProps = GetProps<typeof Touchable>;

export interface Action {
  label: string;
  onPress: () => void;
}
