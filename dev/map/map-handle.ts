import type { MapHandle } from '@/services/map';
import type { Map as MapLibreMap } from 'maplibre-gl';

export function createMapHandle(map: MapLibreMap): MapHandle {
  return {
    getZoom: async () => map.getZoom(),

    async getPointInView([lng, lat]) {
      const { x, y } = map.project([lng, lat]);
      return [x, y];
    },

    async queryRenderedFeaturesInRect(rect, _filter, layerIds) {
      const [top, left, bottom, right] = rect as number[];
      const features = map.queryRenderedFeatures(
        [
          [left, top],
          [right, bottom],
        ],
        { layers: layerIds ?? undefined },
      );
      // Mapbox does not say which layer or source a feature belongs to.
      return {
        type: 'FeatureCollection',
        features: features.map(({ type, id, geometry, properties }) => ({ type, id, geometry, properties })),
      };
    },

    async setFeatureState(id, state, source) {
      if (!map.getSource(source)) throw new Error(`The source "${source}" is not in the style`);
      map.setFeatureState({ source, id }, state);
    },
  };
}
