import { resolve } from 'node:path';

// npm runs every script in the project's root directory.
export const IMPORTED_DATASET_DIRECTORY = resolve('functions/data');
