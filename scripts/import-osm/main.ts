import { statSync } from 'node:fs';
import { SingleBar } from 'cli-progress';
import { sumBy } from 'es-toolkit';
import { IMPORTED_DATASET_DIRECTORY } from '../paths';
import { compileDataset } from './compile-dataset';
import { ImportError } from './import-error';
import { readExtracts } from './osm/read-extracts';

async function main(paths: string[]): Promise<void> {
  if (paths.length === 0) throw new ImportError('Usage: npm run import:osm -- FILE.osm.pbf...');

  const byteCount = sumBy(paths, (path) => statSync(path, { throwIfNoEntry: false })?.size ?? 0);
  const progressBar = new SingleBar({ format: 'Reading {bar} {percentage}%', noTTYOutput: true });
  progressBar.start(byteCount, 0);
  const elements = await readExtracts(paths, (chunkSize) => progressBar.increment(chunkSize)).finally(() =>
    progressBar.stop(),
  );

  const { cities, datasetVersion } = compileDataset(elements, {
    outputDirectory: IMPORTED_DATASET_DIRECTORY,
    isSample: false,
    onRegionStart: (region) => console.log(`Compiling ${region}`),
  });
  console.table(cities, ['roadLengthKm', 'edgeCount', 'segmentCount', 'placeCount']);
  console.log(`Wrote dataset ${datasetVersion} to ${IMPORTED_DATASET_DIRECTORY}`);
  console.log(`${Math.round(process.uptime())} s, peak memory ${Math.round(process.resourceUsage().maxRSS / 1024)} MB`);
}

main(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof ImportError ? error.message : error);
  process.exitCode = 1;
});
