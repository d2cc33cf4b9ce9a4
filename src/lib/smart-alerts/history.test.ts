import { movePoint } from '@darbak/core/geo';
import { DAY_MS, getLocalDay, HOUR_MS, MINUTE_MS, WORKDAYS } from '@darbak/core/time';
import { sortBy } from 'es-toolkit';
import {
  addStop,
  HOME,
  listWorkdays,
  planRoundTrips,
  simulateTrips,
  WORK,
  type PlannedTrip,
} from '@dev/simulators/commute';
import { NIGHT_MS } from '@dev/times';
import { learnFromFixes } from '@scripts/replay/replay-trace';
import { updateById } from '../update-by-id';
import { listSmartAlertTrips } from './patterns';
import { getLearningProgress } from './places';
import type { SmartAlertHistory } from './smart-alert-types';

const SUNDAY = getLocalDay(NIGHT_MS);

function planDays(dayOffsets: number[], leaveHour = 7, returnHour = 16, destination = WORK) {
  const days = dayOffsets.map((offset) => SUNDAY + offset);
  return planRoundTrips(days, [HOME, destination], leaveHour * 60, returnHour * 60);
}

function listWeekOffsets(firstWeek: number, weekCount = 1) {
  return listWorkdays(SUNDAY + 7 * firstWeek, 7 * weekCount).map((day) => day - SUNDAY);
}

function learnTrips(plannedTrips: PlannedTrip[], history?: SmartAlertHistory) {
  const trips = sortBy(plannedTrips, ['departAtMs']);
  const [startMs, endMs] = [trips[0].departAtMs - 8 * HOUR_MS, trips.at(-1)!.departAtMs + 3 * HOUR_MS];
  return learnFromFixes(simulateTrips(trips, startMs, endMs), history);
}

function listOutboundPatterns(history: SmartAlertHistory) {
  return listSmartAlertTrips(history).flatMap(({ from, pattern }) => (from.label === 'home' ? pattern : []));
}

describe('places', () => {
  it('shows progress after two visits', () => {
    expect(getLearningProgress(learnTrips(planDays([0, 1])).visits)).toBe(2);
  });

  it.each([
    ['office hours', planDays([0, 1, 2]), 'work'],
    ['night shifts', planDays(listWeekOffsets(0), 22, 31), 'work'],
    ['two timetables', [...planDays([0, 2, 7, 9], 7, 12), ...planDays([1, 3, 8, 10], 10, 15)], 'university'],
    ['short evening visits', planDays([0, 2, 4], 19, 21), 'other'],
  ])('labels the destination of %s', (_, trips, label) => {
    expect(learnTrips(trips).places).toMatchObject([{ label: 'home' }, { label }]);
  });
});

describe('labels', () => {
  it.each([
    ['evenings', 19, 23],
    ['nights', 19, 29],
  ])('gives %s with family no second work label', (_, leaveHour, returnHour) => {
    const familyVisits = planDays([0, 2, 4], leaveHour, returnHour, movePoint(HOME, 90, 6000));
    const { places } = learnTrips([...planDays(listWeekOffsets(0)), ...familyVisits]);
    expect(places.map(({ label }) => label)).toEqual(['home', 'work', 'other']);
  });
});

describe('stops', () => {
  function planSchoolRuns(stayMinutes: number[], week = 0) {
    return planDays(listWeekOffsets(week)).flatMap((trip, index) =>
      index % 2 ? trip : addStop(trip, stayMinutes[index / 2]),
    );
  }

  it.each([
    ['around the length of a visit', [7, 14, 12, 8, 13], 12],
    ['always a visit', [14, 14, 14, 14, 14], 14],
    ['never a visit', [8, 8, 8, 8, 8], 8],
  ])('keeps one trip to work through a stop that is %s', (_, stayMinutes, medianMinutes) => {
    const trips = listSmartAlertTrips(learnTrips(planSchoolRuns(stayMinutes)));
    expect(trips).toMatchObject([
      { from: { label: 'home' }, to: { label: 'work' }, stops: [{ stayS: expect.closeTo(medianMinutes * 60, -2.2) }] },
      { from: { label: 'work' }, to: { label: 'home' }, stops: [] },
    ]);
  });

  it('keeps the commute after the school is deleted', () => {
    const history = learnTrips(planSchoolRuns([14, 14, 14, 14, 14]));
    const school = history.places.find(({ label }) => label === 'other')!;
    const places = updateById(history.places, school.id, { isDeleted: true });
    const nextHistory = learnTrips(planSchoolRuns([14, 14, 14, 14, 14], 1), { ...history, places });
    expect(listOutboundPatterns(nextHistory)).toMatchObject([{ minuteOfDay: 420, samples: 10 }]);
  });

  it('learns a school run that returns home as one trip to the school', () => {
    const trips = listSmartAlertTrips(learnTrips(planDays([0, 1, 2, 3], 7, 7.35, movePoint(HOME, 0, 4000))));
    expect(trips).toMatchObject([{ from: { label: 'home' }, to: { label: 'other' } }]);
  });
});

describe('patterns', () => {
  it.each([
    ['do not form after two days', planDays([0, 1]), []],
    ['pool the workdays after three days', planDays([0, 1, 2]), [[WORKDAYS, 420]]],
    [
      'keep two timetables on different weekdays apart',
      [...planDays([0, 2, 7, 9], 7), ...planDays([1, 3, 8, 10], 10)],
      [[[0, 2], 420], [[1, 3], 600]], // prettier-ignore
    ],
    ['work across midnight', [...planDays([0, 2, 4], 23.9, 32), ...planDays([1, 3], 24.1, 32)], [[WORKDAYS, 1434]]],
    ['survive one late day', [...planDays([0, 1, 2, 4]), ...planDays([3], 10)], [[WORKDAYS, 420]]],
    ['leave out the observed workdays of a first week', planDays([1, 3, 4]), [[[1, 3, 4], 420]]],
    ['survive one day off', planDays([0, 1, 2, 4]), [[WORKDAYS, 420]]],
    [
      'stay after two departures at a new time',
      [...planDays(listWeekOffsets(0, 2)), ...planDays([14, 15], 9.5)],
      [[WORKDAYS, 420]],
    ],
    [
      'move after three departures at a new time',
      [...planDays(listWeekOffsets(0, 2)), ...planDays([14, 15, 16], 9.5)],
      [[WORKDAYS, 570]],
    ],
  ])('%s', (_, trips, expected) => {
    expect(listOutboundPatterns(learnTrips(trips)).map(({ weekdays, minuteOfDay }) => [weekdays, minuteOfDay])).toEqual(
      expected,
    );
  });

  it.each([
    ['under 2 km', 900, 12],
    ['walked', 2500, 1.3],
  ])('are muted for a trip that is %s', (_, distanceM, speedMps) => {
    const trips = planDays([0, 1, 2], 12, 14, movePoint(HOME, 0, distanceM)).map((trip) => ({ ...trip, speedMps }));
    expect(listOutboundPatterns(learnTrips(trips))).toMatchObject([{ isMuted: true }]);
  });
});

describe('further learning', () => {
  const history = learnTrips(planDays(listWeekOffsets(0)));
  const [pattern] = listOutboundPatterns(history);
  const learnNextWeek = (changes: Partial<SmartAlertHistory>) =>
    learnTrips(planDays(listWeekOffsets(1)), { ...history, ...changes });

  it("keeps a place's name and confirmed label", () => {
    const edits = { name: 'العيادة', label: 'other' as const, confirmed: true };
    expect(learnNextWeek({ places: updateById(history.places, pattern.toPlaceId, edits) }).places[1]).toMatchObject(
      edits,
    );
  });

  it('suggests no label that the user has confirmed for another place', () => {
    const places = updateById(history.places, pattern.fromPlaceId, { label: 'work', confirmed: true });
    expect(learnNextWeek({ places }).places).toMatchObject([{ label: 'work' }, { label: 'other' }]);
  });

  it("keeps a pattern's edited time and days", () => {
    const edits = { minuteOfDay: 500, weekdays: [1], origin: 'edited' as const };
    const patterns = updateById(history.patterns, pattern.id, edits);
    expect(listOutboundPatterns(learnNextWeek({ patterns }))).toMatchObject([edits]);
  });

  it("keeps a pattern's name when its routine moves to another time", () => {
    const patterns = updateById(history.patterns, pattern.id, { name: 'الدوام' });
    const nextHistory = learnTrips(planDays(listWeekOffsets(1), 9.5), { ...history, patterns });
    expect(listOutboundPatterns(nextHistory)).toMatchObject([{ name: 'الدوام', minuteOfDay: 570 }]);
  });

  it('does not restore a deleted pattern', () => {
    const patterns = updateById(history.patterns, pattern.id, { isDeleted: true });
    expect(listOutboundPatterns(learnNextWeek({ patterns }))).toEqual([]);
  });

  it('does not restore a deleted place', () => {
    const { places } = learnNextWeek({ places: updateById(history.places, pattern.toPlaceId, { isDeleted: true }) });
    expect(places.filter(({ isDeleted }) => !isDeleted)).toMatchObject([{ label: 'home' }]);
  });

  it('discards visits after 90 days', () => {
    const { visits } = learnTrips(planDays(listWeekOffsets(15, 2)), history);
    expect(visits[0].arrivedAtMs).toBeGreaterThan(NIGHT_MS + 10 * DAY_MS);
  });
});

describe('a school run from home whose drop-off is shorter than a visit', () => {
  const school = movePoint(HOME, 90, 3600);
  const planRuns = (leaveHour: number, stayMinutes: number) =>
    planDays(listWeekOffsets(0), leaveHour, leaveHour, school).map((trip, index) =>
      index % 2 ? { ...trip, departAtMs: trip.departAtMs + (5 + stayMinutes) * MINUTE_MS } : trip,
    );

  it('is a trip once the pick-ups have made the school a place', () => {
    const patterns = listOutboundPatterns(learnTrips([...planRuns(7, 7), ...planRuns(13, 16)]));
    expect(patterns.map(({ minuteOfDay }) => Math.round(minuteOfDay / 60))).toEqual([7, 13]);
  });

  it('is timed until the arrival at the school', () => {
    const [{ recentTrips }] = listOutboundPatterns(learnTrips([...planRuns(7, 7), ...planRuns(13, 16)]));
    expect(recentTrips[0].durationS / 60).toBeCloseTo(5, 0);
  });
});

it("keeps today's second shift after the trip to the first", () => {
  const trips = [...planDays([0, 1, 2, 3], 7, 12), ...planDays([0, 1, 2], 16, 20)];
  expect(listOutboundPatterns(learnTrips(trips))[1].weekdays).toEqual(WORKDAYS);
});
