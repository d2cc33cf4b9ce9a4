import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { CITIES } from '@darbak/core/cities';
import { noop } from 'es-toolkit';
import { encodeDataBlock, encodeHeaderBlock } from '@test/support/pbf-writer';
import { compileDataset } from './compile-dataset';
import { readExtracts } from './osm/read-extracts';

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

function readBytes(...contents: Buffer[]) {
  const paths = contents.map((_, index) => join(directory, `${index}.osm.pbf`));
  paths.forEach((path, index) => writeFileSync(path, contents[index]));
  return readExtracts(paths, noop);
}

it('keeps only what lies in the cities', async () => {
  expect((await readBytes(EXTRACT)).riyadh).toMatchObject({
    nodes: [{ id: 1 }],
    ways: [{ nodes: [{ id: 1 }, { id: 2 }] }],
  });
});

it('reads a multipolygon as an area', async () => {
  expect((await readBytes(EXTRACT)).riyadh.areas).toMatchObject([{ tags: { shop: 'mall' } }]);
});

it('counts an element of overlapping files once', async () => {
  expect(await readBytes(EXTRACT, EXTRACT)).toEqual(await readBytes(EXTRACT));
});

it.each([
  ['a truncated file', EXTRACT.subarray(0, -20), 'it is truncated'],
  ['a damaged file', Buffer.from(EXTRACT).fill(0, EXTRACT.length - 40), 'it is damaged'],
  ['an XML file', Buffer.from('<?xml version="1.0"?><osm></osm>'), 'it is not an .osm.pbf file'],
  ['an empty file', Buffer.alloc(0), 'it is not an .osm.pbf file'],
])('names the fault of %s', async (_, content, message) => {
  await expect(readBytes(content)).rejects.toThrow(message);
});

it('names the cities without roads and leaves outputDirectory as it was', async () => {
  const elements = await readBytes(EXTRACT);
  const filesBefore = readdirSync(directory);
  expect(() => compileDataset(elements, { outputDirectory: directory, isSample: false })).toThrow(
    'no roads in jeddah, dammam, mecca, medina',
  );
  expect(readdirSync(directory)).toEqual(filesBefore);
});
