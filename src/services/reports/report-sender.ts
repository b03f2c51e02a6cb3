import { focusManager, onlineManager } from '@tanstack/react-query';

import { MINUTE_MS, SECOND_MS } from '@/domain/time/time';

import { sessionStore } from '../account/session-store';
import { ApiError } from '../api/api-error';
import {
  listSendableEntries,
  removeQueueEntry,
  subscribeToEnqueuedReports,
  updateQueueEntry,
  type QueueEntry,
  type RejectionReason,
} from './report-queue';

const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = MINUTE_MS;

/** Every other failure is retried, including a 4xx from a proxy or a captive portal. */
const REJECTION_REASONS_BY_CODE = new Map<string, RejectionReason>([
  ['report_too_old', 'tooOld'],
  ['report_in_future', 'inFuture'],
  ['report_limit_reached', 'limitReached'],
  ['report_id_conflict', 'refused'],
  ['invalid_request', 'refused'],
  ['spot_not_found', 'refused'],
]);

export type SendOutcome = 'sent' | 'deferred' | RejectionReason;

interface ReportSenderOptions {
  sendReport: (entry: QueueEntry) => Promise<unknown>;
  /** Receives `deferred` after a report's first failed attempt only. */
  onOutcome: (outcome: SendOutcome) => void;
}

function listOwnEntries(): QueueEntry[] {
  return listSendableEntries(sessionStore.getState().session?.user.id);
}

/** Sends the signed-in user's queued reports in order, until the returned function is called. */
export function startReportSender({ sendReport, onOutcome }: ReportSenderOptions): () => void {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let isSending = false;
  let isStopped = false;

  async function attemptSend(entry: QueueEntry): Promise<SendOutcome> {
    try {
      await sendReport(entry);
      return 'sent';
    } catch (error) {
      if (!(error instanceof ApiError)) return 'deferred';
      return REJECTION_REASONS_BY_CODE.get(error.code) ?? 'deferred';
    }
  }

  function deferEntries(userId: string): void {
    const newEntries = listSendableEntries(userId).filter(({ isDeferred }) => !isDeferred);
    for (const { report } of newEntries) updateQueueEntry(report.id, { isDeferred: true });
    if (newEntries.length > 0) onOutcome('deferred');
    retryTimer = setTimeout(sendNextEntry, retryDelayMs);
    retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
  }

  function handleOutcome({ userId, report }: QueueEntry, outcome: SendOutcome): void {
    if (outcome === 'deferred') {
      deferEntries(userId);
      return;
    }
    if (outcome === 'sent') removeQueueEntry(report.id);
    else updateQueueEntry(report.id, { rejectionReason: outcome });
    onOutcome(outcome);
    flushQueue();
  }

  function sendNextEntry(): void {
    const [entry] = listOwnEntries();
    if (!entry || isSending) return;
    clearTimeout(retryTimer);
    isSending = true;
    void attemptSend(entry).then((outcome) => {
      isSending = false;
      if (!isStopped) handleOutcome(entry, outcome);
    });
  }

  function flushQueue(): void {
    retryDelayMs = FIRST_RETRY_DELAY_MS;
    sendNextEntry();
  }

  function handleAvailabilityChange(isAvailable: boolean): void {
    if (isAvailable) flushQueue();
  }

  const unsubscribeCallbacks = [
    subscribeToEnqueuedReports(flushQueue),
    sessionStore.subscribe(flushQueue),
    onlineManager.subscribe(handleAvailabilityChange),
    focusManager.subscribe(handleAvailabilityChange),
  ];
  flushQueue();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    for (const removeListener of unsubscribeCallbacks) removeListener();
  };
}
