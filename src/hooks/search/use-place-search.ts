import { MAX_QUERY_LENGTH, MIN_QUERY_LENGTH, searchEndpoint, type SearchResponse } from '@darbak/core/api/search';
import type { LatLng } from '@darbak/core/geo';
import type { PlaceCategory } from '@darbak/core/place-kinds';
import { toPlainLine } from '@darbak/core/text';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { sortBy } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { getErrorCode } from '@/services/api-client';
import { useDevice } from '@/store/device/use-device';
import { useServices } from '../use-services';

const DEBOUNCE_MS = 220;
const ADDRESS_ERRORS = ['shortened_link', 'link_without_location', 'short_address'] as const;

export type PlaceSearch =
  | { status: 'idle' | 'offline' | 'loading' }
  | { status: 'failed'; reason: (typeof ADDRESS_ERRORS)[number] | 'tooLong' | 'unreachable'; retrySearch?: () => void }
  | ({ status: 'found'; loadNextPage: () => void } & SearchResponse);

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return debouncedText;
}

export function usePlaceSearch(text: string, category: PlaceCategory | undefined, origin: LatLng): PlaceSearch {
  const { api } = useServices();
  const isOnline = useDevice((state) => state.isOnline);
  const settledText = useDebouncedText(toPlainLine(text));
  const isTooLong = settledText.length > MAX_QUERY_LENGTH;
  const request = { ...origin, category, query: settledText.length >= MIN_QUERY_LENGTH ? settledText : undefined };
  const hasCriteria = request.query !== undefined || category !== undefined;

  const { data, error, isFetching, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: ['search', request],
    queryFn: ({ pageParam, signal }) => api.call(searchEndpoint, { ...request, offset: pageParam }, { signal }),
    initialPageParam: 0,
    getNextPageParam: ({ nextOffset }) => nextOffset,
    enabled: hasCriteria && !isTooLong,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });

  if (!isOnline) return { status: 'offline' };
  if (!hasCriteria) return { status: 'idle' };
  if (isTooLong) return { status: 'failed', reason: 'tooLong' };
  if (data) {
    const results = sortBy(
      data.pages.flatMap((page) => page.results),
      ['distanceM'],
    );
    return {
      status: 'found',
      ...data.pages[0],
      results,
      loadNextPage: () => void (hasNextPage && !isFetching && fetchNextPage()),
    };
  }
  if (!error || isFetching) return { status: 'loading' };
  const reason = ADDRESS_ERRORS.find((code) => code === getErrorCode(error));
  return reason
    ? { status: 'failed', reason }
    : { status: 'failed', reason: 'unreachable', retrySearch: () => void refetch() };
}
