import { mean, meanBy, sumBy } from 'es-toolkit';
import { listEquivalentEdges, type RoadClass, type RoadGraph, type TurnTable } from '@functions/dataset/road-graph';
import { CALIBRATION_CONGESTION, LOCAL_STREET_LOAD } from '@functions/speed-model/typical-congestion';
import { buildShortestPathTree, createTreeBuffers } from '../roads/shortest-path-tree';
import type { Segment } from './segments';
import { getEdgeUsage, getHomeWeights, fillTripShares, sampleEdges, type EdgeWeights } from './trip-sampling';

interface Demand {
  homeWeights: EdgeWeights;
  placeWeights: EdgeWeights;
  /** Forward turns give trips from the sampled homes, and reverse turns give trips to them. */
  turns: TurnTable;
}

const USAGE_HOME_COUNT = 64;
const CALIBRATION_HOME_COUNT = 8;
const CALIBRATION_ROUND_COUNT = 3;
/** The load of a road that no sampled trip uses, relative to that of a road with average use. */
const BASE_LOAD = 0.15;
const USAGE_EXPONENT = 0.7;
const MAX_LOAD = 4.5;
const RELATIVE_CAPACITIES: Partial<Record<RoadClass, number>> = { motorway: 2, trunk: 1.7, primary: 1.2 };

function getRelativeLoads(graph: RoadGraph, segments: Segment[], demand: Demand): number[] {
  const usage = getEdgeUsage(
    graph,
    demand.turns,
    sampleEdges(demand.homeWeights, USAGE_HOME_COUNT),
    demand.placeWeights,
  );
  const saturations = segments.map(({ edges, road }) => {
    const meanUsage = meanBy(edges, (edge) => sumBy(listEquivalentEdges(graph, edge), (copy) => usage[copy]));
    return meanUsage / (road.isRamp ? 1 : (RELATIVE_CAPACITIES[road.roadClass] ?? 1));
  });
  const meanSaturation = mean(saturations);
  return saturations.map((saturation) => BASE_LOAD + (saturation / meanSaturation) ** USAGE_EXPONENT);
}

export function getCongestedDurations(
  graph: RoadGraph,
  segments: Segment[],
  loads: ArrayLike<number>,
  congestion: number,
): Float32Array {
  const edgeLoads = new Float32Array(graph.edgeLink.length).fill(LOCAL_STREET_LOAD);
  segments.forEach(({ edges }, index) => {
    for (const edge of edges.flatMap((original) => listEquivalentEdges(graph, original))) {
      edgeLoads[edge] = loads[index];
    }
  });
  return edgeLoads.map((load, edge) => graph.edgeFreeFlowS[edge] * (1 + congestion * load));
}

function getMeanTimeS(tripShares: Float32Array, timesS: Float64Array): number {
  let meanTimeS = 0;
  for (let edge = 0; edge < tripShares.length; edge++) meanTimeS += tripShares[edge] * timesS[edge];
  return meanTimeS;
}

/** Returns a function that measures the extra travel time of sampled trips, whose drivers avoid congested roads. */
function createExtraTimeMeter(graph: RoadGraph, segments: Segment[], demand: Demand): (loads: number[]) => number {
  const buffers = createTreeBuffers(graph.edgeLink.length);
  const samples = sampleEdges(demand.homeWeights, CALIBRATION_HOME_COUNT).map((home) => {
    const { timesS } = buildShortestPathTree(demand.turns, graph.edgeFreeFlowS, home, buffers);
    const tripShares = fillTripShares(new Float32Array(timesS.length), demand.placeWeights, timesS);
    return { home, tripShares, freeFlowTimeS: getMeanTimeS(tripShares, timesS) };
  });

  return (loads) => {
    const durationsS = getCongestedDurations(graph, segments, loads, CALIBRATION_CONGESTION);
    const congestedTimeS = sumBy(samples, ({ home, tripShares }) =>
      getMeanTimeS(tripShares, buildShortestPathTree(demand.turns, durationsS, home, buffers).timesS),
    );
    return congestedTimeS / sumBy(samples, ({ freeFlowTimeS }) => freeFlowTimeS) - 1;
  };
}

function getCalibratedLoads(graph: RoadGraph, segments: Segment[], demand: Demand): Float32Array {
  const measureExtraTime = createExtraTimeMeter(graph, segments, demand);
  let loads = getRelativeLoads(graph, segments, demand);
  for (let round = 0; round < CALIBRATION_ROUND_COUNT; round++) {
    const correction = CALIBRATION_CONGESTION / measureExtraTime(loads);
    loads = loads.map((load) => Math.min(MAX_LOAD, load * correction));
  }
  return Float32Array.from(loads);
}

/** Mornings send trips from homes to places and evenings send them back, so the two directions of a road differ. */
export function getSegmentLoads(
  graph: RoadGraph,
  segments: Segment[],
  placeWeights: EdgeWeights,
  period: 'morning' | 'evening',
): Float32Array {
  const turns = period === 'morning' ? graph.turns : graph.reverseTurns;
  return getCalibratedLoads(graph, segments, { homeWeights: getHomeWeights(graph), placeWeights, turns });
}
