import { useEffect } from 'react';
import { useStore } from 'zustand';

import {
  isRecordRetained,
  updateCheckInRecords,
  type CheckInRecord,
} from '@/domain/community/rating-prompt';
import { checkInRecordStore, saveCheckInRecords } from '@/services/reports/check-in-record-store';

import { useSession } from '../account/use-session';
import { useNowMs } from '../app/use-now-ms';
import { useCurrentCheckIn } from '../community/use-check-in';

/** Records each check-in and its end: a check-out, an expiry or a change of spot. Mount it once. */
export function useCheckInRecorder(): void {
  const userId = useSession().user?.id;
  const checkIn = useCurrentCheckIn();

  useEffect(() => {
    if (!userId) return;
    const change = { userId, checkIn, nowMs: Date.now() };
    saveCheckInRecords(updateCheckInRecords(checkInRecordStore.getState(), change));
  }, [userId, checkIn]);
}

export function useEndedCheckInRecords(): CheckInRecord[] {
  const { user } = useSession();
  const nowMs = useNowMs();
  return useStore(checkInRecordStore).filter(
    (record) => record.userId === user?.id && !record.isOpen && isRecordRetained(record, nowMs),
  );
}
