import type { Sport } from '../enums.ts';

export interface SportProfile {
  /** Lowest `adjWindKt` of an hour in a window. */
  thresholdKt: number;
  /** Range of mean winds with the highest score. */
  plateauStartKt: number;
  plateauEndKt: number;
  /** A window with an hour at or above either limit is unsafe. */
  unsafeWindKt: number;
  unsafeGustKt: number;
}

export const SPORT_PROFILES: Record<Sport, SportProfile> = {
  windsurf: {
    thresholdKt: 14,
    plateauStartKt: 20,
    plateauEndKt: 28,
    unsafeWindKt: 40,
    unsafeGustKt: 48,
  },
  kitesurf: {
    thresholdKt: 12,
    plateauStartKt: 17,
    plateauEndKt: 25,
    unsafeWindKt: 35,
    unsafeGustKt: 40,
  },
  wingfoil: {
    thresholdKt: 11,
    plateauStartKt: 15,
    plateauEndKt: 24,
    unsafeWindKt: 35,
    unsafeGustKt: 40,
  },
};
