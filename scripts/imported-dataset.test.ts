import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DATASET_FORMAT_VERSION, MANIFEST_FILE } from '@functions/dataset/dataset-files';
import { assertDatasetIsImported } from './imported-dataset';

const directory = mkdtempSync(join(tmpdir(), 'darbak-'));
afterAll(() => rmSync(directory, { recursive: true }));

function checkManifest(manifest: object) {
  writeFileSync(join(directory, MANIFEST_FILE), JSON.stringify(manifest));
  assertDatasetIsImported(directory);
}

it('accepts an imported dataset of the current format', () => {
  expect(() => checkManifest({ formatVersion: DATASET_FORMAT_VERSION, isSample: false })).not.toThrow();
});

it('says to import again when formatVersion is 1', () => {
  expect(() => checkManifest({ formatVersion: 1, isSample: false })).toThrow('Run "npm run import:osm" again');
});

it('rejects the sample dataset', () => {
  expect(() => checkManifest({ formatVersion: DATASET_FORMAT_VERSION, isSample: true })).toThrow('not the sample');
});

it('says to import when the directory is missing', () => {
  expect(() => assertDatasetIsImported(join(directory, 'missing'))).toThrow('Run "npm run import:osm" first');
});
