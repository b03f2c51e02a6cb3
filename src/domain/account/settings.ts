import { z } from 'zod';

import { parseDecimalInput } from '../format/decimal-input';
import { TEMP_UNITS, WIND_UNITS } from '../format/units';
import { SPORTS } from './sport';

export const THEME_SETTINGS = ['system', 'light', 'dark'] as const;
export type ThemeSetting = (typeof THEME_SETTINGS)[number];

export const MIN_BODY_WEIGHT_KG = 25;
export const MAX_BODY_WEIGHT_KG = 150;
const bodyWeightKgSchema = z.number().min(MIN_BODY_WEIGHT_KG).max(MAX_BODY_WEIGHT_KG);

export const settingsSchema = z.object({
  sport: z.enum(SPORTS),
  windUnit: z.enum(WIND_UNITS),
  tempUnit: z.enum(TEMP_UNITS),
  theme: z.enum(THEME_SETTINGS),
  bodyWeightKg: bodyWeightKgSchema.nullable(),
  isOnboarded: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

/** Regions whose marine forecasts give wind in m/s. Elsewhere, wind sports use knots. */
const METRES_PER_SECOND_REGIONS = ['DK', 'EE', 'FI', 'IS', 'LT', 'LV', 'NO', 'SE'];

export function getDefaultSettings(locale: {
  regionCode: string | null;
  temperatureUnit: 'celsius' | 'fahrenheit' | null;
}): Settings {
  return {
    sport: 'windsurf',
    windUnit: METRES_PER_SECOND_REGIONS.includes(locale.regionCode ?? '') ? 'ms' : 'kt',
    tempUnit: locale.temperatureUnit === 'fahrenheit' ? 'f' : 'c',
    theme: 'system',
    bodyWeightKg: null,
    isOnboarded: false,
  };
}

/** Returns null unless `text` is a weight within the limits, with or without "kg". */
export function parseBodyWeightKg(text: string): number | null {
  return bodyWeightKgSchema.safeParse(parseDecimalInput(text.replace(/kg\s*$/i, ''))).data ?? null;
}
