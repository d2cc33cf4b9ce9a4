import { parseStayMinutes } from './planned-stop';

it.each([
  ['15', 15],
  [' ١٥ ', 15],
  ['\u200f۱۵', 15],
  ['', 0],
  ['720', 720],
  ['721', null],
  ['-5', null],
  ['2.5', null],
  ['ربع ساعة', null],
])('reads the stay %j as %j', (text, expected) => {
  expect(parseStayMinutes(text)).toBe(expected);
});
