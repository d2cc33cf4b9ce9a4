import { openDataset } from '@functions/dataset/dataset';
import { SAMPLE_DATASET_DIRECTORY } from '@dev/paths';

/** `npm test` generates it before any test runs. */
export const sampleDataset = openDataset(SAMPLE_DATASET_DIRECTORY);
