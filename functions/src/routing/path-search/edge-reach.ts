import { getBoundsAround, type LatLng } from '@darbak/core/geo';
import { getTrafficLevel } from '@darbak/core/traffic-level';
import { memoize, range } from 'es-toolkit';
import { getEdgePoints, UNLIMITED_REACH_S, type RoadGraph } from '../../dataset/road-graph';
import { findLinksInBounds } from '../../dataset/snapping';
import type { SpeedModel } from '../../speed-model/speed-model';

const DETOUR_RADIUS_M = 600;
/** Streets are looked up by grid cells of about 400 m, so that nearby disruptions and later minutes share the work. */
const CELL_SIZE_DEG = 0.004;
const CELLS_PER_ROW = 100_000;

const getCellReader = memoize((graph: RoadGraph) =>
  memoize((cell: number): Uint32Array => {
    const south = Math.floor(cell / CELLS_PER_ROW) * CELL_SIZE_DEG;
    const west = (cell % CELLS_PER_ROW) * CELL_SIZE_DEG;
    const links = findLinksInBounds(graph, { west, south, east: west + CELL_SIZE_DEG, north: south + CELL_SIZE_DEG });
    return new Uint32Array(links.flatMap((link) => range(graph.linkFirstEdge[link], graph.linkFirstEdge[link + 1])));
  }),
);

function listCellsAround(points: LatLng[]): Set<number> {
  const cells = new Set<number>();
  for (const point of points) {
    const { west, south, east, north } = getBoundsAround(point, DETOUR_RADIUS_M);
    for (let row = Math.floor(south / CELL_SIZE_DEG); row <= north / CELL_SIZE_DEG; row++) {
      for (let column = Math.floor(west / CELL_SIZE_DEG); column <= east / CELL_SIZE_DEG; column++) {
        cells.add(row * CELLS_PER_ROW + column);
      }
    }
  }
  return cells;
}

function listDisruptions(graph: RoadGraph, speedModel: SpeedModel): LatLng[] {
  const { lat, lng, firstSegmentId } = speedModel.segments;
  const { incidentsBySegment, incidentsByEdge, liveSpeedsBySegment } = speedModel.observations;
  const jammedSegmentIds = [...liveSpeedsBySegment.keys()].filter(
    (segmentId) => getTrafficLevel(speedModel.getSegmentSpeed(segmentId)) === 'red',
  );
  const segmentIndexes = [...incidentsBySegment.keys(), ...jammedSegmentIds].map((id) => id - firstSegmentId);
  return [
    ...segmentIndexes.map((index) => ({ lat: lat[index], lng: lng[index] })),
    ...[...incidentsByEdge.keys()].map((edge) => getEdgePoints(graph, edge)[0]),
  ];
}

/** The graph's reach holds for typical traffic. Around a report or a measured jam, any street may be the way past. */
export function buildEdgeReach(graph: RoadGraph, speedModel: SpeedModel): Uint16Array {
  const disruptions = listDisruptions(graph, speedModel);
  if (disruptions.length === 0) return graph.edgeReachS;
  const reachS = graph.edgeReachS.slice();
  const listCellEdges = getCellReader(graph);
  for (const cell of listCellsAround(disruptions)) {
    for (const edge of listCellEdges(cell)) reachS[edge] = UNLIMITED_REACH_S;
  }
  return reachS;
}
