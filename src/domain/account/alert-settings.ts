import type { Grade } from '../forecast/grade';

interface AlertFollow {
  spotId: string;
  alertMinGrade: Grade | null;
  isLocked: boolean;
}

/** A change for one spot, or a new grade for every spot that has alerts. */
export type AlertChange =
  | { type: 'spot'; spotId: string; alertMinGrade: Grade | null }
  | { type: 'grade'; alertMinGrade: Grade };

export function hasActiveAlerts({ alertMinGrade, isLocked }: AlertFollow): boolean {
  return alertMinGrade !== null && !isLocked;
}

export function applyAlertChange<Follow extends AlertFollow>(
  follows: Follow[],
  change: AlertChange,
): Follow[] {
  return follows.map((follow) => {
    const isAffected =
      change.type === 'spot' ? follow.spotId === change.spotId : follow.alertMinGrade !== null;
    return isAffected ? { ...follow, alertMinGrade: change.alertMinGrade } : follow;
  });
}
