import { z } from 'zod';

import type { CheckInRecord } from '@/domain/rating-prompt';
import { SPORTS } from '@/domain/sport';
import type { PromptSchedule } from '@/domain/wind-prompt';

import { createPersistedStore } from '../storage/persisted-store';

export const promptScheduleStore = createPersistedStore<PromptSchedule>({
  name: 'wind-prompt',
  schema: z.object({ openUntilMs: z.number(), nextPromptMs: z.number() }),
  getDefaultState: () => ({ openUntilMs: 0, nextPromptMs: 0 }),
});

export const checkInRecordStore = createPersistedStore<CheckInRecord[]>({
  name: 'check-in-records',
  schema: z.array(
    z.object({
      userId: z.string(),
      spotId: z.string(),
      sport: z.enum(SPORTS),
      startMs: z.number(),
      endMs: z.number(),
      isOpen: z.boolean(),
    }),
  ),
  getDefaultState: () => [],
});

/** With full storage the schedule still holds until the next launch. */
export function savePromptSchedule(schedule: PromptSchedule): void {
  promptScheduleStore.saveState(schedule).catch(console.warn);
}

export function saveCheckInRecords(records: CheckInRecord[]): void {
  checkInRecordStore.saveState(records).catch(console.warn);
}

export function removeCheckInRecord(removedRecord: CheckInRecord): void {
  saveCheckInRecords(checkInRecordStore.getState().filter((record) => record !== removedRecord));
}
