import type { Place } from '@darbak/core/api/search';
import { CITIES, findCity, findNearestCity } from '@darbak/core/cities';
import type { LatLng } from '@darbak/core/geo';
import { getDisplayKind, PLACE_KINDS } from '@darbak/core/place-kinds';
import { isPinnedPlace, isUnnamedPin } from '@darbak/core/places';
import { isolateBidi } from '@darbak/core/text';
import { compact } from 'es-toolkit';
import { t } from '@/i18n';
import { formatCoordinates, joinFacts } from '@/i18n/format';

function formatOtherCity(place: Place, origin: LatLng): string | null {
  const city = findCity(place);
  if (city === null) return t('common.outsideCities');
  return city === findNearestCity(origin) ? null : CITIES[city].name;
}

/** Returns the line under a place's name: its kind, street and district where the name lacks them, and another city. */
export function formatPlaceFacts(place: Place, origin: LatLng | undefined): string {
  const isPin = isPinnedPlace(place);
  const kindLabel = isPin ? null : PLACE_KINDS[getDisplayKind(place)].label;
  const facts = compact([kindLabel, place.street, place.district]).filter((fact) => !place.name.includes(fact));
  const pinFact = isUnnamedPin(place) ? t('search.pin') : formatCoordinates(place);
  return joinFacts(
    isPin && facts.length === 0 && pinFact,
    ...facts.map(isolateBidi),
    origin && formatOtherCity(place, origin),
  );
}
