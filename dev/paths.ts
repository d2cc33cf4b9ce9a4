import { join, resolve } from 'node:path';
import which from 'which';

/** Generated files of the development tools. Deleting it loses nothing. */
export const CACHE_DIRECTORY = resolve('.dev');
export const SAMPLE_DATASET_DIRECTORY = join(CACHE_DIRECTORY, 'sample-dataset');
export const BACKEND_DIRECTORY = join(CACHE_DIRECTORY, 'backend');
export const SCREENSHOT_DIRECTORY = join(CACHE_DIRECTORY, 'screenshots');
export const PREVIEW_EXPORT_DIRECTORY = resolve('dev/dist');

export function findChromiumPath(): string {
  return process.env.CHROMIUM_PATH ?? which.sync('chromium');
}
