import type { LatLng } from '@darbak/core/geo';
import type { Feature } from 'geojson';
import { createContext, use, type RefObject } from 'react';
import type { ScreenPoint } from '@/lib/map/pin-layout';
import type { MapHandle } from '@/services/map';

export interface MapTap {
  map: MapHandle;
  point: LatLng;
  screenPoint: ScreenPoint;
}

export interface TapTarget {
  kind: 'pin' | 'line';
  layerIds: string[];
  /** `features` has at least one item. Its order is the drawing order, not the distance from the tap. */
  onTap: (features: Feature[], tap: MapTap) => void | Promise<void>;
}

interface MapContextValue {
  mapRef: RefObject<MapHandle | null>;
  /** False until the first style has loaded, and again while the other theme's style loads. */
  isStyleLoaded: boolean;
  /** The zoom, rounded down so that a pinch causes few renders. */
  integerZoom: number;
  tapTargets: Set<TapTarget>;
}

export const MapContext = createContext<MapContextValue | null>(null);

export function useMapContext(): MapContextValue {
  const context = use(MapContext);
  if (!context) throw new Error('useMapContext must be called inside BaseMap');
  return context;
}
