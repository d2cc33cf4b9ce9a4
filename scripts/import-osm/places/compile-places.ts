import type { RegionId } from '@darbak/core/cities';
import { writeDatasetFile } from '@functions/dataset/dataset-files';
import type { PlaceRecord } from '@functions/dataset/place-files';
import type { RoadGraph } from '@functions/dataset/road-graph';
import type { RegionElements } from '../osm/elements';
import { buildPlaces } from './build-places';
import { listRemoteCities } from './gazetteer/gazetteers';
import { getParsedName } from './parsed-names';
import { buildSearchTable } from './search-table';

/** Writes the region's files for search into `directory`. The import prints each of `warnings` on a line. */
export function compilePlaces(
  directory: string,
  region: RegionId,
  elements: RegionElements,
  graph: RoadGraph,
): { places: PlaceRecord[]; warnings: string[] } {
  const { places, addresses, warnings } = buildPlaces(region, elements, graph);
  writeDatasetFile(directory, region, 'places', places);
  writeDatasetFile(directory, region, 'addresses', addresses);
  writeDatasetFile(directory, region, 'search', buildSearchTable(places, listRemoteCities(region)));
  getParsedName.cache.clear();
  return { places, warnings };
}
