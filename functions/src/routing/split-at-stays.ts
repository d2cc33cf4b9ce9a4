import type { Stay } from '@darbak/core/stays';
import { remove, sumBy } from 'es-toolkit';
import { getCoveredFraction, type EdgePath } from '../dataset/edge-path';
import type { RoadGraph } from '../dataset/road-graph';

/** Cuts `paths` at the end of each edge that has one of `stays`. `staysS` holds the pause after each leg. */
export function splitAtStays(
  graph: RoadGraph,
  paths: EdgePath[],
  stays: Stay[],
): { legs: EdgePath[]; staysS: number[] } {
  if (stays.length === 0) return { legs: paths, staysS: [] };
  const legs: EdgePath[] = [];
  const staysS: number[] = [];
  const pendingStays = [...stays];
  let endM = 0;
  for (const path of paths) {
    let startIndex = 0;
    let { startFraction } = path;
    path.edges.forEach((edge, index) => {
      endM += graph.edgeLengthM[edge] * getCoveredFraction(path, index);
      const edgeStays = remove(pendingStays, ({ offsetM }) => offsetM <= endM);
      const isLastEdge = index === path.edges.length - 1;
      if (edgeStays.length === 0 && !isLastEdge) return;
      const endFraction = isLastEdge ? path.endFraction : 1;
      legs.push({ edges: path.edges.slice(startIndex, index + 1), startFraction, endFraction });
      staysS.push(sumBy(edgeStays, ({ stayS }) => stayS));
      startIndex = index;
      startFraction = endFraction;
    });
  }
  return { legs, staysS };
}
