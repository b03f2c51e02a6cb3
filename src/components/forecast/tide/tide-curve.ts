import { findUsableTideSpans, type TidePoint } from '@/domain/forecast/tide-spans';
import { isOnAxis, type TimeSpan } from '@/domain/forecast/time-axis';
import { getEpochMs } from '@/domain/time/time';

import type { DayForecast } from '../day-forecast';
import type { ForecastTide } from '../forecast-types';

export interface TideCurve {
  /** Hourly heights and the extremes between them, in time order. */
  points: TidePoint[];
  extremes: (TidePoint & { type: 'high' | 'low' })[];
  /** The ends of the usable range that are set. */
  limitsM: number[];
  usableSpans: TimeSpan[];
}

export function buildTideCurve({ axis, slots }: DayForecast, tide: ForecastTide): TideCurve {
  const extremes = tide.extremes
    .map(({ time, type, heightM }) => ({ timeMs: getEpochMs(time), type, heightM }))
    .filter(({ timeMs }) => isOnAxis(timeMs, axis));
  const hourlyPoints = slots
    .filter((slot) => !extremes.some(({ timeMs }) => timeMs === slot.timeMs))
    .flatMap(({ timeMs, hour }) =>
      typeof hour?.tideM === 'number' ? [{ timeMs, heightM: hour.tideM }] : [],
    );
  const points = [...hourlyPoints, ...extremes].sort((a, b) => a.timeMs - b.timeMs);
  const range = tide.usableRange ?? { minM: null, maxM: null };

  return {
    points,
    extremes,
    limitsM: [range.minM, range.maxM].filter((limitM) => limitM !== null),
    usableSpans: findUsableTideSpans(points, range),
  };
}
