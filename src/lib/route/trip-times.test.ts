import { floorToMinute, SECOND_MS } from '@darbak/core/time';
import { predictDuration } from '../smart-alerts/correction';
import { getTripTimes } from './trip-times';

const toMs = (time: string) => Date.parse(`2027-01-10T${time}:00+03:00`);
const SCHOOL_RUN = {
  durationS: 1200,
  legs: [
    { lengthM: 3000, durationS: 300, stayS: 600 },
    { lengthM: 12_000, durationS: 900 },
  ],
};
const ARRIVE_BY_EIGHT = { timeKind: 'arrive', timeMs: toMs('08:00') } as const;

it("counts a stop's stay in later arrivals only", () => {
  const { arrivalTimesMs } = getTripTimes(SCHOOL_RUN, undefined, toMs('07:00'), null);
  expect(arrivalTimesMs).toEqual([toMs('07:05'), toMs('07:30')]);
});

it("adjusts the driving time of a departure now by the driver's own trips, and not the stay", () => {
  const correction = { meanRatio: 1.5, ratioDeviation: 0.15 };
  expect(getTripTimes(SCHOOL_RUN, undefined, toMs('07:00'), correction).arriveAtMs).toBe(toMs('07:40'));
});

it('departs now once the chosen departure has passed', () => {
  const timing = { timeKind: 'depart', timeMs: toMs('06:30') } as const;
  expect(getTripTimes(SCHOOL_RUN, timing, toMs('07:00'), null).departAtMs).toBe(toMs('07:00'));
});

describe('with an arrival time', () => {
  it('subtracts the drive, the stay and the default margin', () => {
    const { expectedS, maxS } = predictDuration(SCHOOL_RUN.durationS, { stops: [], correction: null });
    const expected = floorToMinute(toMs('07:30') - (maxS - expectedS) * SECOND_MS);
    expect(getTripTimes(SCHOOL_RUN, ARRIVE_BY_EIGHT, toMs('06:00'), null).departAtMs).toBe(expected);
  });

  it('leaves earlier for a driver who is slower than the model', () => {
    const correction = { meanRatio: 1.5, ratioDeviation: 0.15 };
    expect(getTripTimes(SCHOOL_RUN, ARRIVE_BY_EIGHT, toMs('06:00'), correction)).toMatchObject({
      departAtMs: toMs('07:14'),
      arriveAtMs: toMs('07:54'),
    });
  });

  it.each([
    ['07:15', 'onTime'],
    ['07:28', 'tight'],
    ['07:30', 'tight'],
    ['07:31', 'late'],
    ['09:00', 'late'],
  ])('at %s has the status %s', (time, expected) => {
    expect(getTripTimes(SCHOOL_RUN, ARRIVE_BY_EIGHT, toMs(time), null).outlook?.status).toBe(expected);
  });
});
