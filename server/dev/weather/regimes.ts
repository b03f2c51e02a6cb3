import { clamp } from 'es-toolkit';

/** The large-scale weather of one day. */
export interface Regime {
  synopticKt: number;
  /** Solar hour around which the synoptic wind is strongest. */
  peakHour: number;
  /** Clockwise rotation from the prevailing direction of the climate. */
  veerDeg: number;
  gustFactor: number;
  cloudCoverPct: number;
  /** Share of the climate's thermal that develops, from 0 to 1. */
  thermalShare: number;
  /** Thunderstorms form in the late afternoon of this day when the season matches. */
  thunderstormSeason?: 'summer' | 'winter';
}

/** Seven regimes, so that every forecast horizon contains each of them. */
// prettier-ignore
const REGIME_CYCLE: readonly [Regime, ...Regime[]] = [
  // High pressure
  { synopticKt: 5, peakHour: 13, veerDeg: 10, gustFactor: 1.22, cloudCoverPct: 5, thermalShare: 1 },
  // Humid air ahead of a trough
  { synopticKt: 9, peakHour: 14, veerDeg: -15, gustFactor: 1.3, cloudCoverPct: 35, thermalShare: 0.7, thunderstormSeason: 'summer' },
  // Freshening breeze
  { synopticKt: 16.5, peakHour: 14, veerDeg: -10, gustFactor: 1.33, cloudCoverPct: 30, thermalShare: 0 },
  // Warm sector
  { synopticKt: 23.5, peakHour: 13, veerDeg: 0, gustFactor: 1.17, cloudCoverPct: 45, thermalShare: 0 },
  // Storm with a cold front
  { synopticKt: 35, peakHour: 15, veerDeg: 5, gustFactor: 1.48, cloudCoverPct: 100, thermalShare: 0, thunderstormSeason: 'winter' },
  // Cold air behind the front
  { synopticKt: 22, peakHour: 11, veerDeg: 12, gustFactor: 1.41, cloudCoverPct: 55, thermalShare: 0 },
  // Overcast calm
  { synopticKt: 5, peakHour: 11, veerDeg: 40, gustFactor: 1.5, cloudCoverPct: 78, thermalShare: 0.15 },
];

/** A regime changes into the next one during this many hours on either side of midnight. */
const TRANSITION_HOURS = 7;

function getDayRegime(dayIndex: number): Regime {
  return REGIME_CYCLE.at(dayIndex % REGIME_CYCLE.length) ?? REGIME_CYCLE[0];
}

/** `solarDays` counts local solar days since the epoch; its fraction is the time of day. */
export function interpolateRegime(solarDays: number): Regime {
  const nearestMidnight = Math.round(solarDays);
  const before = getDayRegime(nearestMidnight - 1);
  const after = getDayRegime(nearestMidnight);
  const progress = clamp(((solarDays - nearestMidnight) * 24) / TRANSITION_HOURS, -1, 1);
  const weight = (1 + Math.sin((progress * Math.PI) / 2)) / 2;
  const interpolateField = (field: Exclude<keyof Regime, 'thunderstormSeason'>): number =>
    before[field] + weight * (after[field] - before[field]);

  return {
    synopticKt: interpolateField('synopticKt'),
    peakHour: interpolateField('peakHour'),
    veerDeg: interpolateField('veerDeg'),
    gustFactor: interpolateField('gustFactor'),
    cloudCoverPct: interpolateField('cloudCoverPct'),
    thermalShare: interpolateField('thermalShare'),
    thunderstormSeason: getDayRegime(Math.floor(solarDays)).thunderstormSeason,
  };
}
