import { getBoundsAround, getDistanceM, projectOntoSegment, type LatLng } from '@darbak/core/geo';
import { minBy } from 'es-toolkit';
import Flatbush from 'flatbush';
import { isInOutline, type Outline } from './place-outline';
import { createPointIndex } from './place-point-index';

/** One region's named streets, as straight segments, and its districts. */
export interface AddressTable {
  streetNames: string[];
  /** For each segment, an index into `streetNames`. */
  segmentStreet: Uint32Array;
  /** For each segment, `[startLat, startLng, endLat, endLng]`. */
  segmentCoordinates: Float32Array;
  /** A serialized Flatbush index of the segments' bounding boxes, or null when there are no segments. */
  segmentIndex: Uint8Array | null;
  districts: (LatLng & { name: string; outline: Outline })[];
}

export interface AddressFinder {
  findStreet(point: LatLng): string | null;
  findDistrict(point: LatLng): string | null;
}

/** The narrow search is enough for most points, and is much cheaper. */
const STREET_SEARCH_RADII_M = [60, 300];
const MAX_DISTRICT_DISTANCE_M = 3500;

export function createAddressFinder(table: AddressTable): AddressFinder {
  const segmentIndex = table.segmentIndex && Flatbush.from(new Uint8Array(table.segmentIndex).buffer);
  const findNearbyDistricts = createPointIndex(table.districts);

  function getSegmentDistanceM(point: LatLng, segment: number): number {
    const [startLat, startLng, endLat, endLng] = table.segmentCoordinates.subarray(4 * segment, 4 * segment + 4);
    return projectOntoSegment(point, { lat: startLat, lng: startLng }, { lat: endLat, lng: endLng }).distanceM;
  }

  function findStreet(point: LatLng): string | null {
    for (const radiusM of STREET_SEARCH_RADII_M) {
      const { west, south, east, north } = getBoundsAround(point, radiusM);
      const segments = segmentIndex?.search(west, south, east, north) ?? [];
      const nearest = minBy(segments, (segment) => getSegmentDistanceM(point, segment));
      if (nearest !== undefined && getSegmentDistanceM(point, nearest) <= radiusM) {
        return table.streetNames[table.segmentStreet[nearest]];
      }
    }
    return null;
  }

  /** A district's boundary decides where the data has one, and otherwise the nearest district's centre. */
  function findDistrict(point: LatLng): string | null {
    const districts = findNearbyDistricts(point, MAX_DISTRICT_DISTANCE_M);
    const district =
      districts.find(({ outline }) => isInOutline(point, outline)) ??
      minBy(districts, (centre) => getDistanceM(point, centre));
    return district?.name ?? null;
  }

  return { findStreet, findDistrict };
}
