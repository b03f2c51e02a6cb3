import { z } from 'zod';

import type { WeatherClient, WeatherLocation } from '../../src/clients/weather-client.ts';
import type { ModelHour } from '../../src/domain/forecast/model-hour.ts';
import { WEATHER_MODEL_IDS } from '../../src/domain/forecast/weather-models.ts';
import { getLocalHour } from '../../src/domain/local-time.ts';
import type { Spot } from '../../src/features/spots/schemas.ts';

const windShape = { windKt: z.number(), gustKt: z.number() };
const periodSchema = z.object({
  ...windShape,
  startHour: z.int(),
  endHour: z.int(),
  weatherCode: z.int().optional(),
});

/** The same wind on every day: a base value, and periods `[startHour, endHour)` in local time. */
export const dailyWindSchema = z.object({
  ...windShape,
  dirDeg: z.number().optional(),
  periods: z.array(periodSchema).default([]),
});

export interface FixedWeather {
  spot: Spot;
  dailyWind: z.infer<typeof dailyWindSchema>;
}

const SIDE_SHORE_ANGLE_DEG = 80;

function buildFixedHour(timeMs: number, { spot, dailyWind }: FixedWeather): ModelHour {
  const localHour = getLocalHour(timeMs, spot.timeZone);
  const period = dailyWind.periods.find(
    ({ startHour, endHour }) => localHour >= startHour && localHour < endHour,
  );
  const { windKt, gustKt } = period ?? dailyWind;
  const values = {
    windKt,
    gustKt,
    dirDeg: dailyWind.dirDeg ?? (spot.seawardBearingDeg + SIDE_SHORE_ANGLE_DEG) % 360,
    tempC: 22,
    cloudCoverPct: 10,
    shortwaveWm2: 0,
    precipitationMm: 0,
    weatherCode: period?.weatherCode ?? 0,
  };
  return { timeMs, valuesByModel: Object.fromEntries(WEATHER_MODEL_IDS.map((id) => [id, values])) };
}

/** Wraps `client` so that the spots in `fixedWeathers`, which may grow, receive fixed values. */
export function overrideWeather(
  client: WeatherClient,
  fixedWeathers: FixedWeather[],
): WeatherClient {
  const findFixedWeather = (location: WeatherLocation | undefined): FixedWeather | undefined =>
    fixedWeathers.findLast(({ spot }) => spot.lat === location?.lat && spot.lon === location.lon);

  return {
    source: client.source,
    async fetchModelHours(request) {
      const seriesList = await client.fetchModelHours(request);
      return seriesList.map((series, index) => {
        const fixedWeather = findFixedWeather(request.locations[index]);
        return fixedWeather
          ? series.map(({ timeMs }) => buildFixedHour(timeMs, fixedWeather))
          : series;
      });
    },
  };
}
