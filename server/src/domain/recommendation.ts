import { uniqBy } from 'es-toolkit';

export interface Candidate {
  spotId: string;
  score: number;
  /** Null where the spot has no usable tide range. */
  tideFit: number | null;
  distanceKm: number;
}

export function computeRankScore({ score, tideFit }: Pick<Candidate, 'score' | 'tideFit'>): number {
  return score * (tideFit ?? 1);
}

/** Returns the best window of each spot, best first. Of equal spots the nearer one comes first. */
export function rankCandidates<Window extends Candidate>(windows: readonly Window[]): Window[] {
  const sortedWindows = windows.toSorted(
    (a, b) => computeRankScore(b) - computeRankScore(a) || a.distanceKm - b.distanceKm,
  );
  return uniqBy(sortedWindows, ({ spotId }) => spotId);
}
