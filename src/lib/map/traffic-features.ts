import { CLOSED_SPEED, SOURCE_CODES, type Traffic, type TrafficGeometry } from '@darbak/core/api/traffic';
import { getBearingDeg, toPosition } from '@darbak/core/geo';
import { decodePolyline } from '@darbak/core/polyline';
import { getTrafficLevel, type SegmentSpeed, type SpeedSource, type TrafficLevel } from '@darbak/core/traffic-level';
import { findKey } from 'es-toolkit';
import type { FeatureCollection } from 'geojson';

export interface SegmentDetails extends SegmentSpeed {
  name: string;
  polyline: string;
  /** The direction of travel, from the segment's start to its end. */
  bearingDeg: number;
  level: TrafficLevel;
  source: SpeedSource;
}

export function createTrafficFeatures({ polylines, ranks }: TrafficGeometry): FeatureCollection {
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
  const source = findKey(SOURCE_CODES, (code) => code === traffic.sources[index]) ?? 'typical';
  const polyline = geometry.polylines[index];
  const points = decodePolyline(polyline);
  const bearingDeg = getBearingDeg(points[0], points[points.length - 1]);
  return { ...speed, name: geometry.names[index], polyline, bearingDeg, level: getTrafficLevel(speed), source };
}

/** Returns the sources that any segment uses. */
export function listTrafficSources({ sources }: Traffic): SpeedSource[] {
  return (Object.keys(SOURCE_CODES) as SpeedSource[]).filter((source) => sources.includes(SOURCE_CODES[source]));
}
