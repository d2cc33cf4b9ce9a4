import { readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

/** Each function runs in its own process, so the dev tools share these through a file. */
interface BackendSettings {
  datasetDirectory: string;
  clockOffsetMs: number;
}

const SETTINGS_FILE = 'settings.json';

export function readSettings(directory: string): BackendSettings {
  return JSON.parse(readFileSync(join(directory, SETTINGS_FILE), 'utf8'));
}

/** Renames a finished file into place, so a function never reads half of it. */
export function writeSettings(directory: string, settings: BackendSettings): void {
  const path = join(directory, SETTINGS_FILE);
  writeFileSync(`${path}.tmp`, JSON.stringify(settings));
  renameSync(`${path}.tmp`, path);
}
