import { REGION_IDS } from '@darbak/core/cities';
import { getBearingDeg, movePoint, toPosition, type LatLng } from '@darbak/core/geo';
import { decodePolyline } from '@darbak/core/polyline';
import { readDatasetFile } from '@functions/dataset/dataset-files';
import { isEqual, maxBy, partition } from 'es-toolkit';
import type { Feature, FeatureCollection } from 'geojson';

const SEA_WIDTH_M = 80_000;

function joinLines(lines: LatLng[][]): LatLng[][] {
  const remaining = new Set(lines);
  for (const line of remaining) {
    const findNext = (): LatLng[] | undefined =>
      [...remaining].find((other) => other !== line && isEqual(other[0], line.at(-1)));
    for (let next = findNext(); next; next = findNext()) {
      line.push(...next.slice(1));
      remaining.delete(next);
    }
  }
  return [...remaining];
}

/** Closes the longest open coastline far out on its seaward side. Closed coastlines are islands. */
function createSea(coastlines: string[]): Feature[] {
  const [islands, shores] = partition(joinLines(coastlines.map(decodePolyline)), (line) =>
    isEqual(line[0], line.at(-1)),
  );
  const shore = maxBy(shores, (line) => line.length);
  if (!shore) return [];
  const [start, end] = [shore[0], shore[shore.length - 1]];
  const offshoreCorners = [end, start].map((point) => movePoint(point, getBearingDeg(start, end) + 90, SEA_WIDTH_M));
  const coordinates = [[...shore, ...offshoreCorners, start], ...islands].map((ring) => ring.map(toPosition));
  return [{ type: 'Feature', properties: {}, geometry: { type: 'Polygon', coordinates } }];
}

/** Returns the sea as polygons and the districts as named points. */
export function buildOverlayFeatures(datasetDirectory: string): FeatureCollection {
  const features = REGION_IDS.flatMap((region) => [
    ...createSea(readDatasetFile(datasetDirectory, region, 'coastlines')),
    ...readDatasetFile(datasetDirectory, region, 'places')
      .filter(({ kind }) => kind === 'district')
      .map((district): Feature => ({
        type: 'Feature',
        properties: { name: district.names[0] },
        geometry: { type: 'Point', coordinates: toPosition(district) },
      })),
  ]);
  return { type: 'FeatureCollection', features };
}
