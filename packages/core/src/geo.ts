import { z } from 'zod';

export const latLngSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

export type LatLng = z.infer<typeof latLngSchema>;

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export interface SegmentProjection {
  /** Position of the nearest point on the segment, from 0 (start) to 1 (end). */
  fraction: number;
  distanceM: number;
}

const EARTH_RADIUS_M = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Returns the haversine distance. */
export function getDistanceM(from: LatLng, to: LatLng): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + cosineProduct * lngSine * lngSine;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export function getMetresPerLngDegree(lat: number): number {
  return METRES_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE);
}

/** Returns the compass bearing in [0, 360) on a local flat projection, which is accurate within a city. */
export function getBearingDeg(from: LatLng, to: LatLng): number {
  const eastM = (to.lng - from.lng) * getMetresPerLngDegree(from.lat);
  const northM = (to.lat - from.lat) * METRES_PER_DEGREE;
  return (Math.atan2(eastM, northM) / RADIANS_PER_DEGREE + 360) % 360;
}

/** Returns the signed change of bearing in [-180, 180). A right turn is positive. */
export function getTurnAngleDeg(fromBearingDeg: number, toBearingDeg: number): number {
  return ((toBearingDeg - fromBearingDeg + 540) % 360) - 180;
}

export function movePoint(origin: LatLng, bearingDeg: number, distanceM: number): LatLng {
  const bearingRad = bearingDeg * RADIANS_PER_DEGREE;
  return {
    lat: origin.lat + (distanceM * Math.cos(bearingRad)) / METRES_PER_DEGREE,
    lng: origin.lng + (distanceM * Math.sin(bearingRad)) / getMetresPerLngDegree(origin.lat),
  };
}

export function interpolatePoint(start: LatLng, end: LatLng, fraction: number): LatLng {
  return { lat: start.lat + (end.lat - start.lat) * fraction, lng: start.lng + (end.lng - start.lng) * fraction };
}

export function projectOntoSegment(point: LatLng, start: LatLng, end: LatLng): SegmentProjection {
  const metresPerLngDegree = getMetresPerLngDegree(point.lat);
  const segmentX = (end.lng - start.lng) * metresPerLngDegree;
  const segmentY = (end.lat - start.lat) * METRES_PER_DEGREE;
  const pointX = (point.lng - start.lng) * metresPerLngDegree;
  const pointY = (point.lat - start.lat) * METRES_PER_DEGREE;
  const squaredLength = segmentX * segmentX + segmentY * segmentY;
  const dotProduct = pointX * segmentX + pointY * segmentY;
  const fraction = squaredLength === 0 ? 0 : Math.max(0, Math.min(1, dotProduct / squaredLength));
  const gapX = pointX - segmentX * fraction;
  const gapY = pointY - segmentY * fraction;
  return { fraction, distanceM: Math.sqrt(gapX * gapX + gapY * gapY) };
}

export function isInBounds({ lat, lng }: LatLng, bounds: Bounds): boolean {
  return lng >= bounds.west && lng <= bounds.east && lat >= bounds.south && lat <= bounds.north;
}

export function getBounds(points: readonly LatLng[]): Bounds {
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const { lat, lng } of points) {
    bounds.west = Math.min(bounds.west, lng);
    bounds.south = Math.min(bounds.south, lat);
    bounds.east = Math.max(bounds.east, lng);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
}

export function getBoundsAround({ lat, lng }: LatLng, radiusM: number): Bounds {
  const latRadius = radiusM / METRES_PER_DEGREE;
  const lngRadius = radiusM / getMetresPerLngDegree(lat);
  return { west: lng - lngRadius, south: lat - latRadius, east: lng + lngRadius, north: lat + latRadius };
}

export function expandBounds({ west, south, east, north }: Bounds, marginDeg: number): Bounds {
  return { west: west - marginDeg, south: south - marginDeg, east: east + marginDeg, north: north + marginDeg };
}

/** Drops every field of `point` except its coordinates. */
export function toLatLng({ lat, lng }: LatLng): LatLng {
  return { lat, lng };
}

/** Converts to GeoJSON's `[lng, lat]` order. */
export function toPosition({ lat, lng }: LatLng): [number, number] {
  return [lng, lat];
}

export function fromPosition([lng, lat]: readonly number[]): LatLng {
  return { lat, lng };
}
