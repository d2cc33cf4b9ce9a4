import { useState } from 'react';
import { findNamedRole } from '@/i18n/commute-text';
import { listPastedRows, listSearchRows, type ResultRow } from '@/lib/search/result-rows';
import { parseSearchInput, type SearchInput } from '@/lib/search/search-input';
import { useOwnMatches } from './use-own-matches';
import { usePlaceSearch, type PlaceSearch } from './use-place-search';
import type { SearchForm } from './use-search-form';

export interface SearchOutcome {
  input: SearchInput;
  search: PlaceSearch;
  /** What the list and the map show. */
  rows: ResultRow[];
  /** Changes with each new search, but not with a further page or the user's movement. */
  searchKey: string;
  /** The index of the row whose pin was tapped last in this search. */
  tappedIndex: number | undefined;
  /** The index of the highlighted row and pin: the tapped one, or else the primary one, or else -1. */
  selectedIndex: number;
  selectPin: (rowIndex: number) => void;
}

export function useSearchOutcome({ text, category, centre }: SearchForm): SearchOutcome {
  const input = parseSearchInput(text, centre);
  const isText = input.type === 'text';
  const placeSearch = usePlaceSearch({ ...centre, category, query: isText ? input.query : undefined });
  // «الدوام» names Work, and is no misspelling of «الدواء».
  const isMisread = placeSearch.response?.isApproximate && findNamedRole(text) !== undefined;
  const search = isMisread ? { ...placeSearch, response: null } : placeSearch;
  const ownPlaces = useOwnMatches(isText && category === undefined ? text : '');
  const rows = input.type === 'locations' ? listPastedRows(input.message) : listSearchRows(ownPlaces, search.response);
  const searchKey = [text, category, centre.lat, centre.lng].join();

  const [tap, setTap] = useState<{ rowIndex: number; searchKey: string }>();
  const tappedIndex = tap?.searchKey === searchKey ? tap.rowIndex : undefined;
  const selectedIndex = tappedIndex ?? rows.findIndex((row) => row.type === 'place' && row.isPrimary);
  return {
    input,
    search,
    rows,
    searchKey,
    tappedIndex,
    selectedIndex,
    selectPin: (rowIndex) => setTap({ rowIndex, searchKey }),
  };
}
