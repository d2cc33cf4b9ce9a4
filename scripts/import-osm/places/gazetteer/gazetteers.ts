import { CITIES, type CityId, type RegionId } from '@darbak/core/cities';
import { partition, uniqBy } from 'es-toolkit';
import { listSynonyms } from '@functions/search/vocabulary/synonyms';
import { findTown } from '@functions/search/vocabulary/towns';
import { getFullKey, getParsedName } from '../parsed-names';
import { parseNames, type CityGazetteer, type GazetteerRow } from './city-gazetteer';
import { DAMMAM } from './dammam';
import { JEDDAH } from './jeddah';
import { MECCA } from './mecca';
import { MEDINA } from './medina';
import { RIYADH } from './riyadh';

/** From a third city, a name that two cities share («الحرم») means the earlier one. */
export const GAZETTEERS: Record<CityId, CityGazetteer> = {
  mecca: MECCA,
  medina: MEDINA,
  riyadh: RIYADH,
  jeddah: JEDDAH,
  dammam: DAMMAM,
};

function listNames(rows: GazetteerRow[]): string[] {
  return rows.flatMap(([, names]) => parseNames(names).allNames);
}

/** True for a name that any city may have, such as «سوق السمك» or «مستشفى العيون». */
function isGenericName(name: string): boolean {
  return getParsedName(name).words.every(
    ({ isHead, stem }) => isHead || (listSynonyms(stem).length > 0 && !findTown(stem)),
  );
}

function listNameKeys(city: CityId): string[] {
  const { landmarks, places } = GAZETTEERS[city];
  return [...listNames(landmarks), ...listNames(places).filter((name) => !isGenericName(name))].map(getFullKey);
}

/** Lists the name keys that only well-known places outside `region` have, each with its city. */
export function listRemoteCities(region: RegionId): [string, CityId][] {
  const [localCities, remoteCities] = partition(
    Object.keys(GAZETTEERS) as CityId[],
    (city) => CITIES[city].region === region,
  );
  const localKeys = new Set(localCities.flatMap(listNameKeys));
  const entries = remoteCities.flatMap((city) => listNameKeys(city).map((key): [string, CityId] => [key, city]));
  return uniqBy(entries, ([key]) => key).filter(([key]) => !localKeys.has(key));
}
