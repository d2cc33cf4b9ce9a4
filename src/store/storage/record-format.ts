import { attempt, isPlainObject, mapValues } from 'es-toolkit';
import { z } from 'zod';

type StoredFields = Record<string, unknown>;

/** Converts a record's state to the next version. It runs before validation, so any field may be missing or malformed. */
export type Migration = (state: StoredFields) => StoredFields;

export interface RecordFormat<State> {
  /** Each field is read on its own. One that is missing or fails its schema takes its value from `initialState`. */
  schemas: { [Field in keyof State]: z.ZodType<State[Field]> };
  initialState: NoInfer<State>;
  /** `migrations[0]` converts version 1 to version 2, and so on. A released migration never changes. */
  migrations?: Migration[];
}

export interface DecodedRecord<State> {
  state: State;
  /** `damaged`: part of the record could not be read. `newer`: a later release wrote it, so none of it was read. */
  status: 'intact' | 'damaged' | 'newer';
}

const envelopeSchema = z.object({ version: z.int().min(1), state: z.unknown().optional() });

export function getRecordVersion({ migrations = [] }: Pick<RecordFormat<unknown>, 'migrations'>): number {
  return migrations.length + 1;
}

/** A list in which an unreadable item is left out, without taking the others with it. */
export function createListSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z.array(z.unknown()).transform((items) => items.flatMap((item) => itemSchema.safeParse(item).data ?? []));
}

/** True when `parsed` has every value of `stored`. It may have more, because schemas fill in defaults. */
function isPreserved(stored: unknown, parsed: unknown): boolean {
  if (Array.isArray(stored)) {
    return Array.isArray(parsed) && stored.every((item, index) => isPreserved(item, parsed[index]));
  }
  if (isPlainObject(stored)) {
    return isPlainObject(parsed) && Object.entries(stored).every(([key, value]) => isPreserved(value, parsed[key]));
  }
  return stored === parsed;
}

export function decodeRecord<State extends object>(format: RecordFormat<State>, text: string): DecodedRecord<State> {
  const { schemas, initialState, migrations = [] } = format;
  const [, envelope] = attempt(() => envelopeSchema.parse(JSON.parse(text)));
  if (envelope && envelope.version > getRecordVersion(format)) return { state: initialState, status: 'newer' };
  if (!envelope || !isPlainObject(envelope.state)) return { state: initialState, status: 'damaged' };

  const storedFields: StoredFields = envelope.state;
  const [, fields] = attempt(() =>
    migrations.slice(envelope.version - 1).reduce((state, migrate) => migrate(state), storedFields),
  );
  if (!fields) return { state: initialState, status: 'damaged' };

  const state = mapValues(schemas, (schema, field) => {
    const result = schema.safeParse(fields[field as string]);
    return result.success ? result.data : initialState[field];
  }) as State;
  return { state, status: isPreserved(fields, state) ? 'intact' : 'damaged' };
}
