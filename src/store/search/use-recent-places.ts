import { placeSchema, type Place } from '@darbak/core/api/search';
import { uniqBy } from 'es-toolkit';
import { createPersistedStore } from '../storage/persistence';
import { createListSchema } from '../storage/record-format';

const MAX_RECENT_PLACES = 8;

export const useRecentPlaces = createPersistedStore('recent-places', {
  schemas: { places: createListSchema(placeSchema) },
  initialState: { places: [] },
});

export function addRecentPlace(place: Place): void {
  useRecentPlaces.setState(({ places }) => ({
    places: uniqBy([placeSchema.parse(place), ...places], ({ providerId }) => providerId).slice(0, MAX_RECENT_PLACES),
  }));
}

export function updateRecentPlaces(updatePlace: (place: Place) => Place): void {
  useRecentPlaces.setState(({ places }) => ({ places: places.map(updatePlace) }));
}

export function clearRecentPlaces(): void {
  useRecentPlaces.setState({ places: [] });
}
