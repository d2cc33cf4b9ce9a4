import type { RegionId } from '@darbak/core/cities';
import { writeDatasetFile } from '@functions/dataset/dataset-files';
import type { PlaceRecord } from '@functions/dataset/place-files';
import type { RoadGraph } from '@functions/dataset/road-graph';
import type { RegionElements } from '../osm/elements';
import { buildPlaces } from './build-places';

/** Writes the region's files for search into `directory`. The import prints each of `warnings` on a line. */
export function compilePlaces(
  directory: string,
  region: RegionId,
  elements: RegionElements,
  graph: RoadGraph,
): { places: PlaceRecord[]; warnings: string[] } {
  const places = buildPlaces(elements, graph);
  writeDatasetFile(directory, region, 'places', places);
  return { places, warnings: [] };
}
