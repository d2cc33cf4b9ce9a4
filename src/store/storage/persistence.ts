import { attempt } from 'es-toolkit';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import type { KeyValueStorage } from '@/services/storage';
import { decodeRecord, getRecordVersion, type RecordFormat } from './record-format';
import { writeBackup, writeJson } from './records';
import { reportStorageProblem } from './use-storage-notices';

export interface Persistence {
  /**
   * Loads the store from the storage that `openStorage` returns. While `openStorage` throws, `getState` and `setState`
   * call it again and rethrow, so nothing acts on a state that has not been loaded.
   */
  attachStorage(openStorage: () => KeyValueStorage): void;
  /** Writes the state if the last write failed. */
  retryWrite(): void;
}

/** One store's record in one storage. */
class StoredRecord<State extends object> {
  readonly loadedState: State;
  hasFailedWrite = false;
  private readonly isNewer: boolean;
  /** The original text of a damaged record, which is never overwritten before it has been backed up. */
  private damagedText: string | undefined;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly key: string,
    private readonly format: RecordFormat<State>,
  ) {
    const text = storage.getString(key);
    const record = text === undefined ? undefined : decodeRecord(format, text);
    this.loadedState = record?.state ?? format.initialState;
    this.isNewer = record?.status === 'newer';
    this.damagedText = record?.status === 'damaged' ? text : undefined;
    if (this.isNewer) reportStorageProblem('newerVersion');
    this.backUpDamagedText();
  }

  writeState(state: State): void {
    if (this.isNewer) return;
    const record = { version: getRecordVersion(this.format), state };
    this.hasFailedWrite = !(this.backUpDamagedText() && writeJson(this.storage, this.key, record));
  }

  /** Returns true when nothing is left to back up. */
  private backUpDamagedText(): boolean {
    if (this.damagedText !== undefined && writeBackup(this.storage, this.key, this.damagedText)) {
      this.damagedText = undefined;
    }
    return this.damagedText === undefined;
  }
}

/** Returns a store that writes every change to the record `key`. A failed write leaves the change in memory. */
export function createPersistedStore<State extends object>(
  key: string,
  format: RecordFormat<State>,
): UseBoundStore<StoreApi<State>> & Persistence {
  const store = create<State>(() => format.initialState);
  const { getState, setState } = store;
  let openStorage: (() => KeyValueStorage) | undefined;
  let record: StoredRecord<State> | undefined;

  function loadRecord(): StoredRecord<State> {
    if (record) return record;
    if (!openStorage) throw new Error(`The store "${key}" was used before attachStorage`);
    record = new StoredRecord(openStorage(), key, format);
    setState(record.loadedState, true);
    return record;
  }

  return Object.assign(store, {
    attachStorage(open: () => KeyValueStorage): void {
      openStorage = open;
      record = undefined;
      attempt(loadRecord);
    },
    retryWrite(): void {
      if (record?.hasFailedWrite) record.writeState(getState());
    },
    getState(): State {
      loadRecord();
      return getState();
    },
    setState(update: Partial<State> | ((state: State) => Partial<State>)): void {
      const loadedRecord = loadRecord();
      const previousState = getState();
      setState(update);
      if (getState() !== previousState) loadedRecord.writeState(getState());
    },
  });
}
