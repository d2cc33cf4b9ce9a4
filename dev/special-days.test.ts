import { getNextOccurrenceMs, SPECIAL_DAYS } from './special-days';
import { RUSH_HOUR_MS } from './times';

it.each([
  ['Ramadan afternoon', '2027-02-08T16:30'],
  ['Eid morning', '2027-03-09T06:30'],
  ['Friday noon', '2027-01-15T11:45'],
  ['National Day', '2027-09-23T21:00'],
  ['Hajj', '2027-05-14T10:00'],
] as const)('finds the next %s', (name, expectedTime) => {
  expect(getNextOccurrenceMs(SPECIAL_DAYS[name], RUSH_HOUR_MS)).toBe(Date.parse(`${expectedTime}+03:00`));
});

it('skips an occurrence earlier on the same day', () => {
  const nowMs = Date.parse('2027-01-15T13:00+03:00');
  expect(getNextOccurrenceMs(SPECIAL_DAYS['Friday noon'], nowMs)).toBe(Date.parse('2027-01-22T11:45+03:00'));
});
