import { statSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import type { RegionId } from '@darbak/core/cities';
import { SingleBar } from 'cli-progress';
import { attempt, sumBy } from 'es-toolkit';
import { IMPORTED_DATASET_DIRECTORY } from '../paths';
import { compileDataset } from './compile-dataset';
import { ImportError } from './import-error';
import type { Extract } from './osm/extract';
import { readExtracts } from './read-extracts';
import { FEWER_ROADS_OPTION } from './road-coverage';

/** More threads would add memory use and little speed. */
const MAX_THREAD_COUNT = 3;
const MAX_WARNINGS_PER_REGION = 10;

function parseCommandLine(): { paths: string[]; allowsFewerRoads: boolean } {
  const [, parsed] = attempt(() =>
    parseArgs({ options: { [FEWER_ROADS_OPTION]: { type: 'boolean' } }, allowPositionals: true }),
  );
  if (!parsed || parsed.positionals.length === 0) {
    throw new ImportError(`Usage: npm run import:osm -- [--${FEWER_ROADS_OPTION}] FILE.osm.pbf...`);
  }
  return { paths: parsed.positionals, allowsFewerRoads: parsed.values[FEWER_ROADS_OPTION] ?? false };
}

function readWithProgressBar(paths: string[]): Promise<Extract[]> {
  const byteCount = sumBy(paths, (path) => statSync(path, { throwIfNoEntry: false })?.size ?? 0);
  const progressBar = new SingleBar({ format: 'Reading {bar} {percentage}%', noTTYOutput: true });
  progressBar.start(byteCount, 0);
  return readExtracts(paths, (chunkSize) => progressBar.increment(chunkSize)).finally(() => progressBar.stop());
}

function printWarnings(region: RegionId, warnings: string[]): void {
  for (const warning of warnings.slice(0, MAX_WARNINGS_PER_REGION)) console.warn(`${region}: ${warning}`);
  const omittedCount = warnings.length - MAX_WARNINGS_PER_REGION;
  if (omittedCount > 0) console.warn(`${region}: ${omittedCount} more warnings`);
}

function printResourceUsage(): void {
  const { userCPUTime, systemCPUTime, maxRSS } = process.resourceUsage();
  const cpuTimeS = Math.round((userCPUTime + systemCPUTime) / 1e6);
  const peakMemoryMb = Math.round(maxRSS / 1024);
  console.log(`${Math.round(process.uptime())} s, processor time ${cpuTimeS} s, peak memory ${peakMemoryMb} MB`);
}

async function main(): Promise<void> {
  const { paths, allowsFewerRoads } = parseCommandLine();
  const extracts = await readWithProgressBar(paths);
  console.log('Compiling');
  const { cities, datasetVersion } = await compileDataset(extracts, {
    outputDirectory: IMPORTED_DATASET_DIRECTORY,
    isSample: false,
    allowsFewerRoads,
    threadCount: Math.min(MAX_THREAD_COUNT, availableParallelism()),
    onWarnings: printWarnings,
  });
  console.table(cities, ['roadLengthKm', 'edgeCount', 'segmentCount', 'placeCount']);
  console.log(`Wrote dataset ${datasetVersion} to ${IMPORTED_DATASET_DIRECTORY}`);
  printResourceUsage();
}

main().catch((error: unknown) => {
  console.error(error instanceof ImportError ? error.message : error);
  process.exitCode = 1;
});
