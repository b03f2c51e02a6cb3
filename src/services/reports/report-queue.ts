import { z } from 'zod';

import { createPersistedStore } from '../storage/persisted-store';

const rejectionReasonSchema = z.enum(['tooOld', 'inFuture', 'limitReached', 'refused']);
export type RejectionReason = z.infer<typeof rejectionReasonSchema>;

const queueEntrySchema = z.object({
  userId: z.string(),
  spotId: z.string(),
  report: z.object({
    id: z.string(),
    time: z.iso.datetime(),
    windKt: z.number(),
    gustKt: z.number().nullable(),
    dirDeg: z.number().nullable(),
    note: z.string(),
    source: z.enum(['voluntary', 'prompted']),
  }),
  /** True once an attempt has failed for a transient reason. */
  isDeferred: z.boolean(),
  /** Set when the server has refused the report permanently. The entry is then not sent again. */
  rejectionReason: rejectionReasonSchema.nullable(),
});
export type QueueEntry = z.infer<typeof queueEntrySchema>;

/** The unsent reports of every user of this device, oldest first. */
export const reportQueueStore = createPersistedStore<QueueEntry[]>({
  name: 'report-queue',
  // One corrupt entry must not discard the others.
  schema: z
    .array(queueEntrySchema.nullable().catch(null))
    .transform((entries) => entries.filter((entry) => entry !== null)),
  getDefaultState: () => [],
});

/** Reports that are in the store but not on disk yet. */
const unsavedReportIds = new Set<string>();
const enqueueListeners = new Set<() => void>();

/** If the write fails, a restart repeats a request, which the server recognises by its id. */
function saveEntries(entries: QueueEntry[]): void {
  reportQueueStore.saveState(entries).catch(console.warn);
}

export function removeQueueEntry(reportId: string): void {
  saveEntries(reportQueueStore.getState().filter(({ report }) => report.id !== reportId));
}

export function updateQueueEntry(reportId: string, changes: Partial<QueueEntry>): void {
  saveEntries(
    reportQueueStore
      .getState()
      .map((entry) => (entry.report.id === reportId ? { ...entry, ...changes } : entry)),
  );
}

/** Resolves once the report is on disk. After a StorageError the queue does not contain it. */
export async function enqueueReport(
  content: Pick<QueueEntry, 'userId' | 'spotId' | 'report'>,
): Promise<void> {
  const entry = { ...content, isDeferred: false, rejectionReason: null };
  unsavedReportIds.add(entry.report.id);
  try {
    await reportQueueStore.saveState([...reportQueueStore.getState(), entry]);
  } catch (error) {
    removeQueueEntry(entry.report.id);
    throw error;
  } finally {
    unsavedReportIds.delete(entry.report.id);
  }
  for (const notifyListener of enqueueListeners) notifyListener();
}

export function subscribeToEnqueuedReports(listener: () => void): () => void {
  enqueueListeners.add(listener);
  return () => enqueueListeners.delete(listener);
}

export function listSendableEntries(userId: string | undefined): QueueEntry[] {
  return reportQueueStore
    .getState()
    .filter((entry) => entry.userId === userId && entry.rejectionReason === null)
    .filter(({ report }) => !unsavedReportIds.has(report.id));
}
