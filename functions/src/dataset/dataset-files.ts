import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { TrafficGeometry } from '@darbak/core/api/traffic';
import type { CityId, RegionId } from '@darbak/core/cities';
import type { LatLng } from '@darbak/core/geo';
import type { PlaceKind } from '@darbak/core/place-kinds';
import { Decoder } from 'cbor-x/decode';
import { Encoder } from 'cbor-x/encode';
import type { RoadGraph } from './road-graph';

/** Increase this with any change to the types in this file or to `RoadGraph`. */
export const DATASET_FORMAT_VERSION = 1;
export const MANIFEST_FILE = 'manifest.json';

export interface CitySummary {
  /** Segment ids are unique across the dataset, and consecutive within a city. */
  firstSegmentId: number;
  segmentCount: number;
  roadLengthKm: number;
  edgeCount: number;
  placeCount: number;
}

export interface Manifest {
  formatVersion: number;
  /** A hash of the dataset's content. */
  datasetVersion: string;
  isSample: boolean;
  cities: Record<CityId, CitySummary>;
}

/** One region's traffic segments. A load of 1 means that a segment slows down as much as its city on average. */
export interface SegmentTable {
  firstSegmentId: number;
  freeFlowKmh: Uint8Array;
  morningLoad: Float32Array;
  eveningLoad: Float32Array;
  /** Midpoints. */
  lat: Float32Array;
  lng: Float32Array;
}

/** Free-flow times between every edge and a few distant edges. See routing/landmarks.ts. */
export interface LandmarkTable {
  columnCount: number;
  /** One row of `columnCount` values per edge. */
  values: Uint16Array;
}

export interface PlaceRecord extends LatLng {
  providerId: string;
  kind: PlaceKind;
  /** The display name comes first, then the translations, alternative names and brands. */
  names: string[];
  district: string | null;
  accessPoint: LatLng | null;
  /** True for an airport, campus, mall or other place that people across the city know by name. */
  isProminent: boolean;
  /** For a street, points along it as `[lat, lng, lat, lng, ...]`. Empty for other places. */
  streetCoordinates: number[];
}

interface RegionFiles {
  graph: RoadGraph;
  landmarks: LandmarkTable;
  segments: SegmentTable;
  places: PlaceRecord[];
  /** Encoded polylines with the sea on their right. */
  coastlines: string[];
}

interface DatasetFiles extends RegionFiles {
  geometry: Omit<TrafficGeometry, 'city' | 'datasetVersion'>;
}

type FileKind = keyof DatasetFiles;
type FileArea<Kind extends FileKind> = Kind extends 'geometry' ? CityId : RegionId;

export function readDatasetFile<Kind extends FileKind>(
  directory: string,
  area: FileArea<Kind>,
  kind: Kind,
): DatasetFiles[Kind] {
  // Copying lets the file's buffer be freed, which typed arrays that point into it would prevent.
  return new Decoder({ copyBuffers: true }).decode(readFileSync(join(directory, `${area}.${kind}.cbor`)));
}

export function writeDatasetFile<Kind extends FileKind>(
  directory: string,
  area: FileArea<Kind>,
  kind: Kind,
  content: DatasetFiles[Kind],
): void {
  writeFileSync(join(directory, `${area}.${kind}.cbor`), new Encoder().encode(content));
}

export function readManifest(directory: string): Manifest {
  const manifest: Manifest = JSON.parse(readFileSync(join(directory, MANIFEST_FILE), 'utf8'));
  if (manifest.formatVersion !== DATASET_FORMAT_VERSION) {
    throw new Error(
      `${directory} has formatVersion ${manifest.formatVersion}, expected ${DATASET_FORMAT_VERSION}. ` +
        'Run "npm run import:osm" again.',
    );
  }
  return manifest;
}
