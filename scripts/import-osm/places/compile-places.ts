import type { RegionId } from '@darbak/core/cities';
import { writeDatasetFile } from '@functions/dataset/dataset-files';
import type { PlaceRecord } from '@functions/dataset/place-files';
import type { RoadGraph } from '@functions/dataset/road-graph';
import type { RegionElements } from '../osm/elements';
import { buildAddressTable } from './address-table';
import { buildPlaces } from './build-places';
import { listCandidates } from './candidates';
import { listStreets } from './streets';

/** Writes the region's files for search into `directory`. The import prints each of `warnings` on a line. */
export function compilePlaces(
  directory: string,
  region: RegionId,
  elements: RegionElements,
  graph: RoadGraph,
): { places: PlaceRecord[]; warnings: string[] } {
  const places = buildPlaces(elements, graph);
  writeDatasetFile(directory, region, 'places', places);
  const districts = listCandidates(elements).filter(({ kind }) => kind === 'district');
  writeDatasetFile(directory, region, 'addresses', buildAddressTable(listStreets(elements.ways), districts));
  return { places, warnings: [] };
}
