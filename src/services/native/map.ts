import {
  Camera,
  Images,
  LineLayer,
  MapView,
  setAccessToken,
  setTelemetryEnabled,
  ShapeSource,
  SymbolLayer,
} from '@rnmapbox/maps';
import type { MapService } from '../map';

export function createMapService(accessToken: string): MapService {
  // Android's telemetry setting needs the token to be in place.
  void setAccessToken(accessToken).then(() => setTelemetryEnabled(false));
  return {
    MapView: MapView as MapService['MapView'],
    Camera: Camera as MapService['Camera'],
    ShapeSource,
    LineLayer,
    SymbolLayer,
    Images,
    styleUrls: { light: 'mapbox://styles/mapbox/light-v11', dark: 'mapbox://styles/mapbox/dark-v11' },
    labelLayerId: 'road-label-simple',
    textFont: ['DIN Pro Bold', 'Arial Unicode MS Bold'],
  };
}
