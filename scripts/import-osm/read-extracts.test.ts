import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { CITIES } from '@darbak/core/cities';
import { noop } from 'es-toolkit';
import { encodeDataBlock, encodeHeaderBlock } from '@test/support/pbf-writer';
import { mergeRegionElements } from './osm/extract';
import { readExtracts } from './read-extracts';

const directory = mkdtempSync(join(tmpdir(), 'darbak-'));
afterAll(() => rmSync(directory, { recursive: true }));

const { lat, lng } = CITIES.riyadh.centre;
const EXTRACT = Buffer.concat([
  encodeHeaderBlock(),
  encodeDataBlock([
    { type: 'node', id: 1, lat, lon: lng, tags: { amenity: 'fuel' } },
    { type: 'node', id: 2, lat, lon: lng + 0.01 },
    { type: 'node', id: 3, lat: 20, lon: 45, tags: { amenity: 'fuel' } },
    { type: 'way', id: 1, refs: [1, 2, 3], tags: { highway: 'primary' } },
    { type: 'way', id: 2, refs: [1, 2, 1] },
    { type: 'relation', id: 1, members: [{ type: 'way', ref: 2, role: 'outer' }], tags: { shop: 'mall', name: 'مول' } },
  ]),
]);

async function readRiyadh(...contents: Buffer[]) {
  const paths = contents.map((_, index) => join(directory, `${index}.osm.pbf`));
  paths.forEach((path, index) => writeFileSync(path, contents[index]));
  const extracts = await readExtracts(paths, noop);
  return mergeRegionElements(extracts.map(({ riyadh }) => riyadh));
}

it('keeps only what lies in the cities', async () => {
  expect(await readRiyadh(EXTRACT)).toMatchObject({
    nodes: [{ id: 1 }],
    ways: [{ nodes: [{ id: 1 }, { id: 2 }] }],
  });
});

it('keeps a node whose only tag is an access tag', async () => {
  const block = encodeDataBlock([{ type: 'node', id: 1, lat, lon: lng, tags: { motor_vehicle: 'no' } }]);
  expect((await readRiyadh(Buffer.concat([encodeHeaderBlock(), block]))).nodes).toHaveLength(1);
});

it('reads a multipolygon as an area', async () => {
  expect((await readRiyadh(EXTRACT)).areas).toMatchObject([{ tags: { shop: 'mall' } }]);
});

it('counts an element of overlapping files once', async () => {
  expect(await readRiyadh(EXTRACT, EXTRACT)).toEqual(await readRiyadh(EXTRACT));
});

it.each([
  ['a truncated file', EXTRACT.subarray(0, -20), 'it is truncated'],
  ['a damaged file', Buffer.from(EXTRACT).fill(0, EXTRACT.length - 40), 'it is damaged'],
  ['an XML file', Buffer.from('<?xml version="1.0"?><osm></osm>'), 'it is not an .osm.pbf file'],
  ['an empty file', Buffer.alloc(0), 'it is not an .osm.pbf file'],
])('names the fault of %s', async (_, content, message) => {
  await expect(readRiyadh(content)).rejects.toThrow(message);
});
