import { createHash } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { REGION_IDS, type RegionId } from '@darbak/core/cities';
import { compact, sumBy } from 'es-toolkit';
import { DATASET_FORMAT_VERSION, MANIFEST_FILE, type Manifest } from '@functions/dataset/dataset-files';
import type { CityCounts } from './compile-region';
import type { Extract } from './osm/extract';
import { assertCitiesHaveRoads, assertRoadLengthsArePlausible } from './road-coverage';
import { withWorkerPool, type WorkerPool } from './worker-pool';

interface CompileOptions {
  outputDirectory: string;
  isSample: boolean;
  /** Accepts a city with implausibly few roads, or with far fewer than in `outputDirectory`. */
  allowsFewerRoads: boolean;
  onWarnings?: (region: RegionId, warnings: string[]) => void;
}

const VERSION_LENGTH = 12;

function hashDirectory(directory: string): string {
  const hash = createHash('sha256');
  for (const file of readdirSync(directory).sort()) hash.update(readFileSync(join(directory, file)));
  return hash.digest('hex').slice(0, VERSION_LENGTH);
}

function summarizeCities(cityCounts: CityCounts[]): Manifest['cities'] {
  const entries = cityCounts.map(({ city, ...counts }, index) => {
    const firstSegmentId = sumBy(cityCounts.slice(0, index), ({ segmentCount }) => segmentCount);
    return [city, { ...counts, firstSegmentId }];
  });
  return Object.fromEntries(entries);
}

/** No task depends on another that runs at the same time, so the output is the same for any number of threads. */
async function compileRegions(
  pool: WorkerPool,
  directory: string,
  extracts: Extract[],
  options: CompileOptions,
): Promise<Manifest['cities']> {
  const roadTasks = REGION_IDS.map((region) => {
    const serializedParts = extracts.map((extract) => extract[region]);
    return pool.runTask('compileRoads', directory, region, serializedParts);
  });
  const regions = compact(await Promise.all(roadTasks));

  const cityCounts = regions.flatMap((roads) => roads.cityCounts);
  assertCitiesHaveRoads(cityCounts);
  if (!options.allowsFewerRoads) assertRoadLengthsArePlausible(cityCounts, options.outputDirectory);
  for (const { region, warnings } of regions) options.onWarnings?.(region, warnings);

  const cities = summarizeCities(cityCounts);
  await Promise.all([
    ...regions.map((roads) =>
      pool.runTask('compileTraffic', directory, roads, cities[roads.cityCounts[0].city].firstSegmentId),
    ),
    ...regions.map(({ region, graph }) => pool.runTask('compileLandmarks', directory, region, graph)),
  ]);
  return cities;
}

/** Compiles into a staging directory first, so a failure leaves the dataset in `outputDirectory` intact. */
export async function compileDataset(extracts: Extract[], options: CompileOptions): Promise<Manifest> {
  const stagingDirectory = `${options.outputDirectory}.staging`;
  rmSync(stagingDirectory, { recursive: true, force: true });
  mkdirSync(stagingDirectory, { recursive: true });
  try {
    const cities = await withWorkerPool((pool) => compileRegions(pool, stagingDirectory, extracts, options));
    const manifest: Manifest = {
      formatVersion: DATASET_FORMAT_VERSION,
      datasetVersion: hashDirectory(stagingDirectory),
      isSample: options.isSample,
      cities,
    };
    writeFileSync(join(stagingDirectory, MANIFEST_FILE), JSON.stringify(manifest, null, 2));
    rmSync(options.outputDirectory, { recursive: true, force: true });
    renameSync(stagingDirectory, options.outputDirectory);
    return manifest;
  } finally {
    rmSync(stagingDirectory, { recursive: true, force: true });
  }
}
