import type { Route } from '@darbak/core/api/route';
import { getDistanceM, type LatLng } from '@darbak/core/geo';
import { decodePolyline } from '@darbak/core/polyline';
import { createAsciiMap } from '@test/support/ascii-map';

const ONE_WAY = { oneway: 'yes' };
const MOTORWAY = { highway: 'motorway', ...ONE_WAY };
const TUNNEL = { highway: 'primary', tunnel: 'yes', ...ONE_WAY };

function getStartGapM({ polyline }: Route, origin: LatLng) {
  return Math.round(getDistanceM(decodePolyline(polyline)[0], origin) / 10) * 10;
}

describe('with x 20 m from one road and 60 m from a street', () => {
  const createMap = (tags: Record<string, string>) =>
    createAsciiMap(
      `
      A-------------------B
                x


      D-------------------C`,
      { AB: tags, BCDA: {} },
    );

  it.each([
    ['a motorway', MOTORWAY],
    ['a tunnel', TUNNEL],
    ['a ramp', { highway: 'trunk_link', ...ONE_WAY }],
    ['a bridge', { highway: 'primary', bridge: 'yes' }],
  ])('does not end on %s', (_, tags) => {
    expect(createMap(tags).planTrip('D', 'x').destinationGapM).toBe(60);
  });

  it('ends on a primary road', () => {
    expect(createMap({ highway: 'primary' }).planTrip('D', 'x').destinationGapM).toBe(20);
  });

  it('does not put a stop on a motorway', () => {
    const map = createMap(MOTORWAY);
    expect(map.planTrip('D', 'C', { stops: [map.points.x] }).legs[0].stopGapM).toBe(60);
  });

  it.each([
    ['a moving car on a motorway', 20, MOTORWAY, { headingDeg: 90, speedMps: 25 }],
    ['a moving car without a heading on a motorway', 20, MOTORWAY, { speedMps: 25 }],
    ['a car in a queue on a motorway', 20, MOTORWAY, { headingDeg: 90, speedMps: 0 }],
    ['a moving car in a tunnel', 20, TUNNEL, { headingDeg: 90 }],
    ['a parked car beside a motorway', 60, MOTORWAY, {}],
    ['a parked car above a tunnel', 60, TUNNEL, {}],
    ['a parked car with a heading above a tunnel', 60, TUNNEL, { headingDeg: 90, speedMps: 0 }],
  ])('starts %s %d m away', (_, expectedM, tags, car) => {
    const map = createMap(tags);
    expect(getStartGapM(map.planTrip('x', 'C', car), map.points.x)).toBe(expectedM);
  });
});

it.each([
  ['a motorway', 0, MOTORWAY],
  ['a ramp', 0, { highway: 'trunk_link', ...ONE_WAY }],
  ['a tunnel', 60, TUNNEL],
  ['a bridge', 60, { ...MOTORWAY, bridge: 'yes' }],
])('starts a car without a heading on the line of %s %d m away', (_, expectedM, tags) => {
  const map = createAsciiMap(
    `
      A---------x---------B


      D-------------------C`,
    { AB: tags, BCDA: {} },
  );
  expect(getStartGapM(map.planTrip('x', 'C'), map.points.x)).toBe(expectedM);
});

it.each([
  ['a motorway', 80, MOTORWAY],
  ['a motorway bridge', 40, { ...MOTORWAY, bridge: 'yes' }],
])('with %s before the nearest street, ends %d m away', (_, expectedM, tags) => {
  const map = createAsciiMap(
    `
      E-------------------------------------F
      A-------------------------------------B
                         x



      D-------------------------------------C`,
    { AB: tags, BCDA: {}, AEFB: {} },
  );
  expect(map.planTrip('D', 'x').destinationGapM).toBe(expectedM);
});

it('ends on the near side of a motorway when the only street lies far beyond it', () => {
  const map = createAsciiMap(
    `
      E-------------------------------------F






      A-------------------------------------B

                         x`,
    { AB: MOTORWAY, AEFB: {} },
  );
  expect(map.planTrip('E', 'x').destinationGapM).toBe(40);
});

it("does not end at a tunnel's portal", () => {
  const map = createAsciiMap(
    `
      A-------B---C-------D
                x


      F-------------------E`,
    { AB: {}, BC: TUNNEL, CDE: {}, EFA: {} },
  );
  expect(map.planTrip('F', 'x').destinationGapM).toBe(60);
});

describe('with a turn 20 m ahead', () => {
  const map = createAsciiMap(
    `
      A---x-B-----y-----------------------C

            D-----------------------------E`,
    { AB: { highway: 'primary', ...ONE_WAY }, BC: { highway: 'primary', ...ONE_WAY }, BD: {}, CED: {}, DA: {} },
  );
  const getLengthM = (to: string, speedMps: number) => map.planTrip('x', to, { headingDeg: 90, speedMps }).lengthM;

  it('takes it at 15 km/h', () => {
    expect(getLengthM('D', 4)).toBe(60);
  });

  it('drives on to the next junction at 80 km/h', () => {
    expect(getLengthM('D', 22)).toBe(660);
  });

  it('still stops at a destination straight ahead', () => {
    expect(getLengthM('y', 22)).toBe(80);
  });
});

it('keeps a fast car on its road where a turn lane is the straighter branch', () => {
  const map = createAsciiMap(
    `
                    E


      A---x-B-------D
                      C---------------------F`,
    { ABCF: { highway: 'primary', ...ONE_WAY, name: 'طريق خريص' }, BDE: { highway: 'primary', ...ONE_WAY } },
  );
  expect(map.planTrip('x', 'F', { headingDeg: 90, speedMps: 22 }).instructions).toHaveLength(2);
});

describe('with a service road beside the main road', () => {
  const map = createAsciiMap(
    `
      A---------x-------------------B---C
      D-----------------------------E`,
    { ABC: { highway: 'trunk', ...ONE_WAY }, DEC: { highway: 'secondary', ...ONE_WAY }, 'C#': {} },
  );

  it.each([
    [undefined, 0],
    ['main', 0],
    ['service', 20],
  ] as const)('starts a car with originRoad %s %d m from the main road', (originRoad, expectedM) => {
    expect(getStartGapM(map.planTrip('x', 'C', { headingDeg: 90, originRoad }), map.points.x)).toBe(expectedM);
  });

  it.each([
    ['main', 'service'],
    ['service', 'main'],
  ] as const)('gives a span of the %s road the parallelRoad %s', (originRoad, expected) => {
    expect(map.planTrip('x', 'C', { headingDeg: 90, originRoad }).spans[0].parallelRoad).toBe(expected);
  });
});
