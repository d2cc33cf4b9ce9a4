import { getPublicHoliday, isRamadan } from '@darbak/core/calendar';
import { movePoint, type LatLng } from '@darbak/core/geo';
import { getLocalDay, getTimeMs, getWeekday, HOUR_MS, SECOND_MS } from '@darbak/core/time';
import { range, sortBy, uniq } from 'es-toolkit';
import { Random } from '@dev/random';
import { addStop, HOME, listWorkdays, simulateTrips, WORK, type PlannedTrip } from '@dev/simulators/commute';
import { replayTrace } from './replay-trace';
import { matchAlerts } from './smart-alert-matching';

const SUNDAY = getLocalDay(Date.parse('2027-10-03'));
/** Ramadan starts 15 days later, on a Monday. Eid is on the days 44 to 47. */
const SUNDAY_BEFORE_RAMADAN = getLocalDay(Date.parse('2027-01-24'));
const DEPARTURE_DEVIATION_S = 200;
/** The first week is not scored, because it is spent learning. */
const LEARNING_DAY_COUNT = 7;

function planTrip(localDay: number, hour: number, points: LatLng[]): PlannedTrip {
  const scatterS = Math.round(new Random(`${localDay}/${hour}`).getGaussian(DEPARTURE_DEVIATION_S));
  return { departAtMs: getTimeMs(localDay, Math.round(hour * 60)) + scatterS * SECOND_MS, points };
}

function planDay(localDay: number, leaveHour: number, returnHour: number, [from, to] = [HOME, WORK]) {
  return [planTrip(localDay, leaveHour, [from, to]), planTrip(localDay, returnHour, [to, from])];
}

function listWorkingDays(firstDay: number, dayCount: number) {
  return listWorkdays(firstDay, dayCount).filter((day) => !getPublicHoliday(day));
}

/** Returns the place labels, and the days after `firstDay` that had a missed departure or a false alert. */
async function replayTrips(firstDay: number, trips: PlannedTrip[], splitTrip = (trip: PlannedTrip) => [trip]) {
  const legs = sortBy(trips.flatMap(splitTrip), ['departAtMs']);
  const endMs = legs.at(-1)!.departAtMs + 3 * HOUR_MS;
  const result = await replayTrace(simulateTrips(legs, getTimeMs(firstDay, 0), endMs, HOUR_MS));
  const departureTimesMs = trips.map(({ departAtMs }) => departAtMs);
  const { missedTimesMs, falseAlertTimesMs } = matchAlerts(result, departureTimesMs);
  const toDayOffsets = (timesMs: number[]) =>
    uniq(timesMs.map((timeMs) => getLocalDay(timeMs) - firstDay)).filter((offset) => offset >= LEARNING_DAY_COUNT);
  return {
    missedDays: toDayOffsets(missedTimesMs),
    falseAlertDays: toDayOffsets(falseAlertTimesMs),
    labels: result.places.map(({ label }) => label),
  };
}

describe('Ramadan', () => {
  const days = listWorkingDays(SUNDAY_BEFORE_RAMADAN, 56);
  const planRamadanDay = (day: number) => (isRamadan(day) ? planDay(day, 9.5, 15) : planDay(day, 7, 16.5));

  it('costs a driver with other hours only the alerts of its first day', async () => {
    const result = await replayTrips(SUNDAY_BEFORE_RAMADAN, days.flatMap(planRamadanDay));
    expect(result).toMatchObject({ missedDays: [15], falseAlertDays: [] });
  });

  it('costs a driver with unchanged hours only the alerts of its first day', async () => {
    const trips = days.flatMap((day) => planDay(day, 7, 16.5));
    expect(await replayTrips(SUNDAY_BEFORE_RAMADAN, trips)).toMatchObject({ missedDays: [15], falseAlertDays: [] });
  });

  it('costs a driver who started during it only the alerts of the first workday after Eid', async () => {
    const firstDay = SUNDAY_BEFORE_RAMADAN + 28;
    const result = await replayTrips(firstDay, days.filter((day) => day >= firstDay).flatMap(planRamadanDay));
    expect(result).toMatchObject({ missedDays: [21], falseAlertDays: [] });
  });

  it('ends the alerts of a nightly trip at Eid', async () => {
    const firstDay = SUNDAY_BEFORE_RAMADAN + 28;
    const nightlyTrips = range(firstDay, firstDay + 16).flatMap((day) => planDay(day, 20, 22));
    const trips = [...nightlyTrips, ...planDay(firstDay + 25, 10, 12, [HOME, movePoint(HOME, 0, 5000)])];
    expect((await replayTrips(firstDay, trips)).falseAlertDays).toEqual([]);
  });
});

it('follows shifts that alternate weekly from the second day of each week', async () => {
  const isLateWeek = (day: number) => Math.floor((day - SUNDAY) / 7) % 2 === 1;
  const trips = listWorkingDays(SUNDAY, 35).flatMap((day) =>
    isLateWeek(day) ? planDay(day, 13.5, 22.5) : planDay(day, 5.5, 14.5),
  );
  expect((await replayTrips(SUNDAY, trips)).missedDays).toEqual([7, 8, 9, 14, 21, 28]);
});

it('resumes a school run on its second day after a holiday week with other hours', async () => {
  const isHoliday = (day: number) => day >= SUNDAY + 21 && day < SUNDAY + 28;
  const trips = listWorkingDays(SUNDAY, 35).flatMap((day) =>
    isHoliday(day) ? planDay(day, 7.6, 15) : planDay(day, 6.75, getWeekday(day) === 4 ? 11.5 : 13.5),
  );
  const { missedDays, falseAlertDays } = await replayTrips(SUNDAY, trips, (trip) =>
    isHoliday(getLocalDay(trip.departAtMs)) ? [trip] : addStop(trip, 8),
  );
  expect([...missedDays, ...falseAlertDays].filter((offset) => offset > 28)).toEqual([]);
});

it('alerts once for a morning with stops at two schools', async () => {
  const trips = listWorkingDays(SUNDAY, 21).flatMap((day) => planDay(day, 6.3, 15));
  const result = await replayTrips(SUNDAY, trips, (trip) => {
    if (trip.points[0] !== HOME) return [trip];
    const [toFirstSchool, onward] = addStop(trip, 6, 2500);
    return [toFirstSchool, ...addStop(onward, 13, 4000)];
  });
  expect(result).toMatchObject({ missedDays: [], falseAlertDays: [] });
});

it('gives a weekday that is half an hour later its own time', async () => {
  const trips = listWorkingDays(SUNDAY, 35).flatMap((day) => planDay(day, 7, getWeekday(day) === 4 ? 15.95 : 15.5));
  expect((await replayTrips(SUNDAY, trips)).missedDays.filter((offset) => offset > 21)).toEqual([]);
});

it('learns the working week for both directions when tracking starts on a Monday night', async () => {
  const trips = listWorkingDays(SUNDAY + 2, 12).flatMap((day) => planDay(day, 7, 16.5));
  const fixes = simulateTrips(trips, getTimeMs(SUNDAY + 1, 21 * 60), getTimeMs(SUNDAY + 5, 0), HOUR_MS);
  const { patterns } = await replayTrace(fixes.filter(({ timeMs }) => timeMs < getTimeMs(SUNDAY + 5, 0)));
  expect(patterns.map(({ weekdays }) => weekdays.length)).toEqual([5, 5]);
});

it('keeps a routine when the phone is left at home on one day a week', async () => {
  const days = listWorkingDays(SUNDAY, 35).filter((day) => ![9, 17, 22].includes(day - SUNDAY));
  const trips = days.flatMap((day) => planDay(day, 7, 16.5));
  expect((await replayTrips(SUNDAY, trips)).missedDays).toEqual([]);
});

describe('a change of address that the user does not enter', () => {
  const OTHER_ADDRESS = movePoint(WORK, 200, 9000);
  const replayChange = (newEnds: LatLng[], dayCount: number) => {
    const trips = listWorkingDays(SUNDAY, 21 + dayCount).flatMap((day) =>
      planDay(day, 7, 16.5, day < SUNDAY + 21 ? [HOME, WORK] : newEnds),
    );
    const removal = newEnds[0] === HOME ? [] : [planTrip(SUNDAY + 20, 12, [HOME, newEnds[0]])];
    return replayTrips(SUNDAY, [...trips, ...removal]);
  };

  it('never labels a new house as work', async () => {
    expect((await replayChange([OTHER_ADDRESS, WORK], 9)).labels[1]).toBe('work');
  });

  it('labels a new house as home within 12 days', async () => {
    expect((await replayChange([OTHER_ADDRESS, WORK], 12)).labels).toEqual(['other', 'work', 'home']);
  });

  it.each([
    ['house', [OTHER_ADDRESS, WORK]],
    ['job', [HOME, OTHER_ADDRESS]],
  ])('has the right alerts from the fourth day with a new %s', async (_, newEnds) => {
    const { missedDays, falseAlertDays } = await replayChange(newEnds, 14);
    expect([...missedDays, ...falseAlertDays].filter((offset) => offset > 23)).toEqual([]);
  });
});
