import { gzipSync } from 'node:zlib';
import { CLOSED_SPEED, FORECAST_CODE, SOURCE_CODES, type Traffic } from '@darbak/core/api/traffic';
import { CITIES, type CityId } from '@darbak/core/cities';
import { encodePolyline } from '@darbak/core/polyline';
import { toIsoString } from '@darbak/core/time';
import { getTrafficLevel } from '@darbak/core/traffic-level';
import { range } from 'es-toolkit';
import type { Dataset } from '../dataset/dataset';
import { getEdgePoints, type RoadGraph } from '../dataset/road-graph';
import type { Observations } from '../speed-model/observations';
import { createSpeedModel, type RoadSpeed, type SpeedModel } from '../speed-model/speed-model';

/** Leaves 1 KB of a 15 KB refresh for its headers. */
const MAX_GZIPPED_BYTES = 14_000;
/** Keeps their polylines to about 1 KB of that. */
const MAX_CLOSED_STREET_COUNT = 100;
const COARSER_STEPS_KMH = [2, 5, 10];

/** Returns the nearest multiple of `stepKmh`, or the exact speed if that multiple would be drawn differently. */
function quantizeSpeed(speed: RoadSpeed, stepKmh: number): number {
  if (speed.closed) return CLOSED_SPEED;
  const currentSpeed = Math.min(speed.freeFlowSpeed, Math.round(speed.currentSpeed / stepKmh) * stepKmh);
  const isSameLevel = getTrafficLevel({ ...speed, currentSpeed }) === getTrafficLevel(speed);
  return isSameLevel && currentSpeed !== CLOSED_SPEED ? currentSpeed : speed.currentSpeed;
}

function listClosedStreets(dataset: Dataset, city: CityId, speedModel: SpeedModel): string[] | undefined {
  const getGraph = (): RoadGraph => dataset.getGraph(CITIES[city].region);
  const polylines = [...speedModel.observations.incidentsByEdge.keys()]
    .filter((edge) => speedModel.getEdgeSpeed(getGraph(), edge).closed)
    .slice(0, MAX_CLOSED_STREET_COUNT)
    .map((edge) => encodePolyline(getEdgePoints(getGraph(), edge)));
  return polylines.length > 0 ? polylines : undefined;
}

/** Measured speeds compress less than modelled ones, so they are rounded as far as `MAX_GZIPPED_BYTES` requires. */
export function getCityTraffic(dataset: Dataset, city: CityId, timeMs: number, observations: Observations): Traffic {
  const { cities, datasetVersion, isSample } = dataset.manifest;
  const { firstSegmentId, segmentCount } = cities[city];
  const speedModel = createSpeedModel(dataset, CITIES[city].region, timeMs, observations);
  const speeds = range(segmentCount).map((index) => speedModel.getSegmentSpeed(firstSegmentId + index));
  const traffic: Traffic = {
    city,
    datasetVersion,
    isSample,
    updatedAt: toIsoString(timeMs),
    speeds: speeds.map(({ closed, currentSpeed }) => (closed ? CLOSED_SPEED : currentSpeed)),
    sources: speeds.map(({ source, isForecast }) => (isForecast ? FORECAST_CODE : SOURCE_CODES[source])).join(''),
    closedStreets: listClosedStreets(dataset, city, speedModel),
  };
  for (const stepKmh of COARSER_STEPS_KMH) {
    if (gzipSync(JSON.stringify(traffic)).length <= MAX_GZIPPED_BYTES) break;
    traffic.speeds = speeds.map((speed) => quantizeSpeed(speed, stepKmh));
  }
  return traffic;
}
