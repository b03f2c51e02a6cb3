import { keyBy } from 'es-toolkit';

import { type BlendedHour, blendModelHour } from '../forecast/blend.ts';
import type { ModelHour, ModelMix } from '../forecast/model-hour.ts';
import { getLocalDate } from '../local-time.ts';
import { getTerrainFactor } from '../terrain/sectors.ts';
import { floorToHourMs } from '../time.ts';
import { extractFeatures, type Features } from './features.ts';
import type { Observation } from './observations.ts';
import { computePriorKt, type Site, type ThermalPrior } from './thermal-prior.ts';

/** The inputs of a spot's forecast that a re-fit does not change. */
export interface SpotContext {
  site: Site & { timeZone: string };
  terrainFactors: readonly number[] | null;
  thermalPrior: ThermalPrior;
}

/** An observation paired with the model values that were forecast for its hour. */
export interface Sample extends Observation {
  modelHour: ModelHour;
  localDate: string;
  weight: number;
}

/** A sample with the values that depend on the model mix. */
export interface BlendedSample extends Sample {
  hour: BlendedHour;
  /** The blend plus the thermal prior, before terrain. */
  baselineKt: number;
  terrainFactor: number;
  features: Features;
}

export function hasModelWind({ valuesByModel }: ModelHour): boolean {
  return Object.values(valuesByModel).some(({ windKt }) => windKt !== null);
}

/** Omits observations for whose hour no model has a wind value. */
export function pairObservations(
  observations: Observation[],
  modelHours: ModelHour[],
  timeZone: string,
): Sample[] {
  const modelHourByTime = keyBy(modelHours.filter(hasModelWind), ({ timeMs }) => timeMs);
  return observations.flatMap((observation) => {
    const modelHour = modelHourByTime[floorToHourMs(observation.timeMs)];
    if (!modelHour) return [];
    const localDate = getLocalDate(observation.timeMs, timeZone);
    return { ...observation, modelHour, localDate, weight: 1 };
  });
}

export function blendSamples(
  samples: Sample[],
  modelMix: ModelMix,
  { site, terrainFactors, thermalPrior }: SpotContext,
): BlendedSample[] {
  return samples.flatMap((sample) => {
    const hour = blendModelHour(sample.modelHour, modelMix);
    if (!hour) return [];
    const priorKt = computePriorKt(hour, site, thermalPrior);
    return {
      ...sample,
      hour,
      baselineKt: hour.windKt + priorKt,
      terrainFactor: getTerrainFactor(terrainFactors, hour.dirDeg),
      features: extractFeatures(hour, site, priorKt),
    };
  });
}
