import { deflateSync } from 'node:zlib';
import Pbf from 'pbf';
import type { PbfElement } from '@scripts/import-osm/osm/read-pbf';

// Field numbers are those of OpenStreetMap's fileformat.proto and osmformat.proto.
const COORDINATE_SCALE = 1e7;
const MEMBER_TYPES = ['node', 'way', 'relation'];

function encodeMessage(writeFields: (pbf: Pbf) => void): Uint8Array {
  const pbf = new Pbf();
  writeFields(pbf);
  return pbf.finish();
}

function encodeBlock(type: string, content: Uint8Array): Buffer {
  const blob = encodeMessage((pbf) => {
    pbf.writeVarintField(2, content.length);
    pbf.writeBytesField(3, deflateSync(content, { level: 1 }));
  });
  const header = encodeMessage((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, blob.length);
  });
  return Buffer.concat([Buffer.from([0, 0, 0, header.length]), header, blob]);
}

function toDeltas(values: number[]): number[] {
  return values.map((value, index) => value - (values[index - 1] ?? 0));
}

export function encodeHeaderBlock(): Buffer {
  return encodeBlock(
    'OSMHeader',
    encodeMessage((pbf) => pbf.writeStringField(4, 'OsmSchema-V0.6')),
  );
}

export function encodeDataBlock(elements: PbfElement[]): Buffer {
  const strings = [''];
  const getStringId = (text = ''): number => (strings.includes(text) ? strings.indexOf(text) : strings.push(text) - 1);
  const nodes = elements.filter((element) => element.type === 'node');
  const denseNodes = encodeMessage((pbf) => {
    pbf.writePackedSVarint(1, toDeltas(nodes.map(({ id }) => id)));
    pbf.writePackedSVarint(8, toDeltas(nodes.map(({ lat }) => Math.round(lat * COORDINATE_SCALE))));
    pbf.writePackedSVarint(9, toDeltas(nodes.map(({ lon }) => Math.round(lon * COORDINATE_SCALE))));
    const tagIds = nodes.flatMap(({ tags = {} }) => [...Object.entries(tags).flat().map(getStringId), 0]);
    pbf.writePackedVarint(10, tagIds);
  });
  const encodeElement = (element: PbfElement): Uint8Array =>
    encodeMessage((pbf) => {
      pbf.writeVarintField(1, element.id);
      pbf.writePackedVarint(2, Object.keys(element.tags ?? {}).map(getStringId));
      pbf.writePackedVarint(3, Object.values(element.tags ?? {}).map(getStringId));
      if (element.type === 'way') pbf.writePackedSVarint(8, toDeltas(element.refs));
      if (element.type !== 'relation') return;
      const roleIds = element.members.map(({ role }) => getStringId(role));
      const typeIds = element.members.map(({ type }) => MEMBER_TYPES.indexOf(type));
      pbf.writePackedVarint(8, roleIds);
      pbf.writePackedSVarint(9, toDeltas(element.members.map(({ ref }) => ref)));
      pbf.writePackedVarint(10, typeIds);
    });
  const group = encodeMessage((pbf) => {
    if (nodes.length > 0) pbf.writeBytesField(2, denseNodes);
    for (const element of elements) {
      if (element.type !== 'node') pbf.writeBytesField(element.type === 'way' ? 3 : 4, encodeElement(element));
    }
  });
  const stringTable = encodeMessage((pbf) => strings.forEach((text) => pbf.writeStringField(1, text)));
  const content = encodeMessage((pbf) => {
    pbf.writeBytesField(1, stringTable);
    pbf.writeBytesField(2, group);
  });
  return encodeBlock('OSMData', content);
}
