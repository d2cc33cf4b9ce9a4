import { parentPort } from 'node:worker_threads';
import { compileLandmarks, compileRoads, compileTraffic } from './compile-region';
import { readExtract } from './osm/extract';
import { getSegmentLoads } from './traffic/segment-loads';

const TASKS = {
  readExtract: (path: string) => readExtract(path, (byteCount) => parentPort?.postMessage(byteCount)),
  compileRoads,
  getSegmentLoads,
  compileTraffic,
  compileLandmarks,
};
export type Tasks = typeof TASKS;

/** The entry point of each thread in the worker pool. */
export default function runTask({ name, args }: { name: keyof Tasks; args: unknown[] }): unknown {
  return Reflect.apply(TASKS[name], undefined, args);
}
