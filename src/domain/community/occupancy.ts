import { SPORTS, type Sport } from '../account/sport';

/** Returns undefined when every count is 0. */
export function findMostCommonSport(countsBySport: Record<Sport, number>): Sport | undefined {
  const maxCount = Math.max(1, ...Object.values(countsBySport));
  return SPORTS.find((sport) => countsBySport[sport] === maxCount);
}
