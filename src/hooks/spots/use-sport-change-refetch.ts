import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { resynchronizeQueries } from '@/services/query/resynchronize-queries';
import { settingsStore } from '@/services/settings-store';

import { FOLLOWS_QUERY_KEY } from './use-follows';
import { FORECAST_QUERY_KEY } from './use-spot-forecast';

/** These keys omit the sport, so that their cached wind outlasts an offline change. Mount it once. */
export function useSportChangeRefetch(): void {
  const queryClient = useQueryClient();

  useEffect(
    () =>
      settingsStore.subscribe((settings, previousSettings) => {
        if (settings.sport === previousSettings.sport) return;
        void resynchronizeQueries(queryClient, FOLLOWS_QUERY_KEY);
        void resynchronizeQueries(queryClient, FORECAST_QUERY_KEY);
      }),
    [queryClient],
  );
}
