import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { TrafficGeometry } from '@darbak/core/api/traffic';
import type { CityId, RegionId } from '@darbak/core/cities';
import { Decoder } from 'cbor-x/decode';
import { Encoder } from 'cbor-x/encode';
import type { LandmarkTable } from './landmark-table';
import type { PlaceFiles } from './place-files';
import type { RoadGraph } from './road-graph';
import type { SegmentTable } from './segment-table';

/** Increase this with any change to `Manifest` or to a type in `DatasetFiles`. */
export const DATASET_FORMAT_VERSION = 2;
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

export interface RegionFiles extends PlaceFiles {
  graph: RoadGraph;
  landmarks: LandmarkTable;
  segments: SegmentTable;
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
