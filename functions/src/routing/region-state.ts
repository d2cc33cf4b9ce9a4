import type { RegionId } from '@darbak/core/cities';
import { floorToMinute } from '@darbak/core/time';
import { once } from 'es-toolkit';
import type { Dataset } from '../dataset/dataset';
import type { RoadGraph } from '../dataset/road-graph';
import type { Observations } from '../speed-model/observations';
import { createSpeedModel, createUsualSpeedModel, type SpeedModel } from '../speed-model/speed-model';
import { buildEdgeCosts } from './edge-costs';
import { buildEdgeReach } from './edge-reach';

/** One region's roads and traffic for one minute of departure. */
export interface RegionState {
  dataset: Dataset;
  region: RegionId;
  graph: RoadGraph;
  timeMs: number;
  speedModel: SpeedModel;
  usualSpeedModel: SpeedModel;
  getEdgeCostsS(): Float32Array;
  getEdgeReachS(): Uint16Array;
}

export function createRegionState(
  dataset: Dataset,
  region: RegionId,
  departAtMs: number,
  observations?: Observations,
): RegionState {
  const graph = dataset.getGraph(region);
  const timeMs = floorToMinute(departAtMs);
  const speedModel = createSpeedModel(dataset, region, timeMs, observations);
  const usualSpeedModel = createUsualSpeedModel(dataset, region);
  const getEdgeCostsS = once(() => buildEdgeCosts(graph, speedModel));
  const getEdgeReachS = once(() => buildEdgeReach(graph, speedModel));
  return { dataset, region, graph, timeMs, speedModel, usualSpeedModel, getEdgeCostsS, getEdgeReachS };
}
