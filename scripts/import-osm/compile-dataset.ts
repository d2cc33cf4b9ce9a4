import { createHash } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { CITIES, CITY_IDS, findCity, REGION_IDS, type CityId, type RegionId } from '@darbak/core/cities';
import { sumBy } from 'es-toolkit';
import {
  DATASET_FORMAT_VERSION,
  MANIFEST_FILE,
  type CitySummary,
  type Manifest,
} from '@functions/dataset/dataset-files';
import { compileRegion } from './compile-region';
import { ImportError } from './import-error';
import type { RegionElements } from './osm/elements';
import { parseRoad } from './roads/road-tags';

interface CompileOptions {
  outputDirectory: string;
  isSample: boolean;
  onRegionStart?: (region: RegionId) => void;
}

const VERSION_LENGTH = 12;

function assertCitiesHaveRoads(elements: Record<RegionId, RegionElements>): void {
  const hasRoads = (city: CityId): boolean =>
    elements[CITIES[city].region].ways.some(
      ({ nodes, tags }) => nodes.some((node) => findCity(node) === city) && parseRoad(tags) !== null,
    );
  const emptyCities = CITY_IDS.filter((city) => !hasRoads(city));
  if (emptyCities.length > 0) {
    throw new ImportError(`The input has no roads in ${emptyCities.join(', ')}. It must cover all five cities.`);
  }
}

function hashDirectory(directory: string): string {
  const hash = createHash('sha256');
  for (const file of readdirSync(directory).sort()) hash.update(readFileSync(join(directory, file)));
  return hash.digest('hex').slice(0, VERSION_LENGTH);
}

/** Compiles into a staging directory first, so a failure leaves the dataset in `outputDirectory` intact. */
export function compileDataset(elements: Record<RegionId, RegionElements>, options: CompileOptions): Manifest {
  assertCitiesHaveRoads(elements);
  const stagingDirectory = `${options.outputDirectory}.staging`;
  rmSync(stagingDirectory, { recursive: true, force: true });
  mkdirSync(stagingDirectory, { recursive: true });

  const summaries: [CityId, CitySummary][] = [];
  for (const region of REGION_IDS) {
    options.onRegionStart?.(region);
    const firstSegmentId = sumBy(summaries, ([, summary]) => summary.segmentCount);
    summaries.push(...compileRegion(stagingDirectory, region, elements[region], firstSegmentId));
  }

  const manifest: Manifest = {
    formatVersion: DATASET_FORMAT_VERSION,
    datasetVersion: hashDirectory(stagingDirectory),
    isSample: options.isSample,
    cities: Object.fromEntries(summaries) as Manifest['cities'],
  };
  writeFileSync(join(stagingDirectory, MANIFEST_FILE), JSON.stringify(manifest, null, 2));
  rmSync(options.outputDirectory, { recursive: true, force: true });
  renameSync(stagingDirectory, options.outputDirectory);
  return manifest;
}
