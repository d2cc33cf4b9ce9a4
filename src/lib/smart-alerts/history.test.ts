import { movePoint } from '@darbak/core/geo';
import { DAY_MS, getLocalDay, HOUR_MS, WORKDAYS } from '@darbak/core/time';
import { sortBy } from 'es-toolkit';
import { HOME, listWorkdays, planRoundTrips, simulateTrips, WORK, type PlannedTrip } from '@dev/simulators/commute';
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

  it("keeps a pattern's edited time and days", () => {
    const edits = { minuteOfDay: 500, weekdays: [1], origin: 'edited' as const };
    const patterns = updateById(history.patterns, pattern.id, edits);
    expect(listOutboundPatterns(learnNextWeek({ patterns }))).toMatchObject([edits]);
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
