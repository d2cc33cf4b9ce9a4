import type { Place } from './api/search';
import { toLatLng, type LatLng } from './geo';

const PINNED_ID_PREFIX = 'point/';

/** Returns a place for a point that is not in the dataset, such as a dropped pin or pasted coordinates. */
export function createPinnedPlace({ lat, lng }: LatLng, name = 'موقع على الخريطة'): Place {
  const providerId = `${PINNED_ID_PREFIX}${lat.toFixed(5)},${lng.toFixed(5)}`;
  return { providerId, name, category: 'other', kind: 'location', district: null, accessPoint: null, lat, lng };
}

export function getRoutingPoint(place: Place): LatLng {
  return place.accessPoint ?? toLatLng(place);
}

export function isPinnedPlace({ providerId }: Place): boolean {
  return providerId.startsWith(PINNED_ID_PREFIX);
}
