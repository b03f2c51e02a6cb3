import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useStore } from 'zustand';

import type { ReportValues } from '@/domain/community/report-input';
import { closePrompt } from '@/domain/community/wind-prompt';
import { promptScheduleStore, savePromptSchedule } from '@/services/reports/prompt-schedule-store';
import { enqueueReport, reportQueueStore, type QueueEntry } from '@/services/reports/report-queue';

import { useSession } from '../account/use-session';

type NewReport = QueueEntry['report'];

/** Stamps `values` with the current time, so call it when the user makes the observation. */
export function createReport(
  values: ReportValues,
  source: NewReport['source'],
  nowMs = Date.now(),
): NewReport {
  return { id: randomUUID(), time: new Date(nowMs).toISOString(), ...values, source };
}

/** The signed-in user's queued and rejected reports for a spot, newest first. */
export function useQueueEntries(spotId: string): QueueEntry[] {
  const { user } = useSession();
  return useStore(reportQueueStore)
    .filter((entry) => entry.userId === user?.id && entry.spotId === spotId)
    .reverse();
}

/** Succeeds once the report is stored on the device. `useReportSender` sends it from there. */
export function useEnqueueMutation(): UseMutationResult<
  void,
  Error,
  Parameters<typeof enqueueReport>[0]
> {
  return useMutation({
    mutationFn: enqueueReport,
    // Any report answers an open wind prompt.
    onSuccess() {
      savePromptSchedule(closePrompt(promptScheduleStore.getState()));
    },
  });
}
