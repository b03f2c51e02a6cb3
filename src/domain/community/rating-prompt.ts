import type { Sport } from '../account/sport';
import { DAY_MS, getEpochMs } from '../time/time';

const RETENTION_MS = 2 * DAY_MS;

interface CheckIn {
  spotId: string;
  sport: Sport;
  startedAt: string;
  expiresAt: string;
}

/** A user's latest check-in at a spot, kept on the device to ask for a rating afterwards. */
export interface CheckInRecord extends Pick<CheckIn, 'spotId' | 'sport'> {
  userId: string;
  startMs: number;
  /** The expiry time while `isOpen`. */
  endMs: number;
  isOpen: boolean;
}

interface WindowPeriod {
  start: string;
  end: string;
}

export function isRecordRetained({ endMs }: CheckInRecord, nowMs: number): boolean {
  return nowMs - endMs < RETENTION_MS;
}

/** Ends the user's open record and records `checkIn`, their current one, if there is any. */
export function updateCheckInRecords(
  records: CheckInRecord[],
  { userId, checkIn, nowMs }: { userId: string; checkIn: CheckIn | null; nowMs: number },
): CheckInRecord[] {
  const otherRecords = records
    .filter((record) => record.userId !== userId || record.spotId !== checkIn?.spotId)
    .filter((record) => isRecordRetained(record, nowMs))
    .map((record) =>
      record.userId === userId
        ? { ...record, endMs: Math.min(record.endMs, nowMs), isOpen: false }
        : record,
    );
  if (!checkIn) return otherRecords;

  const { spotId, sport, startedAt, expiresAt } = checkIn;
  const period = { startMs: getEpochMs(startedAt), endMs: getEpochMs(expiresAt) };
  return [{ userId, spotId, sport, ...period, isOpen: true }, ...otherRecords];
}

/** Returns the window that overlaps the check-in for longest. */
export function findOverlappingWindow(
  windows: WindowPeriod[],
  { startMs, endMs }: Pick<CheckInRecord, 'startMs' | 'endMs'>,
): WindowPeriod | undefined {
  const getOverlapMs = ({ start, end }: WindowPeriod): number =>
    Math.min(getEpochMs(end), endMs) - Math.max(getEpochMs(start), startMs);
  return windows
    .filter((window) => getOverlapMs(window) > 0)
    .sort((a, b) => getOverlapMs(b) - getOverlapMs(a))[0];
}
