import { getBoundsAround, type LatLng } from '@darbak/core/geo';
import { getTrafficLevel } from '@darbak/core/traffic-level';
import { memoize, partition } from 'es-toolkit';
import { getEdgePoints, listLinkEdges, UNLIMITED_REACH_S, type RoadGraph } from '../../dataset/road-graph';
import { findLinksInBounds } from '../../dataset/snapping';
import type { Incident } from '../../speed-model/observations';
import type { SpeedModel } from '../../speed-model/speed-model';

interface Disruption extends LatLng {
  isClosure: boolean;
}

/** The edges of one grid cell whose reach is limited. */
interface CellStreets {
  allEdges: Uint32Array;
  throughEdges: Uint32Array;
}

const DETOUR_RADIUS_M = 600;
/** A street of less reach serves only its own block, and is too slow to be the way past a jam. */
const MIN_THROUGH_REACH_S = 120;
/** Streets are looked up by grid cells of about 400 m, so that nearby disruptions and later minutes share the work. */
const CELL_SIZE_DEG = 0.004;
const CELLS_PER_ROW = 100_000;

const getCellReader = memoize((graph: RoadGraph) =>
  memoize((cell: number): CellStreets => {
    const south = Math.floor(cell / CELLS_PER_ROW) * CELL_SIZE_DEG;
    const west = (cell % CELLS_PER_ROW) * CELL_SIZE_DEG;
    const links = findLinksInBounds(graph, { west, south, east: west + CELL_SIZE_DEG, north: south + CELL_SIZE_DEG });
    const allEdges = new Uint32Array(links.flatMap((link) => listLinkEdges(graph, link))).filter(
      (edge) => graph.edgeReachS[edge] < UNLIMITED_REACH_S,
    );
    return { allEdges, throughEdges: allEdges.filter((edge) => graph.edgeReachS[edge] >= MIN_THROUGH_REACH_S) };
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

function listDisruptions(graph: RoadGraph, speedModel: SpeedModel): Disruption[] {
  const { lat, lng, firstSegmentId } = speedModel.segments;
  const { incidentsBySegment, incidentsByEdge, liveSpeedsBySegment } = speedModel.observations;
  const getMidpoint = (id: number): LatLng => ({ lat: lat[id - firstSegmentId], lng: lng[id - firstSegmentId] });
  const createDisruption = (point: LatLng, incidents: Incident[] = []): Disruption => ({
    ...point,
    isClosure: incidents.some(({ type }) => type === 'closure'),
  });
  const jammedSegmentIds = [...liveSpeedsBySegment.keys()].filter(
    (id) => getTrafficLevel(speedModel.getSegmentSpeed(id)) === 'red',
  );
  return [
    ...jammedSegmentIds.map((id) => createDisruption(getMidpoint(id))),
    ...[...incidentsBySegment].map(([id, incidents]) => createDisruption(getMidpoint(id), incidents)),
    ...[...incidentsByEdge].map(([edge, incidents]) => createDisruption(getEdgePoints(graph, edge)[0], incidents)),
  ];
}

/**
 * The graph's reach holds for typical traffic. Around a closure any street may be the way past, and around another
 * report or a measured jam any through street.
 */
export function buildEdgeReach(graph: RoadGraph, speedModel: SpeedModel): Uint16Array {
  const disruptions = listDisruptions(graph, speedModel);
  if (disruptions.length === 0) return graph.edgeReachS;
  const reachS = graph.edgeReachS.slice();
  const getStreets = getCellReader(graph);
  const [closures, jams] = partition(disruptions, ({ isClosure }) => isClosure);
  for (const cell of listCellsAround(closures)) {
    for (const edge of getStreets(cell).allEdges) reachS[edge] = UNLIMITED_REACH_S;
  }
  for (const cell of listCellsAround(jams)) {
    for (const edge of getStreets(cell).throughEdges) reachS[edge] = UNLIMITED_REACH_S;
  }
  return reachS;
}
