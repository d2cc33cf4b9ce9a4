import { useSafeAreaInsets } from 'react-native-safe-area-context';

const HEIGHT = 64;
const MARGIN = 12;

/** `clearance` is the distance from the bottom of the screen at which content is clear of the floating tab bar. */
export function useTabBarLayout(): { height: number; bottom: number; clearance: number } {
  const bottom = Math.max(useSafeAreaInsets().bottom, MARGIN);
  return { height: HEIGHT, bottom, clearance: bottom + HEIGHT };
}
