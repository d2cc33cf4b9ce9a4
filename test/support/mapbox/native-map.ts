import { fromPosition, toPosition } from '@darbak/core/geo';
import { LineLayer, MapView, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { Feature } from 'geojson';
import { NativeModules, Platform } from 'react-native';
import { applyNativeStop, fromScreenPoint, toScreenPoint, VIEW_SIZE, type NativeCamera } from './camera';
import { evaluateExpression, isInQueryRect, type DrawnFeature } from './rendering';

type TestInstance = typeof screen.root;

const { RNMBXCameraModule, RNMBXMapViewModule, RNMBXModule } = NativeModules;

/** The native side of one `MapView`, written from the Swift and Kotlin sources of `@rnmapbox/maps`. */
class NativeMap {
  camera: NativeCamera = { centre: { lat: 0, lng: 0 }, zoom: 0 };
  private reportedCamera = this.camera;
  private loadedStyleUrl: string | undefined;
  private readonly featureStates = new Map<string, object>();

  constructor(readonly view: TestInstance) {}

  /** Takes one step: the first layout mounts the children, and the style loads afterwards. */
  deliverEvents() {
    if (!this.view.instance.state.isReady) {
      fireEvent(this.view.children[0] as TestInstance, 'layout', { nativeEvent: { layout: VIEW_SIZE } });
      const [camera] = this.view.findAll(({ props }: TestInstance) => 'defaultStop' in props);
      this.camera = applyNativeStop(this.camera, camera.props.defaultStop);
    } else if (!this.isStyleLoaded()) {
      this.loadedStyleUrl = this.view.props.styleURL;
      // A style change removes each source and adds it again.
      this.featureStates.clear();
      this.emitEvent('onMapChange', {}, RNMBXModule.EventTypes.DidFinishLoadingStyle);
    } else if (this.camera !== this.reportedCamera) {
      this.reportCamera(false);
    }
  }

  reportCamera(isGestureActive: boolean) {
    const { centre, zoom } = (this.reportedCamera = this.camera);
    const properties = { center: toPosition(centre), zoom };
    this.emitEvent('onCameraChanged', { properties, gestures: { isGestureActive } });
  }

  /** A source hit-tests only its child layers. The app's sources have none, so every tap goes to the map. */
  tapAt(point: { x: number; y: number }) {
    this.emitEvent('onPress', {
      geometry: { type: 'Point', coordinates: toPosition(fromScreenPoint(this.camera, point)) },
      properties: { screenPointX: point.x, screenPointY: point.y },
    });
  }

  setFeatureState(sourceId: string, featureId: string, state: object) {
    if (!this.isStyleLoaded()) throw new Error(`The source "${sourceId}" is not in the style`);
    const key = `${sourceId}/${featureId}`;
    this.featureStates.set(key, { ...this.featureStates.get(key), ...state });
  }

  listSourceFeatures(sourceId: string): Feature[] {
    const { shape } = this.view
      .findAllByType(ShapeSource)
      .find(({ props }: TestInstance) => props.id === sourceId)!.props;
    return shape.features ?? [shape];
  }

  /** Returns the features that pass their layer's filter, from the lowest layer to the highest. */
  listDrawnFeatures(): DrawnFeature[] {
    const { zoom } = this.camera;
    const layers = [...this.view.findAllByType(LineLayer), ...this.view.findAllByType(SymbolLayer)];
    return layers.flatMap(({ props: { id, sourceID, filter = true, style } }) =>
      this.listSourceFeatures(sourceID)
        .filter((feature) => evaluateExpression(filter, zoom, feature))
        .map((feature) => {
          const state = this.featureStates.get(`${sourceID}/${feature.id}`);
          const getStyleValue = (name: string) => evaluateExpression(style[name], zoom, feature, state);
          return { layerId: id, feature, getStyleValue };
        }),
    );
  }

  private isStyleLoaded() {
    return this.loadedStyleUrl === this.view.props.styleURL;
  }

  private emitEvent(propName: string, payload: object, type?: string) {
    const handleEvent = this.view.instance._nativeRef.props[propName];
    act(() => void handleEvent({ nativeEvent: { type, payload: JSON.stringify(payload) } }));
  }
}

const nativeMaps = new WeakMap<MapView, NativeMap>();

export function listNativeMaps(): NativeMap[] {
  return screen.UNSAFE_queryAllByType(MapView).map((view) => {
    if (!nativeMaps.has(view.instance)) nativeMaps.set(view.instance, new NativeMap(view));
    return nativeMaps.get(view.instance)!;
  });
}

/** Returns the map that is, or contains, the native view with `viewTag`. */
function getMapByTag(viewTag: number) {
  const hasTag = ({ instance }: TestInstance) => instance?._nativeTag === viewTag;
  return listNativeMaps().find(({ view }) => view.findAll(hasTag).length > 0)!;
}

RNMBXCameraModule.updateCameraStop = async (viewTag: number, stop: object) => {
  const map = getMapByTag(viewTag);
  map.camera = applyNativeStop(map.camera, stop);
};

// Screen coordinates are density-independent on both platforms.
Object.assign(RNMBXMapViewModule, {
  getZoom: async (viewTag: number) => ({ zoom: getMapByTag(viewTag).camera.zoom }),

  async getPointInView(viewTag: number, position: number[]) {
    const { x, y } = toScreenPoint(getMapByTag(viewTag).camera, fromPosition(position));
    return { pointInView: [x, y] };
  },

  async queryRenderedFeaturesInRect(viewTag: number, rect: number[], _filter: unknown, layerIds: string[]) {
    const map = getMapByTag(viewTag);
    const features = map
      .listDrawnFeatures()
      .filter((drawn) => layerIds.includes(drawn.layerId) && isInQueryRect(map.camera, drawn, rect))
      .map(({ feature }) => feature);
    // The order is topmost first, whatever the distance.
    const data = { type: 'FeatureCollection', features: features.reverse() };
    return { data: Platform.OS === 'android' ? JSON.stringify(data) : data };
  },

  async setFeatureState(viewTag: number, featureId: string, state: object, sourceId: string) {
    getMapByTag(viewTag).setFeatureState(sourceId, featureId, state);
  },
});
