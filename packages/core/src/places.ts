import type { Address } from './api/address';
import type { Place } from './api/search';
import { toLatLng, type LatLng } from './geo';
import { addRoadWord } from './road-words';

const PINNED_ID_PREFIX = 'point/';

/** Distinguishes pins while their addresses are unknown. */
function getDefaultName({ lat, lng }: LatLng): string {
  return `موقع ${lat.toFixed(4)}، ${lng.toFixed(4)}`;
}

/** Returns a place for a point that is not in the dataset, such as a dropped pin or pasted coordinates. */
export function createPinnedPlace({ lat, lng }: LatLng, name = getDefaultName({ lat, lng })): Place {
  const providerId = `${PINNED_ID_PREFIX}${lat.toFixed(5)},${lng.toFixed(5)}`;
  return { providerId, name, category: 'other', kind: 'location', district: null, accessPoint: null, lat, lng };
}

export function getRoutingPoint(place: Place): LatLng {
  return place.accessPoint ?? toLatLng(place);
}

export function isPinnedPlace({ providerId }: Place): boolean {
  return providerId.startsWith(PINNED_ID_PREFIX);
}

/** True for a pin that has neither an address nor a name from the user. */
export function isUnnamedPin(place: Place): boolean {
  return isPinnedPlace(place) && place.name === getDefaultName(place);
}

function getAddressName({ street, district }: Address): string | null {
  if (street === null) return district && `موقع في ${district}`;
  return district === null ? addRoadWord(street) : `${addRoadWord(street)}، ${district}`;
}

/** Names an unnamed pin by `address`. Any other place is returned unchanged. */
export function applyAddress<Pin extends Place>(place: Pin, address: Address): Pin {
  return isUnnamedPin(place) ? { ...place, ...address, name: getAddressName(address) ?? getDefaultName(place) } : place;
}
