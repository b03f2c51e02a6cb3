import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SceneSpec } from '@/domain/forecast/scene';
import { isNetworkError, isRateLimitError } from '@/services/api/api-error';
import { getErrorText } from '@/services/error-text';

import { ErrorState } from './error-state';
import type { QueryStatus } from './query-banner';

interface QueryErrorStateProps {
  query: QueryStatus;
  scene?: SceneSpec | null;
}

function getTitleKey(error: unknown): 'ui.offline' | 'ui.slowDown' | 'ui.errorTitle' {
  if (isNetworkError(error)) return 'ui.offline';
  return isRateLimitError(error) ? 'ui.slowDown' : 'ui.errorTitle';
}

/** For a query that failed and has no cached data. */
export function QueryErrorState({ query, scene }: QueryErrorStateProps): ReactNode {
  const { t } = useTranslation();

  return (
    <ErrorState
      title={t(getTitleKey(query.error))}
      message={getErrorText(query.error, t)}
      scene={scene}
      onRetry={() => void query.refetch()}
      isRetrying={query.isFetching}
    />
  );
}
