import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ForecastSkeleton } from '@/components/forecast/forecast-skeleton';
import { SceneScreen } from '@/components/scene/scene-screen';
import { Button } from '@/components/ui/controls/button';
import { EmptyState } from '@/components/ui/feedback/empty-state';
import type { QueryStatus } from '@/components/ui/feedback/query-banner';
import { QueryErrorState } from '@/components/ui/feedback/query-error-state';
import { CALM_SCENE, ERROR_SCENE, NIGHT_SCENE } from '@/domain/forecast/scene';
import { ApiError } from '@/services/api/api-error';
import { goBack } from '@/services/navigation';

/** The server answers 400 to an id that is not a UUID, as in a truncated link. */
function isUnknownSpotError(error: Error): boolean {
  return error instanceof ApiError && (error.status === 404 || error.status === 400);
}

/** Shown instead of the tabs until the spot has loaded. */
export function SpotFallback({ query }: { query: QueryStatus }): ReactNode {
  const { t } = useTranslation();

  if (!query.error) {
    return (
      <SceneScreen scene={CALM_SCENE} onBack={goBack}>
        <ForecastSkeleton />
      </SceneScreen>
    );
  }

  if (isUnknownSpotError(query.error)) {
    return (
      <SceneScreen scene={NIGHT_SCENE} onBack={goBack}>
        <EmptyState
          scene={null}
          title={t('forecast.notFound.title')}
          message={t('forecast.notFound.message')}
        >
          <Button
            icon={Search}
            label={t('forecast.notFound.action')}
            onPress={() => {
              router.dismissTo('/search');
            }}
          />
        </EmptyState>
      </SceneScreen>
    );
  }

  return (
    <SceneScreen scene={ERROR_SCENE} onBack={goBack}>
      <QueryErrorState query={query} scene={null} />
    </SceneScreen>
  );
}
