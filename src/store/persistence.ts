import { attempt, isEqual, isPlainObject, mapValues } from 'es-toolkit';
import { z } from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import type { Unsubscribe } from '@/services/device';
import type { KeyValueStorage } from '@/services/storage';

/** Written with every record. A change that old records would not pass needs a new version and a migration. */
const SCHEMA_VERSION = 1;

type PersistedStore<State> = UseBoundStore<StoreApi<State>> & {
  /** Loads the store from `storage`, then writes every change back. */
  attachStorage(storage: KeyValueStorage): Unsubscribe;
};

export function readJson(storage: KeyValueStorage, key: string): unknown {
  const [, value] = attempt(() => JSON.parse(storage.getString(key) ?? 'null'));
  return value;
}

/** A list in which an unreadable record is left out, without taking the others with it. */
export function createListSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z.array(z.unknown()).transform((items) => items.flatMap((item) => itemSchema.safeParse(item).data ?? []));
}

/** Each field is read on its own, and one that fails `schemas` takes its initial value. */
export function createPersistedStore<State extends object>(
  key: string,
  schemas: { [Field in keyof State]: z.ZodType<State[Field]> },
  initialState: NoInfer<State>,
): PersistedStore<State> {
  const store = create<State>(() => initialState);
  let detachStorage: Unsubscribe | undefined;

  function loadState(storage: KeyValueStorage): State {
    const record = readJson(storage, key);
    const storedFields = isPlainObject(record) && isPlainObject(record.state) ? record.state : {};
    const state = mapValues(schemas, (schema, field) => {
      const result = schema.safeParse(storedFields[field]);
      return result.success ? result.data : initialState[field];
    }) as State;

    // The next write would destroy whatever could not be read, so the record is first set aside as it is.
    const text = storage.getString(key);
    if (text !== undefined && !isEqual(state, storedFields)) storage.set(`${key}.unreadable`, text);
    return state;
  }

  function attachStorage(storage: KeyValueStorage): Unsubscribe {
    detachStorage?.();
    store.setState(loadState(storage), true);
    detachStorage = store.subscribe((state) => storage.set(key, JSON.stringify({ version: SCHEMA_VERSION, state })));
    return detachStorage;
  }

  return Object.assign(store, { attachStorage });
}
