import { z } from 'zod';

import { createPersistedStore, type PersistedStore } from './storage/persisted-store';

/** Unsent text by spot id. */
type DraftStore = PersistedStore<Record<string, string>>;

function createDraftStore(name: string): DraftStore {
  return createPersistedStore({
    name,
    schema: z.record(z.string(), z.string()),
    getDefaultState: () => ({}),
  });
}

export const chatDraftStore = createDraftStore('chat-drafts');

/** A report's speeds are not kept, because an old one would prefill the form. */
export const noteDraftStore = createDraftStore('report-note-drafts');

/** With full storage the draft stays in memory, so typing and sending still work. */
export function saveDraft(store: DraftStore, spotId: string, text: string): void {
  store.saveState({ ...store.getState(), [spotId]: text }).catch(console.warn);
}

export function deleteDraft(store: DraftStore, spotId: string): void {
  const { [spotId]: _deletedText, ...otherDrafts } = store.getState();
  store.saveState(otherDrafts).catch(console.warn);
}

/** Drafts have no owner, because a guest's draft must outlast sign-in. Sign-out clears them. */
export function clearDrafts(): void {
  for (const store of [chatDraftStore, noteDraftStore]) store.saveState({}).catch(console.warn);
}
