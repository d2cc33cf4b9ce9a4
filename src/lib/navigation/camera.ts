import { clamp } from 'es-toolkit';

export const FOLLOW_PITCH_DEG = 55;

/** The map's height, and the heights of what covers its top and bottom, in points. */
export interface MapViewport {
  height: number;
  topInset: number;
  bottomInset: number;
}

const STANDSTILL_ZOOM = 16.6;
const ZOOM_OUT_PER_MPS = 0.035;
const MAX_SPEED_MPS = 40;
/** How far down the map the car sits when nothing covers it there. */
const CAR_HEIGHT_FRACTION = 0.72;
/** The space that the car and the turn arrow each need beside an overlay. */
const OVERLAY_CLEARANCE = 36;
/** A maneuver is in view from this distance, which is that of its second announcement in a city. */
const MIN_VISIBLE_DISTANCE_M = 200;
const MAX_VISIBLE_DISTANCE_M = 2000;
const MIN_VISIBLE_HEIGHT = 40;
/** For 512-point tiles at 24° N, which is within 3% in all five cities. */
const METRES_PER_POINT_AT_ZOOM_0 = 71_500;

export function getMetresPerPoint(zoomLevel: number): number {
  return METRES_PER_POINT_AT_ZOOM_0 / 2 ** zoomLevel;
}

/** Returns the car's distance from the map's top, and a zoom level that shows the road or the target ahead of it. */
export function getFollowCamera(
  { height, topInset, bottomInset }: MapViewport,
  speedMps: number,
  targetDistanceM = 0,
): { carY: number; zoomLevel: number } {
  const carY = Math.min(height * CAR_HEIGHT_FRACTION, height - bottomInset - OVERLAY_CLEARANCE);
  const visibleHeight = Math.max(MIN_VISIBLE_HEIGHT, carY - topInset - OVERLAY_CLEARANCE);
  const visibleGround = visibleHeight / Math.cos((FOLLOW_PITCH_DEG * Math.PI) / 180);
  const visibleDistanceM = clamp(targetDistanceM, MIN_VISIBLE_DISTANCE_M, MAX_VISIBLE_DISTANCE_M);
  const maxZoom = Math.log2((METRES_PER_POINT_AT_ZOOM_0 * visibleGround) / visibleDistanceM);
  return { carY, zoomLevel: Math.min(maxZoom, STANDSTILL_ZOOM - ZOOM_OUT_PER_MPS * Math.min(speedMps, MAX_SPEED_MPS)) };
}
