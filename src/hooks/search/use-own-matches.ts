import type { Place } from '@darbak/core/api/search';
import { useState } from 'react';
import { matchOwnPlaces } from '@/lib/search/own-places';
import { useFavourites } from '@/store/favourites/use-favourites';
import { useRecentPlaces } from '@/store/search/use-recent-places';

/** The saved and recent places that match `text`. They change only with `text`, so starring a row does not move it. */
export function useOwnMatches(text: string): Place[] {
  const savedPlaces = useFavourites((state) => state.places);
  const recentPlaces = useRecentPlaces((state) => state.places);
  const [matches, setMatches] = useState<{ text: string; places: Place[] }>({ text: '', places: [] });
  if (matches.text !== text) setMatches({ text, places: matchOwnPlaces([...savedPlaces, ...recentPlaces], text) });
  return matches.places;
}
