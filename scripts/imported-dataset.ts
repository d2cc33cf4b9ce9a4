import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { MANIFEST_FILE, readManifest } from '@functions/dataset/dataset-files';

/** Throws an error that says how to proceed, unless `directory` holds an imported dataset of the current format. */
export function assertDatasetIsImported(directory: string): void {
  if (!existsSync(join(directory, MANIFEST_FILE)) || readManifest(directory).isSample) {
    throw new Error(`${directory} must hold an imported dataset, not the sample. Run "npm run import:osm" first.`);
  }
}
