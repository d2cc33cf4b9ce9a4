import { getDistanceM, type LatLng } from '@darbak/core/geo';
import { chunk, minBy, sumBy } from 'es-toolkit';
import { PROMINENCE, type PlaceRecord } from '@functions/dataset/place-files';
import { createPointIndex } from '@functions/dataset/place-point-index';
import type { TaggedNode } from '../osm/elements';
import { createPlaceRecord } from './place-record';

/** At a large interchange, a road's name can end this far short of the highway. */
const MAX_CROSSING_GAP_M = 500;
/** The spacing of a street's points. */
const GAP_TOLERANCE_M = 80;
/** The ramps of one interchange lie within this distance of each other. */
const MAX_INTERCHANGE_SIZE_M = 2000;

export function createExit(
  providerId: string,
  exitNumber: string,
  { lat, lng }: LatLng,
  highway: string | null,
): PlaceRecord {
  const names = [`مخرج ${exitNumber}`];
  return createPlaceRecord({
    providerId,
    kind: 'exit',
    names,
    lat,
    lng,
    street: highway,
    prominence: PROMINENCE.wellKnown,
  });
}

/** Returns the point of `highways` in the middle of their interchange with `crossRoads`, whose ramps share the names. */
export function findCrossing(highways: PlaceRecord[], crossRoads: PlaceRecord[]): LatLng | undefined {
  const listPoints = (roads: PlaceRecord[]): LatLng[] =>
    roads.flatMap(({ streetCoordinates }) => chunk(streetCoordinates, 2).map(([lat, lng]) => ({ lat, lng })));
  const findNearby = createPointIndex(listPoints(crossRoads));
  const approaches = listPoints(highways).flatMap((point) =>
    findNearby(point, MAX_CROSSING_GAP_M).map((other) => ({ point, gapM: getDistanceM(point, other) })),
  );
  const minGapM = Math.min(...approaches.map(({ gapM }) => gapM));
  const points = approaches.filter(({ gapM }) => gapM <= minGapM + GAP_TOLERANCE_M).map(({ point }) => point);
  return minBy(points, (point) => sumBy(points, (other) => getDistanceM(point, other)));
}

/** Returns `knownExits` and the numbered exits of the map, one for each interchange. */
export function addMappedExits(knownExits: PlaceRecord[], nodes: TaggedNode[]): PlaceRecord[] {
  const exits = [...knownExits];
  for (const node of nodes) {
    if (node.tags.highway !== 'motorway_junction' || !node.tags.ref) continue;
    const exit = createExit(`exit/${node.id}`, node.tags.ref, node, null);
    const isSame = (other: PlaceRecord): boolean =>
      other.names[0] === exit.names[0] && getDistanceM(other, exit) <= MAX_INTERCHANGE_SIZE_M;
    if (!exits.some(isSame)) exits.push(exit);
  }
  return exits;
}
