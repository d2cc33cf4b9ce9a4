import type { RegionId } from '@darbak/core/cities';
import { floorToMinute } from '@darbak/core/time';
import { once } from 'es-toolkit';
import type { Dataset } from '../dataset/dataset';
import type { RoadGraph } from '../dataset/road-graph';
import type { Observations } from '../speed-model/observations';
import { createSpeedModel, type SpeedModel } from '../speed-model/speed-model';
import { EdgeCosts } from './path-search/edge-costs';
import { buildEdgeReach } from './path-search/edge-reach';
import type { Network } from './path-search/trip';

/** One region's roads and traffic for one minute of departure. */
export interface RegionState {
  dataset: Dataset;
  region: RegionId;
  graph: RoadGraph;
  timeMs: number;
  speedModel: SpeedModel;
  /** Returns the roads with the speeds that are forecast for `timeMs`. */
  getNetwork(timeMs: number): Network;
}

export type RegionStateReader = (region: RegionId) => Promise<RegionState>;

export function createRegionState(
  dataset: Dataset,
  region: RegionId,
  departAtMs: number,
  observations?: Observations,
): RegionState {
  const graph = dataset.getGraph(region);
  const timeMs = floorToMinute(departAtMs);
  // `getModelAt` gives the one instance of this minute, by which evaluations are memoized.
  const speedModel = createSpeedModel(dataset, region, timeMs, observations).getModelAt(timeMs);
  const getEdgeReachS = once(() => buildEdgeReach(graph, speedModel));

  const createNetwork = (networkTimeMs: number): Network => ({
    graph,
    landmarks: dataset.getLandmarks(region),
    edgeCosts: new EdgeCosts(graph, speedModel.getModelAt(networkTimeMs)),
    edgeReachS: getEdgeReachS(),
  });
  const getDepartureNetwork = once(() => createNetwork(timeMs));
  const getNetwork = (networkTimeMs: number): Network =>
    networkTimeMs === timeMs ? getDepartureNetwork() : createNetwork(networkTimeMs);
  return { dataset, region, graph, timeMs, speedModel, getNetwork };
}
