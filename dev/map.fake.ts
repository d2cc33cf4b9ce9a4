import 'maplibre-gl/dist/maplibre-gl.css';
import type { MapService } from '@/services/map';
import { setWorkerUrl } from 'maplibre-gl';
import { PREVIEW_SERVER_URL } from './addresses';
import { FONT_NAME, LABEL_LAYER_ID } from './map/basemap-style';
import { Camera } from './map/camera';
import { LineLayer, SymbolLayer } from './map/layers';
import { MapView } from './map/map-view';
import { Images, ShapeSource } from './map/sources';

/** The Mapbox components that the app uses, implemented on MapLibre for the browser. */
export function createFakeMap(): MapService {
  setWorkerUrl(`${PREVIEW_SERVER_URL}/maplibre/maplibre-gl-worker.mjs`);
  const styleUrls = { light: 'light', dark: 'dark' };
  const styleNames = { styleUrls, labelLayerId: LABEL_LAYER_ID, textFont: [FONT_NAME] };
  return { MapView, Camera, ShapeSource, LineLayer, SymbolLayer, Images, ...styleNames };
}
