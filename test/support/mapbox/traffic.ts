import { movePoint } from '@darbak/core/geo';
import { encodePolyline } from '@darbak/core/polyline';
import { TRAFFIC_LEVELS } from '@darbak/core/traffic-level';
import { range } from 'es-toolkit';
import { THEMES } from '@/tamagui.config';
import { HOME } from '@dev/simulators/commute';
import { getTopMap } from '../render-app';
import type { TestServices } from '../test-services';

export const SPEEDS_KMH = { green: 60, orange: 40, red: 20, grey: 0 };
export const ROAD_NAME = 'طريق الملك فهد';
const CARRIAGEWAY_OFFSET_M = 8;
const SEGMENT_LENGTH_M = 400;

/** Even segments run north on the east side of the road, and odd ones south on its west side. The first two pass `HOME`. */
function createSegmentPolyline(index: number) {
  const bearingDeg = (index % 2) * 180;
  const centre = movePoint(HOME, 0, Math.floor(index / 2) * SEGMENT_LENGTH_M);
  const middle = movePoint(centre, bearingDeg + 90, CARRIAGEWAY_OFFSET_M);
  return encodePolyline([-0.5, 0.5].map((fraction) => movePoint(middle, bearingDeg, fraction * SEGMENT_LENGTH_M)));
}

/** Replaces the server's roads with one divided road. A change to the returned object applies from the next request. */
export function serveDividedRoad({ api }: TestServices, levels: (keyof typeof SPEEDS_KMH)[]) {
  const road = { levels, datasetVersion: 'first', closedStreets: [] as string[] };
  const { traffic } = api.handlers;
  api.handlers.traffic = (request) => ({
    ...(traffic(request) as object),
    datasetVersion: road.datasetVersion,
    closedStreets: road.closedStreets,
    speeds: road.levels.map((level) => SPEEDS_KMH[level]),
    sources: 't'.repeat(road.levels.length),
  });
  api.handlers.getTrafficGeometry = (request) => ({
    ...request,
    polylines: range(road.levels.length).map(createSegmentPolyline),
    names: road.levels.map(() => ROAD_NAME),
    freeFlowSpeeds: road.levels.map(() => SPEEDS_KMH.green),
    ranks: road.levels.map(() => 0),
  });
  return road;
}

/** Returns the level whose colour is topmost on each segment, in the current theme. */
export function listDrawnLevels() {
  const map = getTopMap();
  const theme = THEMES[map.view.props.styleURL.includes('dark') ? 'dark' : 'light'];
  const levels: string[] = map.listSourceFeatures('traffic').map(() => 'unknown');
  const layerIds = [...TRAFFIC_LEVELS, 'unknown'].map((level) => `traffic-${level}`);
  for (const { layerId, feature, getStyleValue } of map.listDrawnFeatures()) {
    if (!layerIds.includes(layerId)) continue;
    const color = getStyleValue('lineColor');
    levels[feature.properties!.index] = TRAFFIC_LEVELS.find((level) => theme[level] === color) ?? 'unknown';
  }
  return levels;
}
