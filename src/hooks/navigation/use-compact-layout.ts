import { useWindowDimensions } from 'react-native';

/** Below this window height, divided by the font scale, the full-size banner and panel would hide the road ahead. */
const MIN_FULL_SIZE_HEIGHT = 700;

export function useIsCompactLayout(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_FULL_SIZE_HEIGHT;
}
