import type Mapbox from '@rnmapbox/maps';
import type { CameraStop } from '@rnmapbox/maps';
import type { ComponentProps, ComponentType, ElementType, Ref } from 'react';

type MapComponent<Component extends ElementType, Key extends keyof ComponentProps<Component>> = ComponentType<
  Pick<ComponentProps<Component>, Key>
>;
type LayerKey = 'id' | 'sourceID' | 'filter' | 'style' | 'belowLayerID';

export type MapExpression = NonNullable<ComponentProps<typeof Mapbox.LineLayer>['filter']>;

export interface CameraHandle {
  setCamera(stop: CameraStop): void;
}

/** Screen coordinates are density-independent points on both platforms. */
export type MapHandle = Pick<
  Mapbox.MapView,
  'getPointInView' | 'getZoom' | 'queryRenderedFeaturesInRect' | 'setFeatureState'
>;

/** The parts of `@rnmapbox/maps` that the app uses. */
export interface MapService {
  MapView: ComponentType<ComponentProps<typeof Mapbox.MapView> & { ref?: Ref<MapHandle> }>;
  Camera: ComponentType<{ ref?: Ref<CameraHandle>; defaultSettings: CameraStop }>;
  /** Has no `onPress`, which hit-tests only child layers. Use `useMapTap`. */
  ShapeSource: MapComponent<typeof Mapbox.ShapeSource, 'id' | 'shape' | 'lineMetrics'>;
  LineLayer: MapComponent<typeof Mapbox.LineLayer, LayerKey>;
  SymbolLayer: MapComponent<typeof Mapbox.SymbolLayer, LayerKey>;
  Images: MapComponent<typeof Mapbox.Images, 'images'>;
  styleUrls: { light: string; dark: string };
  /** The lowest label layer of both styles. Lines go below it, so that names stay readable. */
  labelLayerId: string;
  /** A font stack that both styles can load, with Arabic letters. */
  textFont: string[];
}
