import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import { unwrapResponse, type ApiSchemas } from '@/services/api/api-client';
import type { operations } from '@/services/api/api-schema';
import { CACHE_POLICIES } from '@/services/query/cache-policies';

import { useApi } from '../app/use-api';

type SpotSearch = NonNullable<operations['searchSpots']['parameters']['query']>;

export const SPOT_SEARCH_QUERY_KEY = ['spot-search'];
/** The server's limit. Pass it to the input as `maxLength`. */
export const MAX_SEARCH_LENGTH = 100;
/** The highest `limit` that the server accepts. */
export const MAX_SPOT_COUNT = 500;

const DEBOUNCE_DELAY_MS = 250;

/** Returns the trimmed `text` once typing pauses, and an empty text at once. */
export function useDebouncedSearchText(text: string): string {
  const [debouncedText] = useDebounce(text.trim(), DEBOUNCE_DELAY_MS);
  return text === '' ? '' : debouncedText;
}

/** While a new search loads, `data` holds the previous result and `isPlaceholderData` is true. */
export function useSpotSearch(
  search: SpotSearch,
  { isEnabled = true } = {},
): UseQueryResult<ApiSchemas['Spot'][]> {
  const api = useApi();
  const isFixedList = !search.query && search.south === undefined;

  return useQuery({
    ...(isFixedList && CACHE_POLICIES.persisted),
    queryKey: [...SPOT_SEARCH_QUERY_KEY, search],
    queryFn: async ({ signal }) => {
      const request = api.GET('/spots', { params: { query: search }, signal });
      return (await unwrapResponse(request)).spots;
    },
    enabled: isEnabled,
    placeholderData: keepPreviousData,
  });
}
