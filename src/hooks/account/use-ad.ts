import { useQuery } from '@tanstack/react-query';

import { MINUTE_MS } from '@/domain/time/time';
import { unwrapResponse, type ApiSchemas } from '@/services/api/api-client';
import { CACHE_POLICIES } from '@/services/query/cache-policies';

import { useApi } from '../app/use-api';
import { useAppLocale } from '../app/use-app-locale';
import { useIsOnline } from '../app/use-is-online';
import { useSession } from './use-session';

const ROTATION_INTERVAL_MS = 15 * MINUTE_MS;

/** Returns `null` for a Pro user, while offline, and until an ad has loaded. */
export function useAd(): ApiSchemas['CurrentAd']['ad'] {
  const api = useApi();
  const { language } = useAppLocale();
  const { user } = useSession();
  const isEnabled = useIsOnline() && !user?.isPro;

  const { data } = useQuery({
    ...CACHE_POLICIES.user,
    queryKey: ['ad', language],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/ads/current', { params: { query: { language } }, signal })),
    enabled: isEnabled,
    staleTime: ROTATION_INTERVAL_MS,
    retry: false,
  });
  return isEnabled && data ? data.ad : null;
}
