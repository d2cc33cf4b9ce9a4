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

/** The parts of `@rnmapbox/maps` that the app uses. */
export interface MapService {
  MapView: ComponentType<ComponentProps<typeof Mapbox.MapView>>;
  Camera: ComponentType<{ ref?: Ref<CameraHandle>; defaultSettings: CameraStop }>;
  ShapeSource: MapComponent<typeof Mapbox.ShapeSource, 'id' | 'shape' | 'lineMetrics' | 'onPress' | 'hitbox'>;
  LineLayer: MapComponent<typeof Mapbox.LineLayer, LayerKey>;
  SymbolLayer: MapComponent<typeof Mapbox.SymbolLayer, LayerKey>;
  Images: MapComponent<typeof Mapbox.Images, 'images'>;
  styleUrls: { light: string; dark: string };
  /** The lowest label layer of both styles. Lines go below it, so that names stay readable. */
  labelLayerId: string;
}
