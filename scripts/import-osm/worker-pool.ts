import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Piscina } from 'piscina';
import { bundleServerCode } from '../bundle-server';
import type { Tasks } from './worker';

export interface WorkerPool {
  /** Arguments and results are copied between threads, so they must be plain data. */
  runTask<Name extends keyof Tasks>(
    name: Name,
    ...args: Parameters<Tasks[Name]>
  ): Promise<Awaited<ReturnType<Tasks[Name]>>>;
  onProgress(listener: (byteCount: number) => void): void;
}

/** Each thread has its own heap, and exits as soon as it is idle, which returns that memory. */
export async function withWorkerPool<Result>(
  maxThreads: number,
  runTasks: (pool: WorkerPool) => Promise<Result>,
): Promise<Result> {
  const bundleDirectory = mkdtempSync(join(tmpdir(), 'darbak-import-'));
  const filename = join(bundleDirectory, 'worker.js');
  // A worker thread cannot load TypeScript.
  bundleServerCode('scripts/import-osm/worker.ts', filename);
  const piscina = new Piscina({ filename, minThreads: 0, maxThreads, idleTimeout: 0 });
  try {
    return await runTasks({
      runTask: (name, ...args) => piscina.run({ name, args }),
      onProgress: (listener) => piscina.on('message', listener),
    });
  } finally {
    await piscina.destroy();
    rmSync(bundleDirectory, { recursive: true });
  }
}
