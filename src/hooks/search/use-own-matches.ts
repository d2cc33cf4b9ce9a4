import type { Place } from '@darbak/core/api/search';
import { useState } from 'react';
import { listAliasedPlaces } from '@/i18n/commute-text';
import { matchOwnPlaces } from '@/lib/search/own-places';
import { useCommute } from '@/store/commute/use-commute';
import { useFavourites } from '@/store/favourites/use-favourites';
import { useRecentPlaces } from '@/store/search/use-recent-places';

/** The user's own places that match `text`. They change only with `text`, so starring a row does not move it. */
export function useOwnMatches(text: string): Place[] {
  const commutePlaces = listAliasedPlaces(useCommute());
  const savedPlaces = useFavourites((state) => state.places);
  const recentPlaces = useRecentPlaces((state) => state.places);
  const [matches, setMatches] = useState<{ text: string; places: Place[] }>({ text: '', places: [] });
  const ownPlaces = [...commutePlaces, ...savedPlaces, ...recentPlaces];
  if (matches.text !== text) setMatches({ text, places: matchOwnPlaces(ownPlaces, text) });
  return matches.places;
}
