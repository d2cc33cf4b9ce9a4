import { CITIES, listRegionCities, REGION_IDS, type CityId, type RegionId } from '@darbak/core/cities';
import { compileDataset } from '@scripts/import-osm/compile-dataset';
import type { OsmWay, RegionElements } from '@scripts/import-osm/osm/elements';
import { createExtract } from '@scripts/import-osm/osm/extract';
import { compact, zipObject } from 'es-toolkit';
import { SAMPLE_DATASET_DIRECTORY } from '../paths';
import { parseCoordinates, type CityTable } from './city-table';
import { connectLines } from './intersections';
import { createCentreLines, createDividedRoad } from './main-roads';
import { createPlaces } from './places';
import { createRamps } from './ramps';
import { createRing, cutAtIslands } from './roundabouts';
import { createStreetGrid } from './street-grid';
import { DAMMAM } from './tables/dammam';
import { JEDDAH } from './tables/jeddah';
import { MECCA } from './tables/mecca';
import { MEDINA } from './tables/medina';
import { RIYADH } from './tables/riyadh';

const TABLES: Record<CityId, CityTable> = {
  riyadh: RIYADH,
  jeddah: JEDDAH,
  dammam: DAMMAM,
  mecca: MECCA,
  medina: MEDINA,
};
/** Above the ids of the road nodes. */
const PLACE_IDS_PER_REGION = 1_000_000;

function createRoads(cities: CityId[]): OsmWay[] {
  const tables = cities.map((city) => TABLES[city]);
  const centreLines = createCentreLines(tables);
  const roundaboutCentres = tables.flatMap(({ roundabouts }) => parseCoordinates(roundabouts));
  const lines = [
    ...centreLines.flatMap(createDividedRoad),
    ...createRamps(centreLines),
    ...roundaboutCentres.map(createRing),
    ...cities.flatMap((city) => createStreetGrid(TABLES[city], CITIES[city].centre, centreLines)),
  ];
  return connectLines(lines)
    .flatMap((way) => cutAtIslands(way, roundaboutCentres))
    .map((way, index) => ({ ...way, id: index + 1 }));
}

function createRegionElements(region: RegionId, regionIndex: number): RegionElements {
  const cities = listRegionCities(region);
  const tables = cities.map((city) => TABLES[city]);
  const coastlines = compact(tables.map(({ coastline }) => coastline)).map((coastline): OsmWay => ({
    id: 0,
    tags: { natural: 'coastline' },
    nodes: parseCoordinates(coastline).map((point) => ({ id: 0, ...point })),
  }));
  const firstPlaceId = (regionIndex + 1) * PLACE_IDS_PER_REGION;
  return {
    nodes: tables.flatMap(createPlaces).map((place, index) => ({ id: firstPlaceId + index, ...place })),
    ways: [...createRoads(cities), ...coastlines],
    areas: [],
    restrictions: [],
  };
}

export async function buildSampleDataset(): Promise<void> {
  const elements = zipObject([...REGION_IDS], REGION_IDS.map(createRegionElements));
  // These regions are so small that more threads would cost more time to start than they save.
  const options = { outputDirectory: SAMPLE_DATASET_DIRECTORY, isSample: true, allowsFewerRoads: true, threadCount: 1 };
  await compileDataset([createExtract(elements)], options);
}
