import { existsSync } from 'node:fs';
import { readManifest } from '@functions/dataset/dataset-files';
import { bundleServerCode } from './bundle-server';
import { IMPORTED_DATASET_DIRECTORY } from './paths';

if (!existsSync(IMPORTED_DATASET_DIRECTORY) || readManifest(IMPORTED_DATASET_DIRECTORY).isSample) {
  console.error('functions/data must hold an imported dataset, not the sample. Run "npm run import:osm" first.');
  process.exit(1);
}
bundleServerCode('functions/src/index.ts', 'functions/lib/index.js');
