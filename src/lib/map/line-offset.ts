import { clamp } from 'es-toolkit';
import { getMetresPerPoint } from './map-scale';

/** Each direction is drawn to its own right, by `offset` screen points, so that both stay visible when zoomed out. */
export const LINE_OFFSET_STOPS = [
  { zoom: 9, offset: 0.7 },
  { zoom: 12, offset: 1.6 },
  { zoom: 17, offset: 4.6 },
];

/** Scales a line's width and offset by its rank. The last value applies to every higher rank. */
export const RANK_SCALES = [1, 0.8, 0.62];

/** Returns how far to the right of its geometry the map draws a segment. */
export function getLineOffsetM(rank: number, zoom: number, lat: number): number {
  const [start, end] = LINE_OFFSET_STOPS.slice(zoom < LINE_OFFSET_STOPS[1].zoom ? 0 : 1);
  const fraction = clamp((zoom - start.zoom) / (end.zoom - start.zoom), 0, 1);
  const offset = start.offset + fraction * (end.offset - start.offset);
  return offset * RANK_SCALES[Math.min(rank, RANK_SCALES.length - 1)] * getMetresPerPoint(zoom, lat);
}
