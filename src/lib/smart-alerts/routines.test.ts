import { getLocalDay, getTimeMs, WORKDAYS } from '@darbak/core/time';
import { NIGHT_MS } from '@dev/times';
import type { Departure } from './departures';
import { findSeasonRoutines } from './ramadan';
import { findRoutines } from './routines';

const SUNDAY = getLocalDay(NIGHT_MS);

function createDeparture(localDay: number, minuteOfDay: number) {
  return { departAtMs: getTimeMs(localDay, minuteOfDay) } as Departure;
}

/** `calendar` has one character a day from `sunday`: the hour of departure, `.` for no trip, or `?` when unobserved. */
function findWeekdaysByHour(calendar: string, sunday = SUNDAY) {
  const days = [...calendar.replaceAll(' ', '')];
  const departures = days.flatMap((day, index) =>
    Number(day) ? createDeparture(sunday + index, Number(day) * 60) : [],
  );
  const routines = findSeasonRoutines(
    departures,
    (timeMs) => days[getLocalDay(timeMs) - sunday] === '.',
    getTimeMs(sunday + days.length, 0) - 1,
  );
  return Object.fromEntries(routines.map(({ minuteOfDay, weekdays }) => [minuteOfDay / 60, weekdays]));
}

it.each([
  ['needs three departures', '77', {}],
  ['extends three workdays to the unobserved ones', '777', { 7: WORKDAYS }],
  ['ignores days on which tracking was off', '?7?77..', { 7: WORKDAYS }],
  ['leaves out workdays that were observed between the departures', '.7.77..', { 7: [1, 3, 4] }],
  ['leaves out workdays that were observed before the departures', '..777..', { 7: [2, 3, 4] }],
  ['leaves out workdays that were observed after the departures', '777....', { 7: [0, 1, 2] }],
  ['keeps a workday that was missed once', '77.77..', { 7: WORKDAYS }],
  ['drops a workday that was missed twice', '77.77.. 77.77..', { 7: [0, 1, 3, 4] }],
  ['ignores one weekend departure', '77777.7', { 7: WORKDAYS }],
  ['finds a weekly trip', '.....9. .....9. .....9.', { 9: [5] }],
  ['survives three weeks of leave', '77777.. ....... ....... ....... 7', { 7: WORKDAYS }],
  ['survives leave that starts in midweek', '77777.. 77777.. 77..... ....... ...7', { 7: WORKDAYS }],
  ['survives two days at another time', '77777.. 99', { 7: WORKDAYS }],
  ['moves after three days at another time', '77777.. 77999', { 9: WORKDAYS }],
  ['moves back after one day at the old time', '77777.. 99999.. 7', { 7: WORKDAYS }],
  ['moves back with the weekdays that it had', '77778.. 77778.. 77778.. 9999... 7', { 7: [0, 1, 2, 3], 8: [4] }],
  ['undoes a move back that lasted one day', '77777.. 99999.. 79', { 9: WORKDAYS }],
  ['ignores one day at a time that ended a month ago', '77777.. 99999.. 99999.. 99999.. 99999.. 7', { 9: WORKDAYS }],
  ['separates two timetables', '79797.. 79797..', { 7: [0, 2, 4], 9: [1, 3] }],
  ['ignores departures that coincide among irregular ones', '73527.. 41673..', {}],
  ['ignores departures on a different weekday each week', '7...... ..7.... ....7..', {}],
])('%s', (_, calendar, expected) => {
  expect(findWeekdaysByHour(calendar)).toEqual(expected);
});

it('does not move back after one day to a time that was irregular', () => {
  expect(findWeekdaysByHour('77797.. 97979.. 99999.. 7')[7]).toBeUndefined();
});

it('does not count the days of Eid as missed', () => {
  expect(findWeekdaysByHour('...77.. 7', getLocalDay(Date.parse('2027-05-16')))).toEqual({ 7: WORKDAYS });
});

it.each([
  [[400, 425, 440], [425]],
  [[400, 425, 441], []],
  [[1435, 1445, 1438], [1438]],
])('gives departures at the minutes %j the routines %j', (minutes, expected) => {
  const departures = minutes.map((minute, index) => createDeparture(SUNDAY + index, minute));
  expect(findRoutines(departures, () => false, getTimeMs(SUNDAY + 7, 0)).map(({ minuteOfDay }) => minuteOfDay)).toEqual(
    expected,
  );
});

describe('around Ramadan, which starts on the second Monday', () => {
  const sunday = getLocalDay(Date.parse('2027-01-31T12:00+03:00'));
  const RAMADAN = '9999.. 99999.. 99999.. 99999.. 99';

  it.each([
    ['moves after its first day at another time', '77777.. 79', { 9: WORKDAYS }],
    ['needs three days once the old time was kept in it', '77777.. 7799', { 7: WORKDAYS }],
    ['keeps the Ramadan time until its last day', `77777.. 7${RAMADAN}`, { 9: WORKDAYS }],
    ['returns to the earlier time at Eid', `77777.. 7${RAMADAN}.....`, { 7: WORKDAYS }],
    ['has the earlier time after the first workday', `77777.. 7${RAMADAN}..... 7`, { 7: WORKDAYS }],
    ['keeps a time that continues after Eid', `77777.. 7${RAMADAN}..... 9`, { 9: WORKDAYS }],
    ['keeps the Ramadan time without an earlier one', `??????? ?${RAMADAN}.....`, { 9: WORKDAYS }],
  ])('%s', (_, calendar, expected) => {
    expect(findWeekdaysByHour(calendar, sunday)).toEqual(expected);
  });
});
