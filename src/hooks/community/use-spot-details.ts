import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { DetailField, DetailValue } from '@/domain/community/spot-details';
import { unwrapResponse, type ApiSchemas } from '@/services/api/api-client';
import { hasErrorCode } from '@/services/api/api-error';
import { CACHE_POLICIES } from '@/services/query/cache-policies';
import { resynchronizeQueries } from '@/services/query/resynchronize-queries';

import { useApi } from '../app/use-api';
import { FOLLOWS_QUERY_KEY } from '../spots/use-follows';
import { RECOMMENDATIONS_QUERY_KEY } from '../spots/use-recommendations';
import { getForecastQueryKey } from '../spots/use-spot-forecast';

export type SpotDetail = ApiSchemas['SpotDetail'];
export type SpotDetailList = ApiSchemas['SpotDetailList'];

/** The parameters of a detail's API paths and app routes. */
export interface DetailParams {
  id: string;
  field: DetailField;
}

type RevisionMutation<Change> = UseMutationResult<
  SpotDetail,
  Error,
  Change & { baseRevision: number }
>;

export const DETAILS_QUERY_KEY = ['spot-details'];

/** Matches the spot's current details and their histories. */
function getDetailsQueryKey(spotId: string): QueryKey {
  return [...DETAILS_QUERY_KEY, spotId];
}

export function isConflictError(error: unknown): boolean {
  return hasErrorCode(error, 'revision_conflict');
}

export function useSpotDetails(id: string): UseQueryResult<SpotDetailList> {
  const api = useApi();

  return useQuery({
    ...CACHE_POLICIES.persisted,
    queryKey: getDetailsQueryKey(id),
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/spots/{id}/details', { params: { path: { id } }, signal })),
  });
}

/** Newest first. */
export function useDetailHistory(path: DetailParams): UseInfiniteQueryResult<SpotDetail[]> {
  const api = useApi();

  return useInfiniteQuery({
    ...CACHE_POLICIES.user,
    queryKey: [...getDetailsQueryKey(path.id), 'history', path.field],
    initialPageParam: undefined as number | undefined,
    queryFn: ({ pageParam, signal }) => {
      const params = { path, query: { before: pageParam } };
      return unwrapResponse(api.GET('/spots/{id}/details/{field}/revisions', { params, signal }));
    },
    getNextPageParam: ({ revisions, hasOlder }) => (hasOlder ? revisions.at(-1)?.revision : null),
    select: ({ pages }) => pages.flatMap(({ revisions }) => revisions),
    staleTime: 0,
  });
}

/** Stays pending until the details have been reloaded, also after a conflict. */
function useRevisionMutation<Change>(
  spotId: string,
  sendChange: (body: Change & { baseRevision: number }) => Promise<SpotDetail>,
): RevisionMutation<Change> {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: sendChange,
    async onSettled(detail, error) {
      if (detail?.field === 'tide') {
        void resynchronizeQueries(queryClient, getForecastQueryKey(spotId));
        void resynchronizeQueries(queryClient, RECOMMENDATIONS_QUERY_KEY);
        void resynchronizeQueries(queryClient, FOLLOWS_QUERY_KEY);
      }
      if (detail || isConflictError(error))
        await resynchronizeQueries(queryClient, getDetailsQueryKey(spotId));
    },
  });
}

export function useEditDetailMutation(
  path: DetailParams,
): RevisionMutation<{ value: DetailValue }> {
  const api = useApi();

  return useRevisionMutation(path.id, (body) =>
    unwrapResponse(api.PUT('/spots/{id}/details/{field}', { params: { path }, body })),
  );
}

export function useRevertDetailMutation(
  path: DetailParams,
): RevisionMutation<{ restoredRevision: number }> {
  const api = useApi();

  return useRevisionMutation(path.id, (body) =>
    unwrapResponse(api.POST('/spots/{id}/details/{field}/reverts', { params: { path }, body })),
  );
}
