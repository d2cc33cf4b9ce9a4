import { attempt } from 'es-toolkit';
import type { KeyValueStorage } from '@/services/storage';
import { reportStorageProblem } from './use-storage-notices';

/** Returns null when the record is missing or is not JSON. */
export function readJson(storage: KeyValueStorage, key: string): unknown {
  const [, value] = attempt(() => JSON.parse(storage.getString(key) ?? 'null'));
  return value;
}

/** Returns false when the write fails, as it does when the phone's storage is full. */
function writeText(storage: KeyValueStorage, key: string, text: string): boolean {
  const [error] = attempt(() => storage.set(key, text));
  if (error) reportStorageProblem('writeFailed');
  return !error;
}

export function writeJson(storage: KeyValueStorage, key: string, value: unknown): boolean {
  return writeText(storage, key, JSON.stringify(value));
}

/** Copies `text` to the first free key of `<key>.unreadable`, `<key>.unreadable.2` and so on, unless one already has it. */
export function writeBackup(storage: KeyValueStorage, key: string, text: string): boolean {
  for (let backupNumber = 1; ; backupNumber++) {
    const backupKey = backupNumber === 1 ? `${key}.unreadable` : `${key}.unreadable.${backupNumber}`;
    const backupText = storage.getString(backupKey);
    if (backupText === text) return true;
    if (backupText === undefined) return writeText(storage, backupKey, text);
  }
}
