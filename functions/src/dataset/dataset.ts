import type { TrafficGeometry } from '@darbak/core/api/traffic';
import { CITY_IDS, type CityId, type RegionId } from '@darbak/core/cities';
import { memoize } from 'es-toolkit';
import { readDatasetFile, readManifest, type Manifest, type RegionFiles } from './dataset-files';
import type { LandmarkTable } from './landmark-table';
import type { PlaceRecord } from './place-files';
import type { RoadGraph } from './road-graph';
import type { SegmentTable } from './segment-table';

/** A compiled dataset. `get` methods read a file on first use and keep it; `read` methods keep nothing. */
export interface Dataset {
  manifest: Manifest;
  getGraph(region: RegionId): RoadGraph;
  getLandmarks(region: RegionId): LandmarkTable;
  getSegments(region: RegionId): SegmentTable;
  readPlaces(region: RegionId): PlaceRecord[];
  readFile<Kind extends keyof RegionFiles>(region: RegionId, kind: Kind): RegionFiles[Kind];
  readGeometry(city: CityId): TrafficGeometry;
}

export function openDataset(directory: string): Dataset {
  const manifest = readManifest(directory);
  const { datasetVersion } = manifest;
  return {
    manifest,
    // The decoder leaves an object of this many fields in V8's slow dictionary mode. A copy has fast properties.
    getGraph: memoize((region: RegionId) => ({ ...readDatasetFile(directory, region, 'graph') })),
    getLandmarks: memoize((region: RegionId) => readDatasetFile(directory, region, 'landmarks')),
    getSegments: memoize((region: RegionId) => readDatasetFile(directory, region, 'segments')),
    readPlaces: (region) => readDatasetFile(directory, region, 'places'),
    readFile: (region, kind) => readDatasetFile<keyof RegionFiles>(directory, region, kind) as RegionFiles[typeof kind],
    readGeometry: (city) => ({ city, datasetVersion, ...readDatasetFile(directory, city, 'geometry') }),
  };
}

export function findSegmentCity({ cities }: Manifest, segmentId: number): CityId | undefined {
  return CITY_IDS.find((city) => {
    const index = segmentId - cities[city].firstSegmentId;
    return index >= 0 && index < cities[city].segmentCount;
  });
}
