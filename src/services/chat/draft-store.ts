import { z } from 'zod';

import { createPersistedStore } from '../storage/persisted-store';

/** The composer's text by spot id. */
export const draftStore = createPersistedStore<Record<string, string>>({
  name: 'chat-drafts',
  schema: z.record(z.string(), z.string()),
  getDefaultState: () => ({}),
});

/** With full storage the draft stays in memory, so typing and sending still work. */
export function saveDraft(spotId: string, text: string): void {
  const { [spotId]: _previousText, ...otherDrafts } = draftStore.getState();
  draftStore.saveState(text ? { ...otherDrafts, [spotId]: text } : otherDrafts).catch(console.warn);
}
