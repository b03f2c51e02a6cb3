import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { unwrapResponse } from '@/services/api/api-client';
import { playSuccessHaptic } from '@/services/haptics';
import type { QueueEntry } from '@/services/reports/report-queue';
import { startReportSender, type SendOutcome } from '@/services/reports/report-sender';

import { useApi } from '../app/use-api';
import { useToast } from '../ui/use-toast';
import { cacheSentReport } from './use-reports';

/** Sends queued reports and announces each outcome, whichever screen is open. Mount it once. */
export function useReportSender(): void {
  const { t } = useTranslation();
  const api = useApi();
  const queryClient = useQueryClient();
  const showToast = useToast();

  const { mutateAsync: sendReport } = useMutation({
    mutationFn: ({ spotId, report }: QueueEntry) =>
      unwrapResponse(
        api.POST('/spots/{id}/reports', { params: { path: { id: spotId } }, body: report }),
      ),
    onSuccess(report) {
      cacheSentReport(queryClient, report);
    },
  });

  const announceOutcome = useEffectEvent((outcome: SendOutcome) => {
    if (outcome === 'sent') playSuccessHaptic();
    if (outcome === 'sent' || outcome === 'deferred') {
      showToast({ tone: 'success', message: t(`report.outcomes.${outcome}`) });
      return;
    }
    const reason = t(`report.queue.reasons.${outcome}`);
    showToast({ tone: 'error', message: t('report.outcomes.rejected', { reason }) });
  });

  useEffect(() => startReportSender({ sendReport, onOutcome: announceOutcome }), [sendReport]);
}
