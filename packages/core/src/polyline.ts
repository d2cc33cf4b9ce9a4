import polyline from '@mapbox/polyline';
import { z } from 'zod';
import type { LatLng } from './geo';

/** About three times the encoded length of the longest route in coverage. firestore.rules has the same limit. */
const MAX_POLYLINE_LENGTH = 20_000;

/** A line in the encoded polyline format, with five decimals. */
export const polylineSchema = z
  .string()
  .min(4)
  .max(MAX_POLYLINE_LENGTH)
  .regex(/^[?-~]+$/, 'must be an encoded polyline');

export function encodePolyline(points: readonly LatLng[]): string {
  return polyline.encode(points.map(({ lat, lng }) => [lat, lng]));
}

export function decodePolyline(encoded: string): LatLng[] {
  return polyline.decode(encoded).map(([lat, lng]) => ({ lat, lng }));
}
