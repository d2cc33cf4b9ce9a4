import { getDistanceM, type LatLng } from '@darbak/core/geo';
import { create } from 'zustand';

export interface Viewport {
  centre: LatLng;
  zoom: number;
}

interface MapViewportState {
  /** Where the Map tab's camera last came to rest, or is on its way to. */
  viewport: Viewport | null;
  /** The camera moves whenever this is a new object, even one with the same values. */
  requestedViewport: (Viewport & { isAnimated: boolean }) | null;
  /** True while the camera stays centred on the user's position. */
  isFollowing: boolean;
}

export const ZOOMS = { city: 10.8, neighbourhood: 11.8, street: 14 };
/** A longer animation would only load tiles that nobody can read. */
const MAX_ANIMATED_DISTANCE_M = 40_000;

export const useMapViewport = create<MapViewportState>(() => ({
  viewport: null,
  requestedViewport: null,
  isFollowing: false,
}));

export function requestViewport(viewport: Viewport, isFollowing: boolean): void {
  const previous = useMapViewport.getState().viewport;
  const isAnimated = previous !== null && getDistanceM(previous.centre, viewport.centre) <= MAX_ANIMATED_DISTANCE_M;
  useMapViewport.setState({ viewport, requestedViewport: { ...viewport, isAnimated }, isFollowing });
}

export function recordViewport(viewport: Viewport): void {
  useMapViewport.setState({ viewport });
}

export function stopFollowing(): void {
  if (useMapViewport.getState().isFollowing) useMapViewport.setState({ isFollowing: false });
}
