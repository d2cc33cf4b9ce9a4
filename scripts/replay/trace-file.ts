import { toWesternDigits } from '@darbak/core/text';
import { parse, type Info } from 'csv-parse/sync';
import { z } from 'zod';
import type { LocationFix } from '@/lib/location-fix';

const COLUMNS = ['timestamp', 'lat', 'lng', 'accuracyM', 'speedMps'];

const numberSchema = z
  .string()
  .regex(/^-?\d+([.,]\d+)?(e[+-]?\d+)?$/i, 'must be a number')
  .transform((text) => Number(text.replace(',', '.')));

const rowSchema = z.object({
  timestamp: z
    .string()
    .transform((text) => text.replace(' ', 'T'))
    .pipe(
      z.iso.datetime({
        offset: true,
        error: 'must be an ISO 8601 time with an offset, as in 2027-01-03T07:30:00+03:00',
      }),
    ),
  lat: numberSchema.pipe(z.number().min(-90).max(90)),
  lng: numberSchema.pipe(z.number().min(-180).max(180)),
  accuracyM: numberSchema,
  speedMps: z
    .literal('')
    .transform(() => -1)
    .or(numberSchema),
});

function matchColumns(header: string[]): string[] {
  const getKey = (name: string): string => name.toLowerCase().replace(/[\s_-]/g, '');
  const names = header.map((name) => COLUMNS.find((column) => getKey(column) === getKey(name)) ?? name);
  const invalidColumn = COLUMNS.find((column) => names.filter((name) => name === column).length !== 1);
  if (invalidColumn) {
    throw new Error(`The first line must be UTF-8 text that names the column "${invalidColumn}" once.`);
  }
  return names;
}

/** A negative or empty speed means unknown. */
export function parseTrace(text: string): LocationFix[] {
  const rows = parse<{ record: Record<string, string>; info: Info }>(toWesternDigits(text), {
    columns: matchColumns,
    delimiter: /[,;\t|]/.exec(text)?.[0],
    record_delimiter: ['\r\n', '\n', '\r'],
    info: true,
    trim: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
  });
  if (rows.length === 0) throw new Error('The file has no locations.');
  return rows.map(({ record, info }) => {
    const result = rowSchema.safeParse(record);
    if (!result.success) {
      const [{ path, message }] = result.error.issues;
      throw new Error(`Line ${info.lines}: ${String(path[0])} "${record[String(path[0])]}": ${message}`);
    }
    const { timestamp, speedMps, ...fields } = result.data;
    return { ...fields, timeMs: Date.parse(timestamp), speedMps: speedMps < 0 ? null : speedMps, headingDeg: null };
  });
}
