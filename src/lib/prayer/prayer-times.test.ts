import { execFileSync } from 'node:child_process';
import { CITY_IDS } from '@darbak/core/cities';
import { getLocalDay, MINUTE_MS } from '@darbak/core/time';
import { range } from 'es-toolkit';
import { parseLocalTime } from '@test/support/prayer';
import { findIftarArrivalMs, getNextAdhan, getPrayerTimesMs, listAdhans } from './prayer-times';

const parseDay = (date: string) => getLocalDay(parseLocalTime(`${date} 12:00`));

it('gives the times that the Umm al-Qura calendar published for Mecca on 3 April 2016', () => {
  const expectedTimesMs = ['04:55', '12:24', '15:50', '18:37', '20:07'].map((time) =>
    parseLocalTime(`2016-04-03 ${time}`),
  );
  expect(Object.values(getPrayerTimesMs('mecca', parseDay('2016-04-03')))).toEqual(expectedTimesMs);
});

it.each([
  ['2027-02-07', 90],
  ['2027-02-08', 120],
  ['2027-03-08', 120],
  ['2027-03-09', 90],
])('puts Isha on %s %i minutes after Maghrib', (date, expectedMinutes) => {
  const { maghrib, isha } = getPrayerTimesMs('riyadh', parseDay(date));
  expect(isha - maghrib).toBe(expectedMinutes * MINUTE_MS);
});

it.each(CITY_IDS)('keeps every adhan of a year on its own day in %s', (city) => {
  for (const localDay of range(parseDay('2027-01-01'), parseDay('2028-01-01'))) {
    expect(listAdhans(city, localDay).map(({ timeMs }) => getLocalDay(timeMs))).toEqual(Array(5).fill(localDay));
  }
});

// Jest cannot change the time zone of its own process.
it.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])('gives the same times on a device in %s', (timeZone) => {
  const localDay = parseDay('2027-03-14');
  const script = `console.log(JSON.stringify(require('./src/lib/prayer/prayer-times').listAdhans('dammam', ${localDay})))`;
  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
    env: { ...process.env, TZ: timeZone },
    encoding: 'utf8',
  });
  expect(JSON.parse(output)).toEqual(listAdhans('dammam', localDay));
});

it.each([
  ['2027-01-14 00:30', 'fajr'],
  ['2027-01-14 06:00', 'dhuhr'],
  ['2027-01-15 06:00', 'jumuah'],
  ['2027-01-15 13:00', 'asr'],
])('finds that the next prayer at %s is %s', (time, expectedPrayer) => {
  expect(getNextAdhan('riyadh', parseLocalTime(time)).prayer).toBe(expectedPrayer);
});

it("returns the next day's Fajr after Isha", () => {
  const timeMs = getPrayerTimesMs('jeddah', parseDay('2027-01-15')).fajr;
  expect(getNextAdhan('jeddah', parseLocalTime('2027-01-14 22:00'))).toEqual({ prayer: 'fajr', timeMs });
});

describe('findIftarArrivalMs', () => {
  const getMaghribMs = (date: string) => getPrayerTimesMs('medina', parseDay(date)).maghrib;
  const findArrivalMs = (nowMs: number) => findIftarArrivalMs('medina', getLocalDay(nowMs), nowMs);
  const maghribMs = getMaghribMs('2027-02-08');

  it('arrives 15 minutes before Maghrib', () => {
    expect(findArrivalMs(parseLocalTime('2027-02-08 15:00'))).toBe(maghribMs - 15 * MINUTE_MS);
  });

  it('arrives at Maghrib when less than 15 minutes remain', () => {
    expect(findArrivalMs(maghribMs - 10 * MINUTE_MS)).toBe(maghribMs);
  });

  it("moves to the next day's iftar after Maghrib", () => {
    expect(findArrivalMs(maghribMs)).toBe(getMaghribMs('2027-02-09') - 15 * MINUTE_MS);
  });

  it.each(['2027-02-07 15:00', '2027-03-08 21:00'])('returns null at %s, which precedes no iftar', (time) => {
    expect(findArrivalMs(parseLocalTime(time))).toBeNull();
  });
});
