import { getMinuteOfDay, MINUTE_MS } from '@darbak/core/time';
import { range } from 'es-toolkit';
import { Random } from '@dev/random';
import { replaySpeeds } from './replay-speeds';
import { parseSpeeds } from './speeds-file';

const START = '2027-10-03T00:00:00+03:00';

function createRows(dayCount: number, getSpeedKmh: (timeMs: number) => number) {
  const timesMs = range(dayCount * 144).map((index) => Date.parse(START) + index * 10 * MINUTE_MS);
  return timesMs.map((timeMs) => ({ timeMs, speedsKmh: [getSpeedKmh(timeMs)] }));
}

describe('replaySpeeds', () => {
  it('learns a daily pattern', () => {
    const rows = createRows(50, (timeMs) => 40 + 20 * Math.sin((2 * Math.PI * getMinuteOfDay(timeMs)) / 1440));
    expect(replaySpeeds(rows).typicalErrorKmh).toBeLessThan(0.5);
  });

  it('cannot predict independent noise, which only a later row would reveal', () => {
    const random = new Random('noise');
    const { typicalErrorKmh, forecastErrorsKmh } = replaySpeeds(createRows(50, () => random.getUniform(20, 60)));
    expect(Math.min(typicalErrorKmh, ...Object.values(forecastErrorsKmh))).toBeGreaterThan(10);
  });

  it('refuses a series that has only scored days', () => {
    expect(() => replaySpeeds(createRows(14, () => 50))).toThrow('rows before the last 14 days');
  });
});

describe('parseSpeeds', () => {
  it.each([
    ['plain CSV', `timestamp,a,b\n${START},40.5,\n`],
    ['semicolons with decimal commas', `timestamp;a;b\r\n${START};40,5;\r\n;;\r\n`],
    ['another order of columns', `a, Timestamp ,b\n40.5,2027-10-03 00:00+03:00,NaN`],
    ['an exponent', `timestamp,a,b\n${START},4.05E+01,`],
    ['an offset without a colon', 'timestamp,a,b\n2027-10-03T00:00:00+0300,40.5,'],
    ['Arabic digits', `timestamp,a,b\n${START},٤٠.٥,٠`],
  ])('reads %s', (_, text) => {
    expect(parseSpeeds(text)).toEqual([{ timeMs: Date.parse(START), speedsKmh: [40.5, null] }]);
  });

  it.each([
    ['', 'names the column "timestamp"'],
    ['timestamp,a', 'no rows'],
    [`timestamp,a,b\n${START},40`, 'Line 2 has 2 values'],
    ['timestamp,a\n03/10/2027 00:00,40', 'Line 2: timestamp "03/10/2027 00:00"'],
    [`timestamp,a\n${START},fast`, 'Line 2: a "fast"'],
    [`timestamp,a\n${START},40\n${START},41`, 'Line 3'],
  ])('names the cause for %j', (text, message) => {
    expect(() => parseSpeeds(text)).toThrow(message);
  });
});
