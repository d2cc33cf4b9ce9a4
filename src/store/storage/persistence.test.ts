import fc from 'fast-check';
import { z } from 'zod';
import { FakeStorage } from '@dev/storage.fake';
import { resetStores } from '@test/support/store-registry';
import { createPersistedStore } from './persistence';
import { createListSchema, type Migration } from './record-format';
import { useStorageNotices } from './use-storage-notices';

const SCHEMAS = { name: z.string(), items: createListSchema(z.object({ id: z.int(), note: z.string().default('') })) };
const INITIAL_STATE = { name: 'initial', items: [] };
const renameTitle: Migration = ({ title, ...state }) => ({ ...state, name: title });
const appendMark: Migration = (state) => ({ ...state, name: `${state.name}!` });

let records: Record<string, string>;
let storage: FakeStorage;

beforeEach(() => {
  resetStores();
  records = {};
  storage = new FakeStorage(records);
});

function writeRecord(version: number, state: unknown) {
  return (records['user/test'] = JSON.stringify({ version, state }));
}

function openStore(migrations: Migration[] = [], openStorage = () => storage.userData) {
  const store = createPersistedStore('test', { schemas: SCHEMAS, initialState: INITIAL_STATE, migrations });
  store.attachStorage(openStorage);
  return store;
}

function listBackups() {
  return Object.entries(records).flatMap(([key, text]) => (key.includes('.unreadable') ? text : []));
}

describe('migrations', () => {
  it.each([
    [1, { title: 'a' }, 'a!'],
    [2, { name: 'a' }, 'a!'],
    [3, { name: 'a' }, 'a'],
  ])('runs only those after version %d', (version, state, expected) => {
    writeRecord(version, state);
    expect(openStore([renameTitle, appendMark]).getState().name).toBe(expected);
  });

  it('writes the current version', () => {
    openStore([renameTitle]).setState({ name: 'a' });
    expect(JSON.parse(records['user/test']).version).toBe(2);
  });

  it('backs up a record on which a migration throws', () => {
    const text = writeRecord(1, { items: null });
    openStore([({ items }) => ({ items: (items as unknown[]).slice(1) })]);
    expect(listBackups()).toEqual([text]);
  });
});

describe('a record of a newer version', () => {
  beforeEach(() => void writeRecord(99, { name: 'newer' }));

  it('is not loaded', () => {
    expect(openStore().getState()).toEqual(INITIAL_STATE);
  });

  it('is not overwritten', () => {
    openStore().setState({ name: 'changed' });
    expect(JSON.parse(records['user/test'])).toEqual({ version: 99, state: { name: 'newer' } });
  });

  it('is reported', () => {
    openStore();
    expect(useStorageNotices.getState().problems).toEqual(['newerVersion']);
  });
});

describe('validation', () => {
  it.each([
    ['a top-level field', { name: 'a' }],
    ["an item's field with a default", { name: 'a', items: [{ id: 1 }] }],
  ])('makes no backup of a record that lacks %s', (_, state) => {
    writeRecord(1, state);
    openStore();
    expect(listBackups()).toEqual([]);
  });

  it('keeps the readable part of a damaged record', () => {
    writeRecord(1, { name: 5, items: [{ id: 'a' }, { id: 2 }] });
    expect(openStore().getState()).toEqual({ name: 'initial', items: [{ id: 2, note: '' }] });
  });

  it('keeps an earlier backup', () => {
    const texts = [5, 6].map((name) => {
      const text = writeRecord(1, { name });
      openStore();
      return text;
    });
    expect(listBackups()).toEqual(texts);
  });

  it('backs up the same damaged record once', () => {
    writeRecord(1, { name: 5 });
    openStore();
    openStore();
    expect(listBackups()).toHaveLength(1);
  });

  it('does not overwrite a damaged record whose backup failed', () => {
    const text = writeRecord(1, { name: 5 });
    function setUnlessBackup(key: string, value: string) {
      if (key.includes('.unreadable')) throw new Error('Storage is full');
      storage.userData.set(key, value);
    }
    openStore([], () => ({ ...storage.userData, set: setUnlessBackup })).setState({ name: 'a' });
    expect(records['user/test']).toBe(text);
  });

  it('loads a valid state from any text', () => {
    const state = fc.record({
      name: fc.jsonValue(),
      items: fc.array(fc.oneof(fc.jsonValue(), fc.record({ id: fc.jsonValue() }))),
    });
    const record = fc.record({
      version: fc.oneof(fc.integer({ min: -1, max: 3 }), fc.jsonValue()),
      state: fc.oneof(state, fc.jsonValue()),
    });
    const property = fc.property(
      fc.oneof(
        fc.string(),
        fc.json(),
        record.map((value) => JSON.stringify(value)),
      ),
      (text) => {
        records['user/test'] = text;
        const loadedState = openStore([appendMark]).getState();
        expect(z.object(SCHEMAS).parse(loadedState)).toEqual(loadedState);
      },
    );
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

describe('storage that cannot be opened at first', () => {
  function openLockedStore() {
    records['learning/test'] = JSON.stringify({ version: 1, state: { name: 'stored', items: [] } });
    storage.isLocked = true;
    return openStore([], storage.openEncrypted);
  }

  it('refuses a write', () => {
    expect(() => openLockedStore().setState({ name: 'a' })).toThrow();
  });

  it('is loaded before the first write that follows its unlocking', () => {
    const store = openLockedStore();
    storage.isLocked = false;
    store.setState(({ name }) => ({ name: `${name}!` }));
    expect(store.getState().name).toBe('stored!');
  });
});
