import { movePoint } from '@darbak/core/geo';
import { createAsciiMap } from '@test/support/ascii-map';
import { createClosure } from '@test/support/routing';

const BLOCK = `
    A---------B----x----C---------D


              E---------F`;
const BLOCK_WAYS = { AB: {}, BC: {}, CD: {}, BEFC: {} };
const DETOUR_M = 420;

it.each([
  ['against a one-way street', { oneway: '-1' }],
  ['on a private road', { access: 'private' }],
  ['through a road for destination traffic only', { access: 'destination' }],
  ['on a footway', { highway: 'footway' }],
])('does not drive %s', (_, tags) => {
  expect(createAsciiMap(BLOCK, { ...BLOCK_WAYS, BC: tags }).planTrip('A', 'D').lengthM).toBe(DETOUR_M);
});

it('does not drive through a bollard', () => {
  const map = createAsciiMap(BLOCK, { ABxCD: {}, BEFC: {} }, { nodes: { x: { barrier: 'bollard' } } });
  expect(map.planTrip('A', 'D').lengthM).toBe(DETOUR_M);
});

it.each<[string, string, string, string]>([
  ['no_straight_on', 'AB', 'B', 'BC'],
  ['only_right_turn', 'AB', 'B', 'BEFC'],
  ['no_straight_on', 'AB', 'BC', 'CD'],
])('obeys %s from %s via %s to %s', (...restriction) => {
  expect(createAsciiMap(BLOCK, BLOCK_WAYS, { restrictions: [restriction] }).planTrip('A', 'D').lengthM).toBe(DETOUR_M);
});

it('applies a via-way restriction only to traffic from its "from" way', () => {
  const map = createAsciiMap(BLOCK, BLOCK_WAYS, { restrictions: [['no_straight_on', 'AB', 'BC', 'CD']] });
  expect(map.planTrip('x', 'D').lengthM).toBe(150);
});

it('adds the wait at a signal to the duration', () => {
  const getDurationS = (tags = {}) =>
    createAsciiMap(BLOCK, { AxD: {} }, { nodes: { x: tags } }).planTrip('A', 'D').durationS;
  expect(getDurationS({ highway: 'traffic_signals' }) - getDurationS()).toBe(20);
});

it('prefers a longer road that is faster', () => {
  const ways = { ...BLOCK_WAYS, BC: { maxspeed: '10' }, BEFC: { highway: 'primary' } };
  expect(createAsciiMap(BLOCK, ways).planTrip('B', 'C').lengthM).toBe(220);
});

it('selects the carriageway by headingDeg', () => {
  const map = createAsciiMap(
    `
      D---------C
           x
      A---------B`,
    { ABC: { oneway: 'yes' }, CDA: { oneway: 'yes' } },
  );
  const lengthsM = [90, 270].map((headingDeg) => map.planTrip('x', 'B', { headingDeg }).lengthM);
  expect(lengthsM).toEqual([50, 190]);
});

it('gives the distance from the end of the road to the destination', () => {
  const map = createAsciiMap(BLOCK, BLOCK_WAYS);
  expect(map.planTrip('A', 'D', { destination: movePoint(map.points.D, 90, 3600) }).destinationGapM).toBe(3600);
});

describe('with a closure at x', () => {
  const map = createAsciiMap(BLOCK, BLOCK_WAYS);
  const closeRoad = (isConfirmed: boolean) => ({
    observations: createClosure(map.graph, map.points.x, { isConfirmed }),
  });

  it.each([true, false])('goes around it when isConfirmed is %s', (isConfirmed) => {
    expect(map.planTrip('A', 'D', closeRoad(isConfirmed)).lengthM).toBe(DETOUR_M);
  });

  it('finds a way out from an origin on the closed road', () => {
    expect(map.planTrip('x', 'D', closeRoad(true))).toMatchObject({ lengthM: 150, status: 'grey' });
  });

  it.each([
    ['x', 1],
    ['A', 0],
  ])('gives the route from %s a closureCount of %d', (origin, expected) => {
    expect(map.planTrip(origin, 'D', closeRoad(false)).closureCount).toBe(expected);
  });

  it('keeps the penalty out of the duration', () => {
    expect(map.planTrip('x', 'D', closeRoad(false)).durationS).toBe(map.planTrip('x', 'D').durationS);
  });
});

it('drives on a private road to a destination on it', () => {
  const map = createAsciiMap(BLOCK, { ...BLOCK_WAYS, BC: { access: 'private' } });
  expect(map.planTrip('A', 'x')).toMatchObject({ lengthM: 150, destinationGapM: 0 });
});

describe('with a banned left turn at C', () => {
  const drawing = `
              F-----------------------------------------------------------G

              E
      A-----B-C-----------------------------------------------------------D
              S`;
  const createMap = (serviceWay: string) =>
    createAsciiMap(
      drawing,
      { ABC: {}, CDGF: { oneway: 'yes' }, CEF: {}, [serviceWay]: { highway: 'service' } },
      { restrictions: [['no_left_turn', 'ABC', 'C', 'CEF']] },
    );

  it.each([
    ['cut the corner by', 'BE'],
    ['turn around in', 'CS'],
  ])('does not %s a service road', (_, serviceWay) => {
    expect(createMap(serviceWay).planTrip('A', 'F').lengthM).toBe(1340);
  });

  it('still reaches a destination on the service road', () => {
    expect(createMap('CS').planTrip('A', 'S').lengthM).toBe(100);
  });
});

describe('with ramps around a slow part of a motorway', () => {
  function getLengthM(maxspeed: string) {
    const motorway = { highway: 'motorway', oneway: 'yes' };
    const map = createAsciiMap(
      `
      A---------B-----------------------------------------------------------C---------D
                    E---------------------------------------------------F`,
      { AB: motorway, BC: { ...motorway, maxspeed }, CD: motorway, BEFC: { highway: 'motorway_link', oneway: 'yes' } },
    );
    return map.planTrip('A', 'D').lengthM;
  }

  it('stays on the motorway when the ramps save half a minute', () => {
    expect(getLengthM('30')).toBe(800);
  });

  it('takes the ramps when they save three minutes', () => {
    expect(getLengthM('10')).toBe(809);
  });
});
