import { CITIES, type CityId, type RegionId } from '@darbak/core/cities';
import { uniqBy } from 'es-toolkit';
import { getFullKey } from '../parsed-names';
import { parseNames, type CityGazetteer } from './city-gazetteer';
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

/** Lists the name keys of the well-known places outside `region`, each with its city. */
export function listRemoteCities(region: RegionId): [string, CityId][] {
  const cities = (Object.keys(GAZETTEERS) as CityId[]).filter((city) => CITIES[city].region !== region);
  const entries = cities.flatMap((city) =>
    [...GAZETTEERS[city].landmarks, ...GAZETTEERS[city].places].flatMap(([, names]) =>
      parseNames(names).allNames.map((name): [string, CityId] => [getFullKey(name), city]),
    ),
  );
  return uniqBy(entries, ([key]) => key);
}
