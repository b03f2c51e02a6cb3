import { z } from 'zod';

import { createPersistedStore } from '../storage/persisted-store';

/** The form's note by spot id. Speeds are not kept, because an old one would prefill the form. */
export const noteDraftStore = createPersistedStore<Record<string, string | undefined>>({
  name: 'report-note-drafts',
  schema: z.record(z.string(), z.string()),
  getDefaultState: () => ({}),
});

export function saveNoteDraft(spotId: string, note: string | undefined): void {
  noteDraftStore.saveState({ ...noteDraftStore.getState(), [spotId]: note }).catch(console.warn);
}
