export const WIND_UNITS = ['kt', 'kmh', 'ms', 'bft'] as const;
export type WindUnit = (typeof WIND_UNITS)[number];

export const TEMP_UNITS = ['c', 'f'] as const;
export type TempUnit = (typeof TEMP_UNITS)[number];

const UNITS_PER_KNOT = { kt: 1, kmh: 1.852, ms: 0.5144 };

/** The lowest whole-knot speed of each Beaufort force from 1 to 12. */
const BEAUFORT_THRESHOLDS_KT = [1, 4, 7, 11, 17, 22, 28, 34, 41, 48, 56, 64];
const MAX_BEAUFORT_FORCE = BEAUFORT_THRESHOLDS_KT.length;

function convertKnotsToBeaufort(speedKt: number): number {
  return BEAUFORT_THRESHOLDS_KT.filter((thresholdKt) => Math.round(speedKt) >= thresholdKt).length;
}

/** Returns the middle of the force's range. Force 12 has no upper bound, so it gives its threshold. */
function convertBeaufortToKnots(force: number): number {
  const wholeForce = Math.min(Math.round(force), MAX_BEAUFORT_FORCE);
  const minKt = BEAUFORT_THRESHOLDS_KT[wholeForce - 1] ?? 0;
  const nextThresholdKt = BEAUFORT_THRESHOLDS_KT[wholeForce];
  return nextThresholdKt === undefined ? minKt : (minKt + nextThresholdKt - 1) / 2;
}

/** The result is unrounded, except for Beaufort, which has whole forces only. */
export function convertFromKnots(speedKt: number, unit: WindUnit): number {
  return unit === 'bft' ? convertKnotsToBeaufort(speedKt) : speedKt * UNITS_PER_KNOT[unit];
}

export function convertToKnots(speed: number, unit: WindUnit): number {
  return unit === 'bft' ? convertBeaufortToKnots(speed) : speed / UNITS_PER_KNOT[unit];
}

export function convertFromCelsius(tempC: number, unit: TempUnit): number {
  return unit === 'f' ? (tempC * 9) / 5 + 32 : tempC;
}
