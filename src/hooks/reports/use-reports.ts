import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { unwrapResponse, type ApiSchemas } from '@/services/api/api-client';
import { CACHE_POLICIES } from '@/services/query/cache-policies';
import { resynchronizeQueries } from '@/services/query/resynchronize-queries';

import { useApi } from '../app/use-api';
import { getSpotQueryKey } from '../spots/use-spot';
import { getForecastQueryKey } from '../spots/use-spot-forecast';

export type WindReport = ApiSchemas['WindReport'];
export type ReportsQuery = UseInfiniteQueryResult<WindReport[]>;

export const REPORTS_QUERY_KEY = ['reports'];

const PAGE_SIZE = 10;

function getReportsQueryKey(spotId: string): QueryKey {
  return [...REPORTS_QUERY_KEY, spotId];
}

/** `data` holds the reports of all loaded pages, newest first. */
export function useReports(spotId: string, { isEnabled }: { isEnabled: boolean }): ReportsQuery {
  const api = useApi();

  return useInfiniteQuery({
    ...CACHE_POLICIES.user,
    queryKey: getReportsQueryKey(spotId),
    queryFn: ({ pageParam, signal }) => {
      const params = { path: { id: spotId }, query: { before: pageParam, limit: PAGE_SIZE } };
      return unwrapResponse(api.GET('/spots/{id}/reports', { params, signal }));
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ reports, hasOlder }) => (hasOlder ? reports.at(-1)?.id : undefined),
    select: ({ pages }) => pages.flatMap(({ reports }) => reports),
    enabled: isEnabled,
  });
}

/** Lists `report` at once, and refetches the spot's reports, status and report count. */
export function cacheSentReport(queryClient: QueryClient, report: WindReport): void {
  const queryKey = getReportsQueryKey(report.spotId);
  queryClient.setQueryData<InfiniteData<ApiSchemas['ReportPage']>>(queryKey, (data) => {
    if (!data) return undefined;
    const pages = data.pages.map((page, index) => {
      const otherReports = page.reports.filter(({ id }) => id !== report.id);
      return { ...page, reports: index === 0 ? [report, ...otherReports] : otherReports };
    });
    return { ...data, pages };
  });
  void resynchronizeQueries(queryClient, queryKey);
  void resynchronizeQueries(queryClient, getSpotQueryKey(report.spotId));
  void resynchronizeQueries(queryClient, getForecastQueryKey(report.spotId));
}
