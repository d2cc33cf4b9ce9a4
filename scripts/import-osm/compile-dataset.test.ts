import { mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { CITIES, CITY_IDS, type CityId } from '@darbak/core/cities';
import { noop, range } from 'es-toolkit';
import { findSegmentCity, openDataset } from '@functions/dataset/dataset';
import { MANIFEST_FILE, readManifest, type Manifest } from '@functions/dataset/dataset-files';
import { NO_SEGMENT } from '@functions/dataset/road-graph';
import { encodeDataBlock, encodeHeaderBlock } from '@test/support/pbf-writer';
import { compileDataset } from './compile-dataset';
import type { PbfElement } from './osm/read-pbf';
import { readExtracts } from './read-extracts';

const directory = mkdtempSync(join(tmpdir(), 'darbak-'));
const DATASET_DIRECTORY = join(directory, 'data');
afterAll(() => rmSync(directory, { recursive: true }));

// Each city is a grid of about 1,300 km of roads.
const GRID_INDEXES = range(25);
const getNodeId = (city: CityId, row: number, column: number) => CITY_IDS.indexOf(city) * 1000 + row * 25 + column + 1;

function createWay(refs: number[], highway = 'primary'): PbfElement {
  return { type: 'way', id: refs[0] * 10_000 + refs[1], refs, tags: { highway, name: `شارع ${refs[0]}` } };
}

function createNodes(city: CityId) {
  const { lat, lng } = CITIES[city].centre;
  return GRID_INDEXES.flatMap((row) =>
    GRID_INDEXES.map((column): PbfElement => {
      const id = getNodeId(city, row, column);
      return { type: 'node', id, lat: lat + (row - 12) / 100, lon: lng + (column - 12) / 100 };
    }),
  );
}

/** Returns a block with the rows and the first column of the city's grid, and a block with the other columns. */
function encodeWayBlocks(city: CityId) {
  const rows = GRID_INDEXES.map((row) => createWay(GRID_INDEXES.map((column) => getNodeId(city, row, column))));
  const columns = GRID_INDEXES.map((column) => GRID_INDEXES.map((row) => getNodeId(city, row, column)));
  const [firstColumn, ...otherColumns] = columns.map((refs) => createWay(refs, 'residential'));
  return [encodeDataBlock([...rows, firstColumn]), encodeDataBlock(otherColumns)];
}

/** Medina's two blocks come last. */
const BLOCKS = [
  encodeHeaderBlock(),
  encodeDataBlock(CITY_IDS.flatMap(createNodes)),
  encodeDataBlock([createWay([getNodeId('jeddah', 0, 24), getNodeId('mecca', 0, 0)])]),
  ...CITY_IDS.flatMap(encodeWayBlocks),
];
const CUT_BLOCKS = BLOCKS.slice(0, -1);

async function importBlocks(blocks: Buffer[], outputDirectory: string, options = {}) {
  const path = join(directory, 'input.osm.pbf');
  writeFileSync(path, Buffer.concat(blocks));
  return compileDataset(await readExtracts([path], noop), {
    outputDirectory,
    isSample: false,
    allowsFewerRoads: false,
    threadCount: 1,
    ...options,
  });
}

let manifest: Manifest;
beforeAll(async () => {
  manifest = await importBlocks(BLOCKS, DATASET_DIRECTORY);
});

it('gives the same datasetVersion with any threadCount', async () => {
  const { datasetVersion } = await importBlocks(BLOCKS, DATASET_DIRECTORY, { threadCount: 4 });
  expect(datasetVersion).toBe(manifest.datasetVersion);
});

it.each([
  ['riyadh', ['riyadh']],
  ['jeddah-mecca', ['jeddah', 'mecca']],
  ['medina', ['medina']],
] as const)('gives the edges of %s the segment ids of %j', (region, expectedCities) => {
  const segmentIds = [...openDataset(DATASET_DIRECTORY).getGraph(region).edgeSegment].filter((id) => id !== NO_SEGMENT);
  expect(new Set(segmentIds.map((id) => findSegmentCity(manifest, id)))).toEqual(new Set(expectedCities));
});

describe('a file that is cut at a block boundary', () => {
  let message: string;
  beforeAll(() => importBlocks(CUT_BLOCKS, DATASET_DIRECTORY).catch((error) => (message = error.message)));

  it('is refused with the road lengths of the city that lost roads', () => {
    expect(message).toMatch(new RegExp(`^medina has \\d+ km of roads, but ${manifest.cities.medina.roadLengthKm} km`));
  });

  it('is refused with the option that accepts it', () => {
    expect(message).toContain('npm run import:osm -- --allow-fewer-roads');
  });

  it('leaves the previous dataset in place', () => {
    expect(readManifest(DATASET_DIRECTORY)).toEqual(manifest);
  });

  it('leaves no staging directory', () => {
    expect(readdirSync(directory)).not.toContain('data.staging');
  });

  it('is refused when the previous dataset has formatVersion 1', async () => {
    const previousDirectory = join(directory, 'format-1');
    mkdirSync(previousDirectory);
    writeFileSync(join(previousDirectory, MANIFEST_FILE), JSON.stringify({ ...manifest, formatVersion: 1 }));
    await expect(importBlocks(CUT_BLOCKS, previousDirectory)).rejects.toThrow('in the dataset being replaced');
  });

  it('is refused without a previous dataset when a city has under 1,000 km', async () => {
    await expect(importBlocks(CUT_BLOCKS, join(directory, 'new'))).rejects.toThrow('at least 1000 km are expected');
  });

  it('is imported with allowsFewerRoads', async () => {
    const { cities } = await importBlocks(CUT_BLOCKS, join(directory, 'allowed'), { allowsFewerRoads: true });
    expect(cities.medina.roadLengthKm).toBeLessThan(manifest.cities.medina.roadLengthKm * 0.6);
  });
});

it('refuses a city without roads even with allowsFewerRoads', async () => {
  await expect(importBlocks(BLOCKS.slice(0, -2), DATASET_DIRECTORY, { allowsFewerRoads: true })).rejects.toThrow(
    'no roads in medina',
  );
});
