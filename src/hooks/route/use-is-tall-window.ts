import { useWindowDimensions } from 'react-native';

/** At a font scale of 1. */
const MIN_TALL_HEIGHT = 780;

/** True when the collapsed panel can show optional rows and still leave the map its height. */
export function useIsTallWindow(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale >= MIN_TALL_HEIGHT;
}
