import { useEffect, useState } from 'react';

import { searchCommunities } from '@/api/communities';
import type { Page } from '@domain/common/schema';
import type { Community } from '@domain/communities/schema';

const DEBOUNCE_MS = 250;

interface SearchRequest {
  query: string;
  cursor?: string;
  /** The items of the pages before `cursor`. */
  previousItems: Community[];
  delayMs: number;
}

interface SearchResult extends Page<Community> {
  request?: SearchRequest;
  error?: unknown;
}

interface CommunitySearch {
  query: string;
  /** While a new query loads, these are still the previous query's. */
  items: Community[];
  error: unknown;
  isLoading: boolean;
  hasNextPage: boolean;
  setQuery: (query: string) => void;
  loadNextPage: () => void;
  retryRequest: () => void;
}

export function useCommunitySearch(): CommunitySearch {
  const [request, setRequest] = useState<SearchRequest>({ query: '', previousItems: [], delayMs: 0 });
  const [result, setResult] = useState<SearchResult>({ items: [] });

  useEffect(() => {
    const { query, cursor, previousItems, delayMs } = request;
    const controller = new AbortController();
    const timer = setTimeout(async () => {
      const outcome = await searchCommunities(query, { cursor, signal: controller.signal }).then(
        ({ items, nextCursor }) => ({ items: [...previousItems, ...items], nextCursor }),
        (error: unknown) => ({ items: previousItems, error })
      );
      if (!controller.signal.aborted) setResult({ ...outcome, request });
    }, delayMs);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [request]);

  return {
    query: request.query,
    items: result.items,
    error: result.error,
    isLoading: result.request !== request,
    hasNextPage: result.nextCursor !== undefined && result.request?.query === request.query,
    setQuery: (query) => setRequest({ query, previousItems: [], delayMs: DEBOUNCE_MS }),
    loadNextPage: () => setRequest({ ...request, cursor: result.nextCursor, previousItems: result.items, delayMs: 0 }),
    retryRequest: () => setRequest({ ...request, delayMs: 0 }),
  };
}
