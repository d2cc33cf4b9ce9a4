import { bundleServerCode } from './bundle-server';
import { assertDatasetIsImported } from './imported-dataset';
import { IMPORTED_DATASET_DIRECTORY } from './paths';

try {
  assertDatasetIsImported(IMPORTED_DATASET_DIRECTORY);
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}
bundleServerCode('functions/src/index.ts', 'functions/lib/index.js');
