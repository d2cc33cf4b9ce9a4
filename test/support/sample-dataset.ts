import { SAMPLE_DATASET_DIRECTORY } from '@dev/paths';
import { openDataset } from '@functions/dataset/dataset';

/** `npm test` generates it before any test runs. */
export const sampleDataset = openDataset(SAMPLE_DATASET_DIRECTORY);
