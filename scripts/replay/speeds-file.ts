import { MAX_SAMPLE_SPEED_KMH } from '@darbak/core/api/traffic';
import { toWesternDigits } from '@darbak/core/text';
import { parse, type Info } from 'csv-parse/sync';
import { sortBy } from 'es-toolkit';
import { z } from 'zod';

export interface SpeedRow {
  timeMs: number;
  /** One per road. Null where the road has no measurement. */
  speedsKmh: (number | null)[];
}

const timeSchema = z.iso.datetime({ offset: true }).or(z.iso.datetime({ offset: true, precision: -1 }));
const MISSING_VALUE = /^(|na|n\/a|nan|null)$/i;
const DECIMAL_NUMBER = /^\d+([.,]\d+)?(e[+-]?\d+)?$/i;

function parseTimeMs(text: string, line: number): number {
  const time = timeSchema.safeParse(text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2')).data;
  if (time) return Date.parse(time);
  throw new Error(`Line ${line}: timestamp "${text}" must be ISO 8601 with an offset, as in 2027-01-03T07:30:00+03:00`);
}

/** Detector feeds write 0 for an interval without cars. */
function parseSpeedKmh(text: string, road: string, line: number): number | null {
  if (MISSING_VALUE.test(text)) return null;
  const speedKmh = Number(text.replace(',', '.'));
  if (DECIMAL_NUMBER.test(text) && speedKmh <= MAX_SAMPLE_SPEED_KMH) return speedKmh || null;
  throw new Error(`Line ${line}: ${road} "${text}" must be empty or a speed from 0 to ${MAX_SAMPLE_SPEED_KMH} km/h`);
}

/** Reads a `timestamp` column and one column of km/h per road. Returns the rows in the order of time. */
export function parseSpeeds(text: string): SpeedRow[] {
  const [header, ...lines] = parse(toWesternDigits(text), {
    delimiter: /[,;\t|]/.exec(text)?.[0],
    record_delimiter: ['\r\n', '\n', '\r'],
    info: true,
    trim: true,
    relax_column_count: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
  }) as unknown as { record: string[]; info: Info }[];
  const timeColumn = header?.record.findIndex((name) => name.toLowerCase() === 'timestamp') ?? -1;
  if (timeColumn < 0) throw new Error('The first line must be UTF-8 text that names the column "timestamp".');

  const rowsByTime = new Map<number, SpeedRow>();
  for (const { record, info } of lines) {
    if (record.length !== header.record.length) {
      throw new Error(`Line ${info.lines} has ${record.length} values, but the header has ${header.record.length}`);
    }
    const timeMs = parseTimeMs(record[timeColumn], info.lines);
    if (rowsByTime.has(timeMs)) throw new Error(`Line ${info.lines}: timestamp "${record[timeColumn]}" is repeated`);
    const speedsKmh = record.flatMap((value, column) =>
      column === timeColumn ? [] : parseSpeedKmh(value, header.record[column], info.lines),
    );
    rowsByTime.set(timeMs, { timeMs, speedsKmh });
  }
  if (rowsByTime.size === 0) throw new Error('The file has no rows of speeds.');
  return sortBy([...rowsByTime.values()], ['timeMs']);
}
