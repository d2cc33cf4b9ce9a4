import type { LatLng } from '@darbak/core/geo';
import { create } from 'zustand';

export interface Viewport {
  centre: LatLng;
  zoom: number;
}

interface MapViewportState {
  /** Where the Map tab's camera last came to rest, or is on its way to. */
  viewport: Viewport | null;
  /** The camera moves whenever this is a new object, even one with the same values. */
  requestedViewport: Viewport | null;
}

export const ZOOMS = { city: 10.8, neighbourhood: 11.8, street: 14 };

export const useMapViewport = create<MapViewportState>(() => ({ viewport: null, requestedViewport: null }));

export function requestViewport(viewport: Viewport): void {
  useMapViewport.setState({ viewport, requestedViewport: viewport });
}

export function recordViewport(viewport: Viewport): void {
  useMapViewport.setState({ viewport });
}
