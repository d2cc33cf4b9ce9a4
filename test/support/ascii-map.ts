import type { RouteRequest } from '@darbak/core/api/route';
import { CITIES } from '@darbak/core/cities';
import { METRES_PER_DEGREE, getMetresPerLngDegree } from '@darbak/core/geo';
import { NIGHT_MS } from '@dev/times';
import type { Dataset } from '@functions/dataset/dataset';
import { planRoutes } from '@functions/routing/plan-routes';
import { createRegionState } from '@functions/routing/region-state';
import type { Observations } from '@functions/speed-model/observations';
import type { OsmMember, OsmNode, RegionElements, Tags } from '@scripts/import-osm/osm/elements';
import { buildLandmarks } from '@scripts/import-osm/roads/build-landmarks';
import { buildRoadGraph } from '@scripts/import-osm/roads/build-road-graph';

interface MapDetails {
  nodes?: Record<string, Tags>;
  /** Each is a restriction's value, then its "from", "via" and "to" members. One letter is a node. */
  restrictions?: [string, string, string, string][];
}

const COLUMN_WIDTH_M = 10;
const ROW_HEIGHT_M = 20;
const HUB = '#';

function createNode(letter: string, column: number, row: number): [string, OsmNode] {
  const { lat, lng } = CITIES.riyadh.centre;
  const position = {
    lat: lat - (row * ROW_HEIGHT_M) / METRES_PER_DEGREE,
    lng: lng + (column * COLUMN_WIDTH_M) / getMetresPerLngDegree(lat),
  };
  return [letter, { id: letter.charCodeAt(0), ...position }];
}

/** The compiler drops roads that cannot be left again, so a distant hub joins the loose ends of one-way roads. */
function createReturnWays(ways: Record<string, Tags>) {
  const allLetters = Object.keys(ways).join('');
  const looseEnds = Object.entries(ways)
    .filter(([, tags]) => tags.oneway)
    .flatMap(([letters]) => [letters[0], letters.slice(-1)])
    .filter((letter) => allLetters.indexOf(letter) === allLetters.lastIndexOf(letter));
  return Object.fromEntries(looseEnds.map((letter) => [letter + HUB, {}]));
}

/**
 * Compiles a drawing in which each letter is a point and north is up. Each key of `ways` lists the letters of one way,
 * which is a residential street unless its tags say otherwise.
 */
export function createAsciiMap(drawing: string, ways: Record<string, Tags>, details: MapDetails = {}) {
  const points = Object.fromEntries([
    createNode(HUB, 0, 400),
    ...drawing
      .split('\n')
      .flatMap((line, row) => [...line.matchAll(/[A-Za-z]/g)].map((match) => createNode(match[0], match.index, row))),
  ]);
  const wayEntries = Object.entries({ ...ways, ...createReturnWays(ways) });
  const createMember = (letters: string, role: string): OsmMember =>
    letters.length === 1
      ? { type: 'node', ref: points[letters].id, role }
      : { type: 'way', ref: Object.keys(ways).indexOf(letters), role };
  const elements: RegionElements = {
    nodes: Object.entries(details.nodes ?? {}).map(([letter, tags]) => ({ ...points[letter], tags })),
    ways: wayEntries.map(([letters, tags], id) => ({
      id,
      tags: { highway: 'residential', ...tags },
      nodes: [...letters].map((letter) => points[letter]),
    })),
    areas: [],
    restrictions: (details.restrictions ?? []).map(([restriction, from, via, to], id) => ({
      id,
      tags: { restriction },
      members: [createMember(from, 'from'), createMember(via, 'via'), createMember(to, 'to')],
    })),
  };
  const graph = buildRoadGraph(elements);
  const dataset = {
    manifest: { datasetVersion: 'ascii' },
    getGraph: () => graph,
    getLandmarks: () => buildLandmarks(graph),
    getSegments: () => ({}),
  } as unknown as Dataset;

  function planTrip(from: string, to: string, options: Partial<RouteRequest> & { observations?: Observations } = {}) {
    const state = createRegionState(dataset, 'riyadh', NIGHT_MS, options.observations);
    return planRoutes(state, { origin: points[from], destination: points[to], ...options }).routes[0];
  }

  return { points, elements, graph, planTrip };
}
