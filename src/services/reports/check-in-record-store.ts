import { z } from 'zod';

import { SPORTS } from '@/domain/account/sport';
import type { CheckInRecord } from '@/domain/community/rating-prompt';

import { createPersistedStore } from '../storage/persisted-store';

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

export function saveCheckInRecords(records: CheckInRecord[]): void {
  checkInRecordStore.saveState(records).catch(console.warn);
}

export function removeCheckInRecord(removedRecord: CheckInRecord): void {
  saveCheckInRecords(checkInRecordStore.getState().filter((record) => record !== removedRecord));
}
