import { mean, meanBy, sumBy } from 'es-toolkit';
import { listEquivalentEdges, type RoadClass, type RoadGraph } from '@functions/dataset/road-graph';
import { interpolateValues } from '@functions/interpolate';
import { LOCAL_STREET_LOAD } from '@functions/speed-model/typical-congestion';
import { buildShortestPathTree, createTreeBuffers } from '../roads/shortest-path-tree';
import type { Segment } from './segments';
import { getEdgeUsage, getHomeWeights, fillTripShares, sampleEdges, type EdgeWeights } from './trip-sampling';

const USAGE_HOME_COUNT = 64;
/** Loads are scaled so that trips take this much longer at this congestion: the rush hour, when errors cost most. */
export const PEAK_CONGESTION = 0.6;
/** The extra time varies by about 20% between origins, which leaves the scale a standard error of under 4%. */
const CALIBRATION_ORIGIN_COUNT = 32;
const TRIAL_SCALES = [0.5, 1] as const;
/** The load of a road that no sampled trip uses, relative to that of a road with average use. */
const BASE_LOAD = 0.15;
const USAGE_EXPONENT = 0.7;
const MAX_LOAD = 4.5;
const RELATIVE_CAPACITIES: Partial<Record<RoadClass, number>> = { motorway: 2, trunk: 1.7, primary: 1.2 };

function getRelativeLoads(graph: RoadGraph, segments: Segment[], usage: Float32Array): number[] {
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

/**
 * Returns, for each of `durationSets`, the extra time over free flow of trips that take the fastest path. The published
 * figures average over a whole city, so these trips join any two edges. Trips to places alone meet more congestion.
 */
function measureExtraTimes(graph: RoadGraph, durationSets: Float32Array[]): number[] {
  const edgeCount = graph.edgeLink.length;
  const buffers = createTreeBuffers(edgeCount);
  const uniformWeights = new Float32Array(edgeCount).fill(1);
  const tripShares = new Float32Array(edgeCount);
  const congestedTotalsS = durationSets.map(() => 0);
  let freeFlowTotalS = 0;
  for (const origin of sampleEdges(uniformWeights, CALIBRATION_ORIGIN_COUNT)) {
    const getTimesS = (durationsS: Float32Array): Float64Array =>
      buildShortestPathTree(graph.turns, durationsS, origin, buffers).timesS;
    const freeFlowTimesS = getTimesS(graph.edgeFreeFlowS);
    freeFlowTotalS += getMeanTimeS(fillTripShares(tripShares, uniformWeights, freeFlowTimesS), freeFlowTimesS);
    durationSets.forEach((durationsS, index) => {
      congestedTotalsS[index] += getMeanTimeS(tripShares, getTimesS(durationsS));
    });
  }
  return congestedTotalsS.map((totalS) => totalS / freeFlowTotalS - 1);
}

/** The extra time is nearly linear in the scale, so two trials give the scale that yields `PEAK_CONGESTION`. */
function calibrateLoads(graph: RoadGraph, segments: Segment[], relativeLoads: number[]): Float32Array {
  const scaleLoads = (scale: number): Float32Array =>
    Float32Array.from(relativeLoads, (load) => Math.min(MAX_LOAD, load * scale));
  const [lowExtraTime, highExtraTime] = measureExtraTimes(
    graph,
    TRIAL_SCALES.map((scale) => getCongestedDurations(graph, segments, scaleLoads(scale), PEAK_CONGESTION)),
  );
  const fraction = (PEAK_CONGESTION - lowExtraTime) / (highExtraTime - lowExtraTime);
  return scaleLoads(interpolateValues(...TRIAL_SCALES, fraction));
}

/** Mornings send trips from homes to places and evenings send them back, so the two directions of a road differ. */
export function getSegmentLoads(
  graph: RoadGraph,
  segments: Segment[],
  placeWeights: EdgeWeights,
  period: 'morning' | 'evening',
): Float32Array {
  const turns = period === 'morning' ? graph.turns : graph.reverseTurns;
  const usage = getEdgeUsage(graph, turns, sampleEdges(getHomeWeights(graph), USAGE_HOME_COUNT), placeWeights);
  return calibrateLoads(graph, segments, getRelativeLoads(graph, segments, usage));
}
