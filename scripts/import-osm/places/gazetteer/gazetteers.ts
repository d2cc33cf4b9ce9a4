import { CITIES, type CityId, type RegionId } from '@darbak/core/cities';
import { uniqBy } from 'es-toolkit';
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
function isDescription(name: string): boolean {
  return getParsedName(name).words.every(
    ({ isHead, stem }) => isHead || (listSynonyms(stem).length > 0 && !findTown(stem)),
  );
}

/** Lists the name keys of the well-known places outside `region`, each with its city. */
export function listRemoteCities(region: RegionId): [string, CityId][] {
  const cities = (Object.keys(GAZETTEERS) as CityId[]).filter((city) => CITIES[city].region !== region);
  const entries = cities.flatMap((city) => {
    const { landmarks, places } = GAZETTEERS[city];
    const names = [...listNames(landmarks), ...listNames(places).filter((name) => !isDescription(name))];
    return names.map((name): [string, CityId] => [getFullKey(name), city]);
  });
  return uniqBy(entries, ([key]) => key);
}
