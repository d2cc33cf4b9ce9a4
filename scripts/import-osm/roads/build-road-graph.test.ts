import { getEdgeRoad, isMainRoad, PUBLIC_ZONE } from '@functions/dataset/road-graph';
import { findEdgePositions } from '@functions/dataset/snapping';
import { createAsciiMap } from '@test/support/ascii-map';
import type { Tags } from '../osm/elements';

type AsciiMap = ReturnType<typeof createAsciiMap>;

function findEdge({ graph, points }: AsciiMap, letter: string) {
  return findEdgePositions(graph, points[letter], 1)[0]?.edge;
}

const getRoad = (map: AsciiMap, letter: string) => getEdgeRoad(map.graph, findEdge(map, letter));
const getZone = (map: AsciiMap, letter: string) => map.graph.edgeZone[findEdge(map, letter)];

describe('a node on a street that has a long detour', () => {
  const DRAWING = `A---------B----x----C---------D${'\n'.repeat(20)}          E---------F`;
  const planTrip = (tags: Tags) =>
    createAsciiMap(DRAWING, { ABxCD: {}, BEFC: {} }, { nodes: { x: tags } }).planTrip('A', 'D');

  it.each([
    { barrier: 'gate', locked: 'yes' },
    { barrier: 'gate', access: 'private' },
    { barrier: 'lift_gate', access: 'customers' },
    { barrier: 'gate', access: 'delivery;private' },
    { motor_vehicle: 'no' },
  ])('stops through traffic with %j', (tags) => {
    expect(planTrip(tags).lengthM).toBe(1100);
  });

  it.each([
    { barrier: 'gate', locked: 'no' },
    { barrier: 'gate', access: 'no', motor_vehicle: 'permissive' },
    { barrier: 'kerb' },
    { highway: 'crossing', access: 'no' },
  ])('admits through traffic with %j', (tags) => {
    expect(planTrip(tags).lengthM).toBe(300);
  });

  it('adds the wait at a gate to the duration', () => {
    expect(planTrip({ barrier: 'gate' }).durationS - planTrip({}).durationS).toBe(30);
  });
});

it.each([
  ['A', 'D', 420],
  ['D', 'A', 300],
])('with motor_vehicle:forward=no on the direct street, %s to %s is %d m', (from, to, expectedM) => {
  const map = createAsciiMap(
    `
      A---------B---------C---------D


                E---------F`,
    { AB: {}, BC: { 'motor_vehicle:forward': 'no' }, CD: {}, BEFC: {} },
  );
  expect(map.planTrip(from, to).lengthM).toBe(expectedM);
});

describe('two compounds beside a street', () => {
  const DRAWING = `
    A----s----B---------C---------D---------G

              g         k
              h         m
              E         F`;
  const createMap = (wayTags: Tags, gateTags: Tags) =>
    createAsciiMap(DRAWING, { ABCD: {}, DG: {}, BgE: wayTags, CkF: wayTags }, { nodes: { g: gateTags, k: gateTags } });
  const privateMap = createMap({ highway: 'secondary', access: 'private' }, {});

  it('routes to a house on a private road', () => {
    expect(privateMap.planTrip('A', 'E').destinationGapM).toBe(0);
  });

  it('routes from a house on a private road', () => {
    expect(privateMap.planTrip('E', 'A').lengthM).toBe(180);
  });

  it('puts the street in the public zone', () => {
    expect(getZone(privateMap, 's')).toBe(PUBLIC_ZONE);
  });

  it('gives each compound its own zone', () => {
    expect(new Set(['s', 'h', 'm'].map((letter) => getZone(privateMap, letter))).size).toBe(3);
  });

  it('does not count a private road as a main road', () => {
    expect(isMainRoad(getRoad(privateMap, 'h'))).toBe(false);
  });

  it.each([
    ['private', { isPrivate: true, isDestinationOnly: true }],
    ['customers', { isPrivate: false, isDestinationOnly: true }],
    ['yes', { isPrivate: false, isDestinationOnly: false }],
  ])('marks an untagged road behind a gate with access=%s as %j', (access, expected) => {
    expect(getRoad(createMap({}, { barrier: 'gate', access }), 'h')).toMatchObject(expected);
  });

  it('drops a road behind a locked gate', () => {
    expect(findEdge(createMap({}, { barrier: 'gate', locked: 'yes' }), 'h')).toBeUndefined();
  });
});

describe('at an airport', () => {
  const DRAWING = `
    A---------B---------C

              p

              D----q----E----r----F
                                      T---------U
                                  G--------s--------H
                                      W---------V`;
  const SERVICE = { highway: 'service' };
  const ROADS = { ABC: {}, BD: SERVICE, DE: SERVICE, EFG: SERVICE, GH: SERVICE };
  const TAXIWAY = { TV: { highway: undefined, aeroway: 'taxiway' } };

  it('drops a service road that crosses a taxiway', () => {
    expect(findEdge(createAsciiMap(DRAWING, { ...ROADS, ...TAXIWAY }), 's')).toBeUndefined();
  });

  it('drops a service road that crosses an apron', () => {
    const map = createAsciiMap(DRAWING, { ...ROADS, TUVWT: { highway: undefined, aeroway: 'apron' } });
    expect(findEdge(map, 's')).toBeUndefined();
  });

  it('drops the service roads that continue an airside road', () => {
    expect(findEdge(createAsciiMap(DRAWING, { ...ROADS, ...TAXIWAY }), 'q')).toBeUndefined();
  });

  it('keeps the service road that joins the public road', () => {
    expect(findEdge(createAsciiMap(DRAWING, { ...ROADS, ...TAXIWAY }), 'p')).toBeDefined();
  });

  it('keeps the service road in front of a gate', () => {
    const map = createAsciiMap(DRAWING, { ...ROADS, ...TAXIWAY }, { nodes: { E: { barrier: 'gate' } } });
    expect(findEdge(map, 'q')).toBeDefined();
  });
});

describe('a divided road whose carriageways end without a junction', () => {
  const createMap = (highway: string) =>
    createAsciiMap(
      `
      E---------A---------x---------B
      F---------D-------------------C`,
      { AB: { highway, oneway: 'yes' }, CD: { highway, oneway: 'yes' }, BC: { highway: 'footway' }, DFEA: {} },
    );

  it('can be driven to', () => {
    expect(createMap('tertiary').planTrip('E', 'x').destinationGapM).toBe(0);
  });

  it('is closed to through traffic', () => {
    expect(getZone(createMap('tertiary'), 'x')).toBeGreaterThan(PUBLIC_ZONE);
  });

  it('gets no turnaround when it is a motorway', () => {
    expect(findEdge(createMap('motorway'), 'x')).toBeUndefined();
  });
});
