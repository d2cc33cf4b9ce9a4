import polyline from '@mapbox/polyline';
import { z } from 'zod';
import type { LatLng } from './geo';

/** About three times the encoded length of the longest route without stops. firestore.rules has the same limit. */
const MAX_POLYLINE_LENGTH = 20_000;
/** About twice the encoded length of the longest trip with stops. */
const MAX_TRIP_POLYLINE_LENGTH = 120_000;

/** Each value is encoded as up to five continuation characters, then one other character. */
const CONTINUATION_CHARACTERS = /[_-~]/g;
const MALFORMED_VALUE = /[^?-~]|[_-~]{6}|[_-~]$/;

export function encodePolyline(points: readonly LatLng[]): string {
  return polyline.encode(points.map(({ lat, lng }) => [lat, lng]));
}

export function decodePolyline(encoded: string): LatLng[] {
  return polyline.decode(encoded).map(([lat, lng]) => ({ lat, lng }));
}

function isValidPolyline(encoded: string): boolean {
  const valueCount = encoded.replace(CONTINUATION_CHARACTERS, '').length;
  if (valueCount % 2 !== 0 || MALFORMED_VALUE.test(encoded)) return false;
  return polyline.decode(encoded).every(([lat, lng]) => Math.abs(lat) <= 90 && Math.abs(lng) <= 180);
}

function createPolylineSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .min(4)
    .max(maxLength, { abort: true })
    .refine(isValidPolyline, 'must be an encoded polyline of valid coordinates');
}

/** A line in the encoded polyline format, with five decimals, that is short enough to be saved. */
export const polylineSchema = createPolylineSchema(MAX_POLYLINE_LENGTH);
/** The line of a whole trip, which stops can make too long to be saved. */
export const tripPolylineSchema = createPolylineSchema(MAX_TRIP_POLYLINE_LENGTH);
