import { runInTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { addMilliseconds, MINUTE_MS } from '../../domain/time.ts';
import type { Session } from '../auth/sessions.ts';
import { selectFollowedSpots } from '../follows/queries.ts';
import { lockUser } from '../users/queries.ts';
import { requireDeviceToken } from './device-queries.ts';
import { selectClaimableAlerts } from './due-queries.ts';
import { resetAnnouncements, updateAlertClaims, updateDeliveredGrade } from './queries.ts';
import type { Alert, AlertAcknowledgement } from './schemas.ts';

/** Allows for a second run of the background task, which repeats a failed acknowledgement. */
const CLAIM_DURATION_MS = 30 * MINUTE_MS;

/**
 * Reserves the user's due alerts for the session's device. That device receives them again until
 * it acknowledges them, and the user's other devices only after the claim has expired.
 */
export function claimAlerts(
  { database, clock }: Dependencies,
  { sessionId, user: { id: userId } }: Session,
): Promise<Alert[]> {
  return runInTransaction(database, async (transaction) => {
    await lockUser(transaction, userId);
    const now = clock.getTime();
    const token = await requireDeviceToken(transaction, sessionId);
    const spots = await selectFollowedSpots(transaction, { column: 'user_id', id: userId });
    // An alert that this claim does not deliver is announced again when it is next due.
    await resetAnnouncements(transaction, userId);

    const alerts = await selectClaimableAlerts(transaction, { spots, now }, { userId, token });
    const alertIds = alerts.map(({ id }) => id);
    const expiresAt = addMilliseconds(now, CLAIM_DURATION_MS);
    await updateAlertClaims(transaction, alertIds, { token, expiresAt });
    return alerts;
  });
}

export function acknowledgeAlerts(
  { database }: Dependencies,
  userId: string,
  alerts: readonly AlertAcknowledgement[],
): Promise<void> {
  return runInTransaction(database, async (transaction) => {
    await lockUser(transaction, userId);
    for (const alert of alerts) await updateDeliveredGrade(transaction, userId, alert);
  });
}
