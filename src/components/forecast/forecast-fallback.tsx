import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SceneScreen } from '@/components/scene/scene-screen';
import { AddSpotButton } from '@/components/search/add-spot-button';
import { useSpotHeader } from '@/components/spot/use-spot-header';
import { Banner } from '@/components/ui/feedback/banner';
import { EmptyState } from '@/components/ui/feedback/empty-state';
import { ErrorState } from '@/components/ui/feedback/error-state';
import { QueryBanner } from '@/components/ui/feedback/query-banner';
import { QueryErrorState } from '@/components/ui/feedback/query-error-state';
import { CALM_SCENE, ERROR_SCENE, NIGHT_SCENE } from '@/domain/forecast/scene';
import { useCurrentSpot } from '@/hooks/spots/use-current-spot';

import { ForecastSkeleton } from './forecast-skeleton';
import type { SpotForecast } from './forecast-types';

/** The Forecast tab while it has no day to show: loading, failed, expired or not computed yet. */
export function ForecastFallback({ query }: { query: UseQueryResult<SpotForecast> }): ReactNode {
  const { t } = useTranslation();
  const { waterType } = useCurrentSpot();
  const screenProps = {
    ...useSpotHeader(),
    banner: <QueryBanner query={query} updatedAt={query.data?.updatedAt} />,
    onRefresh: query.refetch,
  };
  const forecast = query.data;

  if (!forecast && query.error) {
    return (
      <SceneScreen {...screenProps} scene={{ ...ERROR_SCENE, waterType }}>
        <QueryErrorState query={query} scene={null} />
      </SceneScreen>
    );
  }

  // An expired forecast is not announced while its replacement is still loading.
  if (forecast?.updatedAt && (query.isError || !query.isFetching)) {
    return (
      <SceneScreen {...screenProps} scene={{ ...NIGHT_SCENE, waterType }}>
        <ErrorState
          scene={null}
          title={t('forecast.expired.title')}
          message={t('forecast.expired.message')}
          onRetry={() => void query.refetch()}
          isRetrying={query.isFetching}
        />
      </SceneScreen>
    );
  }

  return (
    <SceneScreen {...screenProps} scene={{ ...CALM_SCENE, waterType }}>
      {forecast?.updatedAt === null ? (
        <FirstForecastState spot={forecast.spot} />
      ) : (
        <ForecastSkeleton />
      )}
    </SceneScreen>
  );
}

function FirstForecastState({ spot }: { spot: SpotForecast['spot'] }): ReactNode {
  const { t } = useTranslation();

  if (spot.status === 'catalogue') {
    return (
      <EmptyState
        scene={null}
        title={t('forecast.catalogue.emptyTitle')}
        message={t('forecast.catalogue.emptyMessage')}
      >
        <AddSpotButton spot={spot} />
      </EmptyState>
    );
  }

  return (
    <EmptyState
      scene={null}
      title={t('forecast.estimating.emptyTitle')}
      message={t('forecast.estimating.emptyMessage', { name: spot.name })}
    >
      <Banner
        tone="info"
        isBusy
        title={t('search.statuses.estimating')}
        detail={t('forecast.estimating.duration')}
      />
    </EmptyState>
  );
}
