import type { Place, SearchResponse } from '@darbak/core/api/search';
import type { ParsedMessage, UnreadLine } from '@darbak/core/locations/message';
import type { LocationCaveat } from '@darbak/core/locations/reading';
import { createPinnedPlace } from '@darbak/core/places';
import { compact, differenceBy } from 'es-toolkit';

interface PlaceRow {
  type: 'place';
  place: Place;
  /** The server's distance from the centre of the search, by which the list is ordered. */
  distanceM?: number;
  /** True for the one place that the text denotes. */
  isPrimary?: boolean;
  note?: string;
  caveat?: LocationCaveat;
}

type Section = 'own' | 'bestMatch' | 'nearest' | 'pasted' | 'unread';

export type ResultRow =
  PlaceRow | { type: 'title'; section: Section; rowCount: number } | { type: 'unread'; line: UnreadLine };

function createSection(section: Section, rows: ResultRow[]): ResultRow[] {
  return rows.length === 0 ? [] : [{ type: 'title', section, rowCount: rows.length }, ...rows];
}

function createPlaceRows(
  places: (Place & { distanceM?: number })[],
  shownPlaces: Place[],
  isPrimary = false,
): PlaceRow[] {
  const newPlaces = differenceBy(places, shownPlaces, ({ providerId }) => providerId);
  return newPlaces.map((place) => ({ type: 'place', place, distanceM: place.distanceM, isPrimary }));
}

/** Lists the user's own places, the best match and the nearest results, with each place in one section only. */
export function listSearchRows(ownPlaces: Place[], response: SearchResponse | null): ResultRow[] {
  const bestMatches = compact([response?.bestMatch]);
  const leadingRows = [
    ...createSection('own', createPlaceRows(ownPlaces, [])),
    ...createSection('bestMatch', createPlaceRows(bestMatches, ownPlaces, true)),
  ];
  const nearestRows = createPlaceRows(response?.results ?? [], [...ownPlaces, ...bestMatches]);
  return leadingRows.length === 0 ? nearestRows : [...leadingRows, ...createSection('nearest', nearestRows)];
}

/** Ordinary text apart from a single location is a greeting. Among several, it may be a missed address. */
export function listPastedRows({ locations, unreadLines }: ParsedMessage): ResultRow[] {
  const isSingle = locations.length === 1;
  const placeRows = locations.map(({ point, name, note, caveat }): PlaceRow => ({
    type: 'place',
    place: createPinnedPlace(point, name),
    isPrimary: isSingle,
    note: note === name ? undefined : note,
    caveat,
  }));
  const unreadRows = unreadLines
    .filter(({ reason }) => !isSingle || reason !== 'no_location')
    .map((line): ResultRow => ({ type: 'unread', line }));
  return [...createSection('pasted', placeRows), ...createSection('unread', unreadRows)];
}
