import type { TrafficGeometry } from '@darbak/core/api/traffic';
import { METRES_PER_DEGREE, type LatLng } from '@darbak/core/geo';
import { encodePolyline } from '@darbak/core/polyline';
import simplify from 'simplify-js';
import { isHighway, type Road } from '@functions/dataset/road-graph';
import type { Segment } from './segments';

const TOLERANCE_M = 1.5;

function simplifyLine(points: LatLng[]): LatLng[] {
  const planarPoints = points.map(({ lat, lng }) => ({ x: lng, y: lat }));
  return simplify(planarPoints, TOLERANCE_M / METRES_PER_DEGREE, true).map(({ x, y }) => ({ lat: y, lng: x }));
}

function getDisplayRank(road: Road): number {
  if (road.isRamp) return 3;
  if (isHighway(road)) return 0;
  return road.roadClass === 'primary' ? 1 : 2;
}

export function buildSegmentGeometry(segments: Segment[]): Omit<TrafficGeometry, 'city' | 'datasetVersion'> {
  return {
    polylines: segments.map(({ points }) => encodePolyline(simplifyLine(points))),
    names: segments.map(({ road }) => road.name ?? ''),
    freeFlowSpeeds: segments.map(({ road }) => road.freeFlowKmh),
    ranks: segments.map(({ road }) => getDisplayRank(road)),
  };
}
