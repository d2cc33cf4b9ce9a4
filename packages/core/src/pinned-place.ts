import type { Place } from './api/search';
import type { LatLng } from './geo';

/** Returns a place for a point that is not in the dataset, such as a dropped pin or pasted coordinates. */
export function createPinnedPlace({ lat, lng }: LatLng, name = 'موقع على الخريطة'): Place {
  const providerId = `point/${lat.toFixed(5)},${lng.toFixed(5)}`;
  return { providerId, name, category: 'other', kind: 'location', district: null, accessPoint: null, lat, lng };
}
