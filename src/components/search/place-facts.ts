import type { Place } from '@darbak/core/api/search';
import { CITIES, findCity, findNearestCity } from '@darbak/core/cities';
import type { LatLng } from '@darbak/core/geo';
import { getDisplayKind, PLACE_KINDS } from '@darbak/core/place-kinds';
import { isPinnedPlace, isUnnamedPin } from '@darbak/core/places';
import { addRoadWord } from '@darbak/core/road-words';
import { foldText, isolateBidi } from '@darbak/core/text';
import { compact } from 'es-toolkit';
import { t } from '@/i18n';
import { formatCoordinates, joinFacts } from '@/i18n/format';

function formatOtherCity(place: Place, origin: LatLng): string | null {
  const city = findCity(place);
  if (city === null) return t('common.outsideCities');
  return city === findNearestCity(origin) ? null : CITIES[city].name;
}

/** Also removes spaces, because a name such as عبد العزيز is written with and without one. */
function foldName(name: string): string {
  return foldText(name).replaceAll(' ', '');
}

/** Returns the kind, street and district that the name lacks. When it has them all, returns one general fact. */
function listFacts(place: Place): string[] {
  const isPin = isPinnedPlace(place);
  const kindLabel = PLACE_KINDS[getDisplayKind(place)].label;
  const facts = compact([!isPin && kindLabel, place.street && addRoadWord(place.street), place.district]);
  const newFacts = facts.filter((fact) => !foldName(place.name).includes(foldName(fact)));
  if (newFacts.length > 0) return newFacts.map(isolateBidi);
  if (!isPin) return [kindLabel];
  return [isUnnamedPin(place) ? t('search.pin') : formatCoordinates(place)];
}

/** Returns the line under a place's name, which ends with its city when that is not the city of `origin`. */
export function formatPlaceFacts(place: Place, origin: LatLng | undefined): string {
  return joinFacts(...listFacts(place), origin && formatOtherCity(place, origin));
}
