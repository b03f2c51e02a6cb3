import { z } from 'zod';

import { WIND_UNITS } from '@/domain/format/units';

import { createPersistedStore, type PersistedStore } from './storage/persisted-store';

const measurementDraftSchema = z.object({
  unit: z.enum(WIND_UNITS),
  windText: z.string(),
  gustText: z.string().optional(),
  dirDeg: z.number().nullish(),
  editedAtMs: z.number(),
});

/** Unsent input by spot id. */
type DraftStore<Draft> = PersistedStore<Record<string, Draft>>;

function createDraftStore<Draft>(name: string, schema: z.ZodType<Draft>): DraftStore<Draft> {
  return createPersistedStore({
    name,
    schema: z.record(z.string(), schema),
    getDefaultState: () => ({}),
  });
}

export const chatDraftStore = createDraftStore('chat-drafts', z.string());
export const noteDraftStore = createDraftStore('report-note-drafts', z.string());
export const measurementDraftStore = createDraftStore(
  'report-measurement-drafts',
  measurementDraftSchema,
);

/** With full storage the draft stays in memory, so typing and sending still work. */
export function saveDraft<Draft>(store: DraftStore<Draft>, spotId: string, draft: Draft): void {
  store.saveState({ ...store.getState(), [spotId]: draft }).catch(console.warn);
}

export function deleteDraft<Draft>(store: DraftStore<Draft>, spotId: string): void {
  const { [spotId]: _deletedDraft, ...otherDrafts } = store.getState();
  store.saveState(otherDrafts).catch(console.warn);
}

/** Drafts have no owner, because a guest's draft must outlast sign-in. Sign-out clears them. */
export function clearDrafts(): void {
  for (const store of [chatDraftStore, noteDraftStore, measurementDraftStore]) {
    store.saveState({}).catch(console.warn);
  }
}
