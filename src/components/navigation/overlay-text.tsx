import type { GetProps } from '@tamagui/core';
import type { ReactNode } from 'react';
import { Text } from '../ui/text';

/** Larger text would take the height that the road ahead needs. */
const MAX_FONT_SCALE = 1.3;

/** Text that shares the screen with the moving map. It shrinks to fit its lines, by default one. */
export function OverlayText(props: GetProps<typeof Text>): ReactNode {
  return (
    <Text
      numberOfLines={1}
      adjustsFontSizeToFit
      minimumFontScale={0.8}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
    />
  );
}
