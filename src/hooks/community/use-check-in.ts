import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';

import { getEpochMs } from '@/domain/time/time';
import { unwrapResponse, type ApiSchemas } from '@/services/api/api-client';
import { CACHE_POLICIES } from '@/services/query/cache-policies';
import { resynchronizeQueries } from '@/services/query/resynchronize-queries';

import { useSession } from '../account/use-session';
import { useApi } from '../app/use-api';
import { useNowMs } from '../app/use-now-ms';
import { FOLLOWS_QUERY_KEY } from '../spots/use-follows';
import { OCCUPANCY_QUERY_KEY } from './use-occupancy';

type CheckIn = ApiSchemas['CheckIn'];
type CheckInRequest = Pick<CheckIn, 'spotId' | 'sport'>;

const CHECK_IN_QUERY_KEY = ['check-in'];

/** The user's check-in at any spot. Null for a guest, while it loads and once it has expired. */
export function useCurrentCheckIn(): CheckIn | null {
  const api = useApi();
  const { user } = useSession();
  const nowMs = useNowMs();
  const { data } = useQuery({
    ...CACHE_POLICIES.persistedUser,
    queryKey: CHECK_IN_QUERY_KEY,
    queryFn: ({ signal }) => unwrapResponse(api.GET('/me/check-in', { signal })),
    enabled: user !== null,
  });

  return user && data?.checkIn && getEpochMs(data.checkIn.expiresAt) > nowMs ? data.checkIn : null;
}

/** Checks the user in, or out when called with null. */
export function useCheckInMutation(): UseMutationResult<
  CheckIn | null,
  Error,
  CheckInRequest | null
> {
  const api = useApi();
  const queryClient = useQueryClient();

  return useMutation({
    async mutationFn(body) {
      if (body) return unwrapResponse(api.PUT('/me/check-in', { body }));
      await unwrapResponse(api.DELETE('/me/check-in'));
      return null;
    },
    async onSuccess(checkIn) {
      // Right after sign-in the first fetch is still running and would overwrite the result.
      await queryClient.cancelQueries({ queryKey: CHECK_IN_QUERY_KEY });
      queryClient.setQueryData(CHECK_IN_QUERY_KEY, { checkIn });
      void resynchronizeQueries(queryClient, OCCUPANCY_QUERY_KEY);
      void resynchronizeQueries(queryClient, FOLLOWS_QUERY_KEY);
    },
    // The server may have applied a request whose response was lost.
    onError: () => void resynchronizeQueries(queryClient, CHECK_IN_QUERY_KEY),
  });
}
