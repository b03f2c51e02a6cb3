import { readFileSync } from 'node:fs';

import { once } from 'es-toolkit';

import type { ThermalPrior } from '../../domain/learning/thermal-prior.ts';

export const THERMAL_PRIOR_URL = new URL('../../../data/thermal-prior.json', import.meta.url);

export const loadThermalPrior = once(
  (): ThermalPrior => JSON.parse(readFileSync(THERMAL_PRIOR_URL, 'utf8')) as ThermalPrior,
);
