import { HOUR_MS } from '../../src/domain/time.ts';

/**
 * Deterministic noise in `[-1, 1]` that is smooth in time and space: three sine waves with
 * incommensurate periods. Different values of `seed` give unrelated series.
 */
export function computeNoise(
  { lat, lon }: { lat: number; lon: number },
  timeMs: number,
  seed: number,
): number {
  const hours = timeMs / HOUR_MS;
  return (
    0.45 * Math.sin(hours / 6.1 - 0.7 * lon + 0.5 * lat + 12.9898 * seed) +
    0.35 * Math.sin(hours / 1.9 - 1.3 * lon - 1.1 * lat + 78.233 * seed) +
    0.2 * Math.sin(hours / 0.73 + 2.9 * lon + 3.1 * lat + 37.719 * seed * seed)
  );
}
