import { styled, View, type GetProps, type ViewProps } from '@tamagui/core';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FLOATING_SHADOW } from '@/tamagui.config';

export const PANEL_OVERLAP = 24;

export const Row = styled(View, { flexDirection: 'row', alignItems: 'center', gap: 8 });

export const Card = styled(View, {
  backgroundColor: '$surface',
  borderRadius: '$card',
  padding: 14,
  gap: 10,
  variants: { isFloating: { true: { boxShadow: FLOATING_SHADOW } } } as const,
});

export const Divider = styled(View, { height: 1, backgroundColor: '$border' });

/** Floats over a map at its top, below the status bar. Touches between its children reach the map. */
export function TopOverlay(props: GetProps<typeof View>): ReactNode {
  const top = useSafeAreaInsets().top + 8;
  return <View position="absolute" top={top} left={12} right={12} gap={8} pointerEvents="box-none" {...props} />;
}

/** A sheet that is a permanent part of a map screen, and overlaps the bottom of the map with its corners. */
export function BottomPanel(props: ViewProps): ReactNode {
  return (
    <View
      backgroundColor="$surface"
      borderTopLeftRadius="$sheet"
      borderTopRightRadius="$sheet"
      boxShadow={FLOATING_SHADOW}
      marginTop={-PANEL_OVERLAP}
      paddingBottom={useSafeAreaInsets().bottom + 12}
      {...props}
    />
  );
}
