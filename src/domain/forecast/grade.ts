/** In ascending order of quality. */
export const GRADES = ['fair', 'good', 'great', 'epic'] as const;

export type Grade = (typeof GRADES)[number];
