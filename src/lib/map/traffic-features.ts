import {
  CLOSED_SPEED,
  FORECAST_CODE,
  SOURCE_CODES,
  type Traffic,
  type TrafficGeometry,
} from '@darbak/core/api/traffic';
import { getBearingDeg, toPosition } from '@darbak/core/geo';
import { decodePolyline } from '@darbak/core/polyline';
import { getTrafficLevel, type SegmentSpeed, type TrafficLevel } from '@darbak/core/traffic-level';
import type { FeatureCollection } from 'geojson';

/** From the most direct evidence to the least. */
const TRAFFIC_SOURCES = ['live', 'forecast', 'reported', 'typical'] as const;
const CODES_BY_SOURCE = { ...SOURCE_CODES, forecast: FORECAST_CODE };
type TrafficSource = (typeof TRAFFIC_SOURCES)[number];

export interface SegmentDetails extends SegmentSpeed {
  name: string;
  polyline: string;
  /** The direction of travel, from the segment's start to its end. */
  bearingDeg: number;
  level: TrafficLevel;
  source: TrafficSource;
}

export function createTrafficFeatures({
  polylines,
  ranks,
}: Pick<TrafficGeometry, 'polylines' | 'ranks'>): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: polylines.map((polyline, index) => ({
      type: 'Feature',
      // `setFeatureState` takes a string.
      id: String(index),
      properties: { index, rank: ranks[index] },
      geometry: { type: 'LineString', coordinates: decodePolyline(polyline).map(toPosition) },
    })),
  };
}

function getSegmentSpeed(traffic: Traffic, geometry: TrafficGeometry, index: number): SegmentSpeed {
  const currentSpeed = traffic.speeds[index];
  return { currentSpeed, freeFlowSpeed: geometry.freeFlowSpeeds[index], closed: currentSpeed === CLOSED_SPEED };
}

export function listSegmentLevels(traffic: Traffic, geometry: TrafficGeometry): TrafficLevel[] {
  return traffic.speeds.map((_, index) => getTrafficLevel(getSegmentSpeed(traffic, geometry, index)));
}

export function getSegmentDetails(traffic: Traffic, geometry: TrafficGeometry, index: number): SegmentDetails {
  const speed = getSegmentSpeed(traffic, geometry, index);
  const [source] = listTrafficSources(traffic.sources.charAt(index));
  const polyline = geometry.polylines[index];
  const points = decodePolyline(polyline);
  const bearingDeg = getBearingDeg(points[0], points[points.length - 1]);
  return { ...speed, name: geometry.names[index], polyline, bearingDeg, level: getTrafficLevel(speed), source };
}

/** Returns the sources whose code occurs in `codes`. The last is always `typical`, which underlies the others. */
export function listTrafficSources(codes: string): TrafficSource[] {
  return TRAFFIC_SOURCES.filter((source) => source === 'typical' || codes.includes(CODES_BY_SOURCE[source]));
}
