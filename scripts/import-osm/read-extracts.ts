import { ImportError } from './import-error';
import type { Extract } from './osm/extract';
import { withWorkerPool } from './worker-pool';

/** `onProgress` receives the size in bytes of each chunk read. */
export function readExtracts(paths: string[], onProgress: (byteCount: number) => void): Promise<Extract[]> {
  return withWorkerPool((pool) => {
    pool.onProgress(onProgress);
    const extracts = paths.map((path) =>
      pool.runTask('readExtract', path).catch((cause: Error) => {
        throw new ImportError(`Cannot import ${path}: ${cause.message}`, { cause });
      }),
    );
    return Promise.all(extracts);
  });
}
