import { createReadStream } from 'node:fs';
import type { TransformCallback } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import type { OsmMember, Tags } from './elements';

export type PbfElement =
  | { type: 'node'; id: number; lat: number; lon: number; tags?: Tags }
  | { type: 'way'; id: number; refs: number[]; tags?: Tags }
  | { type: 'relation'; id: number; members: OsmMember[]; tags?: Tags };

const SIGNATURE = 'OSMHeader';
const SIGNATURE_SEARCH_BYTES = 32;

/** The parser throws from its stream callbacks, which would end the process. This makes those stream errors. */
class PbfParser extends OSMTransform {
  _transform(chunk: Buffer, encoding: BufferEncoding, callback: TransformCallback): void {
    try {
      super._transform(chunk, encoding, callback);
    } catch (cause) {
      callback(new Error('it is damaged', { cause }));
    }
  }

  _flush(callback: TransformCallback): void {
    try {
      super._flush(callback);
    } catch (cause) {
      callback(new Error('it is truncated; download it again', { cause }));
    }
  }
}

/** Streams the elements of an `.osm.pbf` file. `onProgress` receives the size in bytes of each chunk read. */
export async function readPbf(
  path: string,
  onElement: (element: PbfElement) => void,
  onProgress: (byteCount: number) => void,
): Promise<void> {
  const header = await buffer(createReadStream(path, { end: SIGNATURE_SEARCH_BYTES }));
  if (!header.includes(SIGNATURE)) throw new Error('it is not an .osm.pbf file');

  const file = createReadStream(path).on('data', (chunk) => onProgress(chunk.length));
  await pipeline(file, new PbfParser(), async (blocks: AsyncIterable<PbfElement[]>) => {
    for await (const elements of blocks) elements.forEach(onElement);
  });
}
