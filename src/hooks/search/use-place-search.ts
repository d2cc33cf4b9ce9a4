import { searchEndpoint, type SearchRequest, type SearchResponse } from '@darbak/core/api/search';
import { useInfiniteQuery } from '@tanstack/react-query';
import { isEqual, sortBy } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDevice } from '@/store/device/use-device';
import { useServices } from '../use-services';

const DEBOUNCE_MS = 220;

export interface PlaceSearch {
  /** The state of the latest request, which is for the next page when there is a current `response`. */
  status: 'idle' | 'loading' | 'offline' | 'failed' | 'loaded';
  /** The pages so far, as one response. */
  response: SearchResponse | null;
  /** True while `response` belongs to the previous text. */
  isStale: boolean;
  loadNextPage: () => void;
  retrySearch: () => void;
}

/** Delays a change of typed text. Any other change, such as a chip or an area, applies at once. */
function useDebouncedRequest(request: SearchRequest): SearchRequest {
  const [debouncedRequest, setDebouncedRequest] = useState(request);
  const { query, category } = request;
  const isTyping = query !== undefined && query !== debouncedRequest.query && category === undefined;
  if (!isTyping && !isEqual(request, debouncedRequest)) setDebouncedRequest(request);

  const applyRequest = useEffectEvent(() => setDebouncedRequest(request));
  useEffect(() => {
    if (!isTyping) return;
    const timer = setTimeout(() => applyRequest(), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [isTyping, query]);
  return debouncedRequest;
}

/** True when one query continues the other, so that the earlier rows are worth keeping until the new ones arrive. */
function isRefinement({ query: first }: SearchRequest, { query: second }: SearchRequest): boolean {
  return first !== undefined && second !== undefined && (first.startsWith(second) || second.startsWith(first));
}

function mergePages(pages: SearchResponse[]): SearchResponse {
  const results = pages.flatMap((page) => page.results);
  return { ...pages[0], results: sortBy(results, ['distanceM']) };
}

function hasCriteria({ query, category }: SearchRequest): boolean {
  return query !== undefined || category !== undefined;
}

export function usePlaceSearch(currentRequest: SearchRequest): PlaceSearch {
  const { api } = useServices();
  const isOnline = useDevice((state) => state.isOnline);
  const request = useDebouncedRequest(currentRequest);
  const isDebouncing = request.query !== currentRequest.query;

  const { data, isError, isFetching, isPlaceholderData, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: ['search', request] as const,
    queryFn: ({ pageParam, signal }) => api.call(searchEndpoint, { ...request, offset: pageParam }, { signal }),
    initialPageParam: 0,
    getNextPageParam: ({ nextOffset }) => nextOffset,
    enabled: hasCriteria(request),
    placeholderData: (previous, query) => (query && isRefinement(query.queryKey[1], request) ? previous : undefined),
    staleTime: Infinity,
  });

  const isStale = isDebouncing || isPlaceholderData;
  const isUsable = !isStale || (isOnline && isRefinement(request, currentRequest));
  const response = data && isUsable ? mergePages(data.pages) : null;

  function getStatus(): PlaceSearch['status'] {
    if (!hasCriteria(currentRequest)) return 'idle';
    if (!isOnline) return response && !hasNextPage ? 'loaded' : 'offline';
    if (isDebouncing || isFetching) return 'loading';
    return isError ? 'failed' : 'loaded';
  }

  return {
    status: getStatus(),
    response,
    isStale: response !== null && isStale,
    loadNextPage: () => void (hasNextPage && !isFetching && !isError && !isStale && fetchNextPage()),
    retrySearch: () => void (response ? fetchNextPage() : refetch()),
  };
}
