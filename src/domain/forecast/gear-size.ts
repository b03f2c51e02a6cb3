import { scaleLinear } from 'd3-scale';

import type { Sport } from '../account/sport';

interface GearSizeRange {
  minM2: number;
  maxM2: number;
}

interface GearProfile extends GearSizeRange {
  sizesPerM2: number;
  computeAreaM2: (bodyWeightKg: number, windKt: number) => number;
}

const WING_REFERENCE_WEIGHT_KG = 75;
const interpolateReferenceWingM2 = scaleLinear([12, 15, 22], [6, 5, 4]);

/** Rules of thumb, with the range and steps in which the gear is sold. */
const GEAR_PROFILES: Record<Sport, GearProfile> = {
  windsurf: {
    minM2: 2.5,
    maxM2: 10,
    sizesPerM2: 10,
    computeAreaM2: (bodyWeightKg, windKt) => (1.34 * bodyWeightKg) / windKt,
  },
  kitesurf: {
    minM2: 4,
    maxM2: 17,
    sizesPerM2: 1,
    computeAreaM2: (bodyWeightKg, windKt) => (2.2 * bodyWeightKg) / windKt,
  },
  wingfoil: {
    minM2: 2,
    maxM2: 8,
    sizesPerM2: 2,
    computeAreaM2: (bodyWeightKg, windKt) =>
      (interpolateReferenceWingM2(windKt) * bodyWeightKg) / WING_REFERENCE_WEIGHT_KG,
  },
};

interface GearConditions {
  sport: Sport;
  isSafe: boolean;
  minWindKt: number;
  maxWindKt: number;
}

/** Returns null without a body weight, and for an unsafe window, which no size makes safe. */
export function suggestGearSize(
  window: GearConditions,
  bodyWeightKg: number | null,
): GearSizeRange | null {
  if (bodyWeightKg === null || !window.isSafe) return null;
  const profile = GEAR_PROFILES[window.sport];

  return {
    minM2: roundToAvailableSize(profile.computeAreaM2(bodyWeightKg, window.maxWindKt), profile),
    maxM2: roundToAvailableSize(profile.computeAreaM2(bodyWeightKg, window.minWindKt), profile),
  };
}

function roundToAvailableSize(areaM2: number, { minM2, maxM2, sizesPerM2 }: GearProfile): number {
  return Math.min(maxM2, Math.max(minM2, Math.round(areaM2 * sizesPerM2) / sizesPerM2));
}
