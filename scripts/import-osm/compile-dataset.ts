import { createHash } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { REGION_IDS, type RegionId } from '@darbak/core/cities';
import { noop, sumBy } from 'es-toolkit';
import { DATASET_FORMAT_VERSION, MANIFEST_FILE, type Manifest } from '@functions/dataset/dataset-files';
import type { CityCounts, RegionRoads } from './compile-region';
import type { Extract } from './osm/extract';
import { assertCitiesHaveRoads, assertRoadLengthsArePlausible } from './road-coverage';
import { withWorkerPool, type WorkerPool } from './worker-pool';

interface CompileOptions {
  outputDirectory: string;
  isSample: boolean;
  /** Accepts a city with implausibly few roads, or with far fewer than in `outputDirectory`. */
  allowsFewerRoads: boolean;
  /** The threads that run beside the one that builds the graphs. */
  threadCount: number;
  onWarnings?: (region: RegionId, warnings: string[]) => void;
}

const VERSION_LENGTH = 12;

function hashDirectory(directory: string): string {
  const hash = createHash('sha256');
  for (const file of readdirSync(directory).sort()) hash.update(readFileSync(join(directory, file)));
  return hash.digest('hex').slice(0, VERSION_LENGTH);
}

function countSegments(cityCounts: CityCounts[]): number {
  return sumBy(cityCounts, ({ segmentCount }) => segmentCount);
}

function summarizeCities(cityCounts: CityCounts[]): Manifest['cities'] {
  const entries = cityCounts.map(({ city, ...counts }, index) => [
    city,
    { ...counts, firstSegmentId: countSegments(cityCounts.slice(0, index)) },
  ]);
  return Object.fromEntries(entries);
}

async function finishRegion(
  pool: WorkerPool,
  directory: string,
  roads: RegionRoads,
  firstSegmentId: number,
): Promise<void> {
  const { region, graph, segments, placeWeights } = roads;
  const [morningLoad, eveningLoad] = await Promise.all([
    pool.runTask('getSegmentLoads', graph, segments, placeWeights, 'morning'),
    pool.runTask('getSegmentLoads', graph, segments, placeWeights, 'evening'),
  ]);
  await Promise.all([
    pool.runTask('compileTraffic', directory, roads, { morningLoad, eveningLoad }, firstSegmentId),
    pool.runTask('compileLandmarks', directory, region, graph),
  ]);
}

/**
 * `compileRoads` needs a large heap, so one thread runs it for one region after another. Meanwhile, `pool` finishes the
 * earlier regions on typed arrays. The output is the same for any number of threads.
 */
async function compileRegions(
  pool: WorkerPool,
  directory: string,
  extracts: Extract[],
  options: CompileOptions,
): Promise<Manifest['cities']> {
  const cityCounts: CityCounts[] = [];
  const completions: Promise<void>[] = [];
  await withWorkerPool(1, async (roadsPool) => {
    for (const region of REGION_IDS) {
      const serializedParts = extracts.map((extract) => extract[region]);
      const roads = await roadsPool.runTask('compileRoads', directory, region, serializedParts);
      if (!roads) continue;
      options.onWarnings?.(region, roads.warnings);
      const completion = finishRegion(pool, directory, roads, countSegments(cityCounts));
      // Without a handler, a rejection before the `Promise.all` below would end the process.
      completion.catch(noop);
      completions.push(completion);
      cityCounts.push(...roads.cityCounts);
    }
  });

  assertCitiesHaveRoads(cityCounts);
  if (!options.allowsFewerRoads) assertRoadLengthsArePlausible(cityCounts, options.outputDirectory);
  await Promise.all(completions);
  return summarizeCities(cityCounts);
}

/** Compiles into a staging directory first, so a failure leaves the dataset in `outputDirectory` intact. */
export async function compileDataset(extracts: Extract[], options: CompileOptions): Promise<Manifest> {
  const stagingDirectory = `${options.outputDirectory}.staging`;
  rmSync(stagingDirectory, { recursive: true, force: true });
  mkdirSync(stagingDirectory, { recursive: true });
  try {
    const cities = await withWorkerPool(options.threadCount, (pool) =>
      compileRegions(pool, stagingDirectory, extracts, options),
    );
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
