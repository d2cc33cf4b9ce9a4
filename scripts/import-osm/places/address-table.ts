import { toLatLng } from '@darbak/core/geo';
import Flatbush from 'flatbush';
import type { AddressTable } from '@functions/dataset/place-address';
import type { Candidate } from './candidates';
import type { Street } from './streets';

function buildSegmentIndex(coordinates: Float32Array): Uint8Array | null {
  if (coordinates.length === 0) return null;
  const index = new Flatbush(coordinates.length / 4, undefined, Float32Array);
  for (let offset = 0; offset < coordinates.length; offset += 4) {
    const [startLat, startLng, endLat, endLng] = coordinates.subarray(offset, offset + 4);
    index.add(
      Math.min(startLng, endLng),
      Math.min(startLat, endLat),
      Math.max(startLng, endLng),
      Math.max(startLat, endLat),
    );
  }
  index.finish();
  return new Uint8Array(index.data);
}

export function buildAddressTable(streets: Street[], districts: Candidate[]): AddressTable {
  const streetIndexes: number[] = [];
  const coordinates: number[] = [];
  streets.forEach(({ ways }, streetIndex) => {
    for (const { nodes } of ways) {
      for (let end = 1; end < nodes.length; end++) {
        streetIndexes.push(streetIndex);
        coordinates.push(nodes[end - 1].lat, nodes[end - 1].lng, nodes[end].lat, nodes[end].lng);
      }
    }
  });
  const segmentCoordinates = Float32Array.from(coordinates);
  return {
    streetNames: streets.map(({ names }) => names[0]),
    segmentStreet: Uint32Array.from(streetIndexes),
    segmentCoordinates,
    segmentIndex: buildSegmentIndex(segmentCoordinates),
    districts: districts.map(({ names, outline, lat, lng }) => ({
      name: names[0],
      lat,
      lng,
      outline: outline.map((way) => way.map(toLatLng)),
    })),
  };
}
