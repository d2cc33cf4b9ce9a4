import type { Travel } from '@darbak/core/api/traffic';
import { MINUTE_MS } from '@darbak/core/time';
import { getTrafficLevel } from '@darbak/core/traffic-level';
import { NIGHT_MS } from '@dev/times';
import { createSingleSegment } from '@test/support/segments';
import { TypicalSpeeds } from '../speed-model/typical-speeds';
import { estimateLiveSpeed } from './estimate-live-speed';
import type { Measurement } from './segment-history';

const TYPICAL_SPEEDS = new TypicalSpeeds(createSingleSegment(), 'riyadh', NIGHT_MS, new Map());

function createCar(travel: Partial<Travel>): Partial<Measurement> {
  return { travel: { distanceM: 450, durationS: 20, longestStopS: 0, isComplete: true, ...travel } };
}

const createStoppedCar = (stopS: number) => createCar({ durationS: 25 + stopS, longestStopS: stopS });
const createStandingCar = (stopS: number) =>
  createCar({ distanceM: 100, durationS: 5 + stopS, longestStopS: stopS, isComplete: false });
const FAST = createCar({});
const SLOW = createCar({ durationS: 160 });
const APPROACHING = createCar({ distanceM: 340, durationS: 15, isComplete: false });
const QUEUEING = createCar({ distanceM: 60, durationS: 50, isComplete: false });

/** `cars` are a minute apart, newest first. */
function estimateCars(cars: Partial<Measurement>[]) {
  const measurements = cars.map((car, index) => ({
    identityHash: '',
    addressHash: '',
    speedKmh: 0,
    isTraversal: false,
    timeMs: NIGHT_MS - index * MINUTE_MS,
    ...car,
  }));
  return estimateLiveSpeed(0, measurements, TYPICAL_SPEEDS);
}

it.each([
  ['two cars that waited 45 s at a signal', 'green', [45, 45].map(createStoppedCar)],
  ['two cars that waited through a long red phase', 'green', [130, 130].map(createStoppedCar)],
  ['two cars that are waiting at a signal', 'green', [80, 80].map(createStandingCar)],
  ['cars that met a signal in every phase', 'green', [0, 80, 0, 20, 60, 0, 40, 10].map(createStoppedCar)],
  ['two cars that parked for five minutes', 'green', [300, 300].map(createStoppedCar)],
  ['one slow phone among fast cars', 'green', [SLOW, FAST, FAST]],
  ['one slow phone after one fast car', 'green', [SLOW, FAST]],
  ['two fast cars after a jam', 'green', [FAST, FAST, SLOW, SLOW, SLOW]],
  ['two standing phones of version 1', 'green', [{ speedKmh: 1 }, { speedKmh: 2 }]],
  ['two slow phones of version 1', 'red', [{ speedKmh: 10 }, { speedKmh: 12 }]],
  ['two slow cars after free flow', 'red', [SLOW, SLOW, FAST, FAST, FAST]],
  ['two cars in stop-and-go traffic', 'red', Array(2).fill(createCar({ durationS: 60, longestStopS: 18 }))],
  ['two cars that have not reached the queue yet', 'red', [APPROACHING, APPROACHING, SLOW, SLOW]],
  ['one fast phone in a jam', 'red', [FAST, SLOW, SLOW]],
  ["two cars in a queue at the segment's start", 'red', [QUEUEING, QUEUEING, FAST]],
  ['two cars that have stood on the road for five minutes', 'red', [300, 300].map(createStandingCar)],
  ['a signal that holds every car for a whole red phase', 'red', Array(8).fill(80).map(createStoppedCar)],
])('after %s, the segment is %s', (_, level, cars) => {
  const { speedKmh } = estimateCars(cars)!;
  expect(getTrafficLevel({ currentSpeed: speedKmh, freeFlowSpeed: 81, closed: false })).toBe(level);
});

it('needs two cars', () => {
  expect(estimateCars([SLOW])).toBeNull();
});

it('does not count a car that drove a few metres of the segment', () => {
  expect(estimateCars([SLOW, createCar({ distanceM: 5, durationS: 6 })])).toBeNull();
});

it('keeps an ordinary wait in the travel time', () => {
  expect(estimateCars([45, 45].map(createStoppedCar))?.extraWaitS).toBe(40);
});

it("ignores one phone's uncorroborated wait", () => {
  expect(estimateCars([createStoppedCar(140), FAST, FAST])?.extraWaitS).toBe(0);
});
