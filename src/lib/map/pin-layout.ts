import { getDistanceM, getMetresPerLngDegree, type LatLng } from '@darbak/core/geo';
import { chunk, range } from 'es-toolkit';
import { getMetresPerPoint } from './map-scale';

export interface ScreenPoint {
  x: number;
  y: number;
}

/** From a pin's tip to the centre of its head. Lengths without a unit are in screen points. */
export const PIN_HEAD_HEIGHT = 29;
/** A pin that is closer than this to another hides more than half of it. */
const MIN_PIN_DISTANCE = 18;
const COLUMN_WIDTH = 30;
const ROW_HEIGHT = 36;
/** Further out, a whole city's pins would form one block. */
const MIN_GROUPING_ZOOM = 11;

/** Returns the indexes of `points` in groups, each ordered from west to east so that its pins move away from each other. */
function groupOverlappingPins(points: LatLng[], zoom: number): number[][] {
  const groups: number[][] = [];
  // The groups before this index lie too far west for every remaining point.
  let firstCandidateIndex = 0;
  for (const index of range(points.length).sort((first, second) => points[first].lng - points[second].lng)) {
    const point = points[index];
    const radiusM = MIN_PIN_DISTANCE * getMetresPerPoint(Math.max(zoom, MIN_GROUPING_ZOOM), point.lat);
    const minLng = point.lng - radiusM / getMetresPerLngDegree(point.lat);
    while (firstCandidateIndex < groups.length && points[groups[firstCandidateIndex][0]].lng < minLng) {
      firstCandidateIndex++;
    }
    const group = groups
      .slice(firstCandidateIndex)
      .find(([firstIndex]) => getDistanceM(points[firstIndex], point) <= radiusM);
    if (group) group.push(index);
    else groups.push([index]);
  }
  return groups;
}

/** Returns how far to shift the pin of each of `points`, so that pins that would overlap at `zoom` stand side by side. */
export function listPinOffsets(points: LatLng[], zoom: number): ScreenPoint[] {
  const offsets: ScreenPoint[] = [];
  for (const group of groupOverlappingPins(points, zoom)) {
    const columnCount = Math.max(3, Math.ceil(Math.sqrt(group.length)));
    for (const [rowIndex, row] of chunk(group, columnCount).entries()) {
      for (const [columnIndex, index] of row.entries()) {
        offsets[index] = { x: (columnIndex - (row.length - 1) / 2) * COLUMN_WIDTH, y: -rowIndex * ROW_HEIGHT };
      }
    }
  }
  return offsets;
}
