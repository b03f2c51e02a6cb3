import { clamp } from 'es-toolkit';

import type { BlendedHour } from '../forecast/blend.ts';
import { getGustExcessKt } from './default-gust.ts';
import { computeSolarForcing } from './solar.ts';
import { computeDotProduct, fitRidge } from './statistics.ts';

/** The prior falls linearly to 0 between these values of the blended wind. */
const FADE_START_KT = 4;
const FADE_END_KT = 17;
const MAX_GUST_EXCESS_KT = 15;
const RIDGE_PENALTY = 1e-6;

export interface Site {
  lat: number;
  lon: number;
  thermal: boolean;
}

/** Coefficients of the wind that the models miss at a typical thermal spot. */
export interface ThermalPrior {
  /** Added wind at a solar heating of 1. */
  heatingKt: number;
  /** Fraction of the models' daytime gust excess that arrives as mean wind. */
  gustExcessFraction: number;
}

export interface PriorTrainingSet {
  site: Site;
  samples: { hour: BlendedHour; windKt: number }[];
}

function buildPredictors(hour: BlendedHour, site: Site): number[] {
  const { heating, daylight } = computeSolarForcing(hour, site);
  const fade = clamp((FADE_END_KT - hour.windKt) / (FADE_END_KT - FADE_START_KT), 0, 1);
  return [fade * heating, fade * daylight * Math.min(getGustExcessKt(hour), MAX_GUST_EXCESS_KT)];
}

/** Returns the wind to add to the blend: 0 at night, in strong wind and at non-thermal sites. */
export function computePriorKt(hour: BlendedHour, site: Site, prior: ThermalPrior): number {
  if (!site.thermal) return 0;
  const coefficients = [prior.heatingKt, prior.gustExcessFraction];
  return Math.max(0, computeDotProduct(buildPredictors(hour, site), coefficients));
}

/** Least-squares fit in which every site has the same total weight. */
export function fitThermalPrior(trainingSets: PriorTrainingSet[]): ThermalPrior {
  const rows = trainingSets.flatMap(({ site, samples }) =>
    samples.map(({ hour, windKt }) => ({
      predictors: buildPredictors(hour, site),
      target: windKt - hour.windKt,
      weight: 1 / samples.length,
    })),
  );
  const [heatingKt = 0, gustExcessFraction = 0] = fitRidge(rows, [RIDGE_PENALTY, RIDGE_PENALTY]);
  return { heatingKt, gustExcessFraction };
}
