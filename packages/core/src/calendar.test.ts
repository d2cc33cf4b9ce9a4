import { getPublicHoliday, isHajjDay, isMeccaPermitDay, isRamadan, isSummerSchoolHoliday } from './calendar';
import { getLocalDay } from './time';

function parseDay(date: string) {
  return getLocalDay(Date.parse(`${date}T00:00+03:00`));
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ['2027-02-22', 'foundingDay'],
  ['2027-03-08', null],
  ['2027-03-09', 'eidAlFitr'],
  ['2027-03-12', 'eidAlFitr'],
  ['2027-03-13', null],
  ['2027-05-14', null],
  ['2027-05-15', 'eidAlAdha'],
  ['2027-05-18', 'eidAlAdha'],
  ['2027-09-23', 'nationalDay'],
  ['2024-04-10', 'eidAlFitr'],
])('getPublicHoliday on %s is %s', (date, expected) => {
  expect(getPublicHoliday(parseDay(date))).toBe(expected);
});

it.each([
  ['Ramadan', '2027-02-08', '2027-03-08', isRamadan],
  ['Hajj', '2027-05-14', '2027-05-19', isHajjDay],
  ["Mecca's permit period", '2027-05-11', '2027-05-19', isMeccaPermitDay],
  ['the summer school holiday', '2027-06-24', '2027-08-21', isSummerSchoolHoliday],
])('%s runs from %s to %s', (_, first, last, isInPeriod) => {
  const days = [parseDay(first) - 1, parseDay(first), parseDay(last), parseDay(last) + 1];
  expect(days.map(isInPeriod)).toEqual([false, true, true, false]);
});

it('works without Intl, whose calendars Hermes lacks', () => {
  jest.replaceProperty(globalThis, 'Intl', undefined as never);
  jest.isolateModules(() => {
    expect(jest.requireActual('./calendar').isRamadan(parseDay('2027-02-08'))).toBe(true);
  });
});
