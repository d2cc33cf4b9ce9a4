import { existsSync } from 'node:fs';
import { openDataset } from '@functions/dataset/dataset';
import { IMPORTED_DATASET_DIRECTORY } from '../paths';
import { parseFleet } from './fleet-file';
import { printReplay } from './print-replay';
import { replayFleet } from './replay-fleet';

void printReplay('npm run replay:fleet -- FILE.json.gz', (text) => {
  const fleet = parseFleet(text);
  if (!existsSync(IMPORTED_DATASET_DIRECTORY)) throw new Error('Run "npm run import:osm" first.');
  return replayFleet(openDataset(IMPORTED_DATASET_DIRECTORY), fleet);
});
