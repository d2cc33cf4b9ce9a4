import { CLOSED_SPEED, SOURCE_CODES, type Traffic } from '@darbak/core/api/traffic';
import { CITIES, type CityId } from '@darbak/core/cities';
import { toIsoString } from '@darbak/core/time';
import { range } from 'es-toolkit';
import type { Dataset } from '../dataset/dataset';
import type { Observations } from '../speed-model/observations';
import { createSpeedModel } from '../speed-model/speed-model';

export function getCityTraffic(dataset: Dataset, city: CityId, timeMs: number, observations: Observations): Traffic {
  const { cities, datasetVersion, isSample } = dataset.manifest;
  const { firstSegmentId, segmentCount } = cities[city];
  const speedModel = createSpeedModel(dataset, CITIES[city].region, timeMs, observations);
  const speeds = range(segmentCount).map((index) => speedModel.getSegmentSpeed(firstSegmentId + index));
  return {
    city,
    datasetVersion,
    isSample,
    updatedAt: toIsoString(timeMs),
    speeds: speeds.map(({ closed, currentSpeed }) => (closed ? CLOSED_SPEED : currentSpeed)),
    sources: speeds.map(({ source }) => SOURCE_CODES[source]).join(''),
  };
}
