import { z } from 'zod';

import type { PromptSchedule } from '@/domain/community/wind-prompt';

import { createPersistedStore } from '../storage/persisted-store';

export const promptScheduleStore = createPersistedStore<PromptSchedule>({
  name: 'wind-prompt',
  schema: z.object({ openUntilMs: z.number(), nextPromptMs: z.number() }),
  getDefaultState: () => ({ openUntilMs: 0, nextPromptMs: 0 }),
});

/** With full storage the schedule still holds until the next launch. */
export function savePromptSchedule(schedule: PromptSchedule): void {
  promptScheduleStore.saveState(schedule).catch(console.warn);
}
