import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import {
  applyAlertChange,
  hasActiveAlerts,
  type AlertChange,
} from '@/domain/account/alert-settings';
import type { Grade } from '@/domain/forecast/grade';
import { alertGradeStore } from '@/services/alerts/alert-grade-store';
import { unwrapResponse, type ApiClient, type ApiSchemas } from '@/services/api/api-client';
import { getErrorText } from '@/services/error-text';
import { resynchronizeQueries } from '@/services/query/resynchronize-queries';

import { useApi } from '../app/use-api';
import { FOLLOWS_QUERY_KEY } from '../spots/use-follows';
import { useToast } from '../ui/use-toast';

type Follow = ApiSchemas['Follow'];

const MUTATION_KEY = ['alert-settings'];

interface AlertSettings {
  /** Includes the changes that are still being saved. One that fails is rolled back. */
  follows: Follow[];
  minGrade: Grade;
  setMinGrade: (grade: Grade) => void;
  setSpotAlerts: (spotId: string, isEnabled: boolean) => void;
}

async function sendAlertChange(api: ApiClient, change: AlertChange): Promise<void> {
  if (change.type === 'grade') {
    const { alertMinGrade } = change;
    await unwrapResponse(api.PUT('/me/alerts/grade', { body: { alertMinGrade } }));
  } else {
    const { spotId, alertMinGrade } = change;
    const params = { path: { spotId } };
    await unwrapResponse(api.PUT('/follows/{spotId}', { params, body: { alertMinGrade } }));
  }
}

export function useAlertSettings(savedFollows: Follow[]): AlertSettings {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const storedGrade = useStore(alertGradeStore);

  function showSaveError(error: unknown): void {
    showToast({ tone: 'error', message: t('alerts.notSaved', { reason: getErrorText(error, t) }) });
  }

  const { mutate: saveChange } = useMutation({
    mutationKey: MUTATION_KEY,
    // Sends quick successive changes in their order.
    scope: { id: 'alert-settings' },
    mutationFn: (change: AlertChange) => sendAlertChange(api, change),
    onSuccess(_result, change) {
      queryClient.setQueryData<ApiSchemas['FollowList']>(
        FOLLOWS_QUERY_KEY,
        (list) => list && { ...list, follows: applyAlertChange(list.follows, change) },
      );
      void resynchronizeQueries(queryClient, FOLLOWS_QUERY_KEY);
    },
    onError: showSaveError,
  });
  const pendingChanges = useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: 'pending' },
    select: ({ state }) => state.variables as AlertChange,
  });

  const follows = pendingChanges.reduce(applyAlertChange<Follow>, savedFollows);
  const minGrade = follows.find(hasActiveAlerts)?.alertMinGrade ?? storedGrade;

  return {
    follows,
    minGrade,
    setMinGrade(alertMinGrade) {
      alertGradeStore.saveState(alertMinGrade).catch(showSaveError);
      if (follows.some(hasActiveAlerts)) saveChange({ type: 'grade', alertMinGrade });
    },
    setSpotAlerts(spotId, isEnabled) {
      if (minGrade !== storedGrade) alertGradeStore.saveState(minGrade).catch(showSaveError);
      saveChange({ type: 'spot', spotId, alertMinGrade: isEnabled ? minGrade : null });
    },
  };
}
