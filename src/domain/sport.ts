export const SPORTS = ['windsurf', 'kitesurf', 'wingfoil'] as const;
export type Sport = (typeof SPORTS)[number];
