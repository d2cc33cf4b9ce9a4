import { ImportError } from './import-error';
import type { Extract } from './osm/extract';
import { withWorkerPool } from './worker-pool';

/** Reads one file at a time, to limit memory use. `onProgress` receives the size in bytes of each chunk read. */
export function readExtracts(paths: string[], onProgress: (byteCount: number) => void): Promise<Extract[]> {
  return withWorkerPool(1, async (pool) => {
    pool.onProgress(onProgress);
    const extracts: Extract[] = [];
    for (const path of paths) {
      try {
        extracts.push(await pool.runTask('readExtract', path));
      } catch (cause) {
        throw new ImportError(`Cannot import ${path}: ${(cause as Error).message}`, { cause });
      }
    }
    return extracts;
  });
}
