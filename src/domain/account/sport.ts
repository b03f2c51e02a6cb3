export const SPORTS = ['windsurf', 'kitesurf', 'wingfoil'] as const;
export type Sport = (typeof SPORTS)[number];

/** The server applies the thresholds. These copies serve screens that have no response yet. */
export const SPORT_THRESHOLDS_KT: Record<Sport, number> = {
  windsurf: 14,
  kitesurf: 12,
  wingfoil: 11,
};
