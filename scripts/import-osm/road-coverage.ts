import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { CITY_IDS } from '@darbak/core/cities';
import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { MANIFEST_FILE } from '@functions/dataset/dataset-files';
import type { CityCounts } from './compile-region';
import { ImportError } from './import-error';

export const FEWER_ROADS_OPTION = 'allow-fewer-roads';

/** The main roads alone of the smallest city are twice as long. */
const MIN_ROAD_LENGTH_KM = 1000;
/** Edits to the map change a city's road length by far less between two imports. */
const MIN_SHARE_OF_PREVIOUS = 0.85;

/** The part of the manifest that every format version has. */
const roadLengthsSchema = z.object({ cities: z.record(z.string(), z.object({ roadLengthKm: z.number() })) });

export function assertCitiesHaveRoads(cityCounts: CityCounts[]): void {
  const coveredCities = cityCounts.filter(({ roadLengthKm }) => roadLengthKm > 0).map(({ city }) => city);
  const emptyCities = CITY_IDS.filter((city) => !coveredCities.includes(city));
  if (emptyCities.length === 0) return;
  throw new ImportError(
    `The input has no roads in ${emptyCities.join(', ')}, or none that connect to the rest of the region. ` +
      'It must cover all five cities.',
  );
}

/** A file that is cut at a block boundary is still a valid `.osm.pbf`, so only the length of its roads shows the fault. */
export function assertRoadLengthsArePlausible(cityCounts: CityCounts[], previousDirectory: string): void {
  const [, previous] = attempt(() =>
    roadLengthsSchema.parse(JSON.parse(readFileSync(join(previousDirectory, MANIFEST_FILE), 'utf8'))),
  );
  const faults = cityCounts.flatMap(({ city, roadLengthKm }) => {
    const previousKm = previous?.cities[city]?.roadLengthKm ?? 0;
    const fault = `${city} has ${roadLengthKm} km of roads`;
    if (roadLengthKm < previousKm * MIN_SHARE_OF_PREVIOUS) {
      return `${fault}, but ${previousKm} km in the dataset being replaced.`;
    }
    return roadLengthKm < MIN_ROAD_LENGTH_KM ? `${fault}; at least ${MIN_ROAD_LENGTH_KM} km are expected.` : [];
  });
  if (faults.length === 0) return;
  throw new ImportError(
    [
      ...faults,
      `${previousDirectory} is unchanged. An input file may be incomplete; download it again.`,
      `If this is intended, run: npm run import:osm -- --${FEWER_ROADS_OPTION} FILE.osm.pbf...`,
    ].join('\n'),
  );
}
