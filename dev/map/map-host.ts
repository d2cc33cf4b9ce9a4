import type { Map as MapLibreMap } from 'maplibre-gl';
import { createContext, use } from 'react';

interface MapHost {
  map: MapLibreMap;
  isStyleLoaded: boolean;
}

export const MapHostContext = createContext<MapHost | null>(null);

export function useMapHost(): MapHost {
  const host = use(MapHostContext);
  if (!host) throw new Error('useMapHost must be called inside MapView');
  return host;
}

/** Returns null while a style loads. As in Mapbox, sources and layers leave the old style and are added to the new one. */
export function useStyledMap(): MapLibreMap | null {
  const { map, isStyleLoaded } = useMapHost();
  return isStyleLoaded ? map : null;
}
