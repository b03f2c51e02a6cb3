import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getLocalDate } from '@/domain/time/local-time';
import { useAppLocale } from '@/hooks/app/use-app-locale';
import { useFormatters } from '@/hooks/app/use-formatters';
import { useIsOnline } from '@/hooks/app/use-is-online';
import { useNowMs } from '@/hooks/app/use-now-ms';
import { useHasElapsed } from '@/hooks/ui/use-has-elapsed';
import { isNetworkError, isRateLimitError } from '@/services/api/api-error';

import { Banner } from './banner';

const SLOW_FETCH_THRESHOLD_MS = 1200;

export interface QueryStatus extends Pick<
  UseQueryResult,
  'error' | 'isFetching' | 'dataUpdatedAt'
> {
  refetch: () => Promise<unknown>;
}

interface QueryBannerProps {
  query: QueryStatus;
  /** When the server computed the data. Defaults to the time of the last successful fetch. */
  updatedAt?: string | null;
}

/** Says why the cached data on screen may be out of date. Renders nothing while it is current. */
export function QueryBanner({ query, updatedAt }: QueryBannerProps): ReactNode {
  const { t } = useTranslation();
  const { formatAge, formatTimeOfDay } = useFormatters();
  const { deviceTimeZone } = useAppLocale();
  const nowMs = useNowMs();
  const isOnline = useIsOnline();
  const { error, isFetching, dataUpdatedAt } = query;
  if (dataUpdatedAt === 0) return null;

  const updateTime = updatedAt ?? dataUpdatedAt;
  const isUpdatedToday =
    getLocalDate(updateTime, deviceTimeZone) === getLocalDate(nowMs, deviceTimeZone);
  const detail = t('ui.lastUpdated', {
    time: isUpdatedToday ? formatTimeOfDay(updateTime, deviceTimeZone) : formatAge(updateTime),
  });
  const retryProps = {
    detail,
    isBusy: isFetching,
    action: { label: t('common.actions.retry'), onPress: () => void query.refetch() },
  };

  if (!isOnline || isNetworkError(error))
    return <Banner tone="offline" title={t('ui.offline')} detail={detail} />;
  if (isRateLimitError(error))
    return <Banner tone="slowDown" title={t('ui.slowDown')} {...retryProps} />;
  if (error) return <Banner tone="info" title={t('ui.updateFailed')} {...retryProps} />;
  if (!isFetching) return null;

  return (
    <DelayedContent delayMs={SLOW_FETCH_THRESHOLD_MS}>
      <Banner tone="info" title={t('ui.updating')} detail={detail} isBusy />
    </DelayedContent>
  );
}

function DelayedContent({
  delayMs,
  children,
}: {
  delayMs: number;
  children: ReactNode;
}): ReactNode {
  return useHasElapsed(delayMs) ? children : null;
}
