import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PANEL_OVERLAP } from '../ui/layout';

/** The space that Mapbox's attribution button and logo take at the bottom of a map's leading (right) edge. */
export const ORNAMENT_AREA = { width: 136, height: 24 };
const ATTRIBUTION_START = 4;
const LOGO_START = 44;

type OrnamentPositions = Record<'logoPosition' | 'attributionPosition', { bottom: number; left: number }>;

/** `screenBottom` counts from the bottom of the screen. Without it, the ornaments sit just above a `BottomPanel`. */
export function useOrnamentPositions(screenBottom: number | undefined): OrnamentPositions {
  const insets = useSafeAreaInsets();
  // iOS measures from the map's safe area, and Android from the map's edge.
  const originBottom = Platform.OS === 'ios' ? insets.bottom : 0;
  const bottom = screenBottom === undefined ? PANEL_OVERLAP + 4 : screenBottom - originBottom;
  // On both platforms, `left` is the leading edge.
  return { logoPosition: { bottom, left: LOGO_START }, attributionPosition: { bottom, left: ATTRIBUTION_START } };
}
