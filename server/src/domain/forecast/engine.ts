import { isNotNil, round, uniq } from 'es-toolkit';

import type { Grade, Sport } from '../enums.ts';
import type { TimeRange } from '../local-time.ts';
import type { TideHarmonics } from '../tide/prediction.ts';
import {
  computeUsableTideShare,
  findUsableTideSpans,
  type TideRange,
} from '../tide/usable-range.ts';
import { estimateConfidence } from './confidence.ts';
import type { ConfidenceLevel, ExclusionReason, SkyType, WarningType } from './enums.ts';
import { computeForecastHour, type ForecastHour, type SpotModel } from './forecast-hour.ts';
import { listHorizonDays } from './horizon.ts';
import { filterHoursByRange } from './hour-series.ts';
import type { ModelHour } from './model-hour.ts';
import type { ScoringContext } from './score.ts';
import { classifySky } from './sky.ts';
import { findWarnings, type Warning } from './warnings.ts';
import {
  findSessionWindows,
  getNoWindowReason,
  type GradedWindow,
  rankWindows,
} from './windows.ts';

/** The part of a local day's forecast that is the same for every sport. */
export interface WeatherDay {
  date: string;
  hours: ForecastHour[];
  warnings: Warning[];
}

interface WindowTide {
  /** Share of the window inside the usable tide range: `null` without a range, 0 once it is past. */
  tideFit: number | null;
  /** End of the last usable span: `endMs` without a tide range, and `startMs` without a span. */
  usableEndMs: number;
}

export interface DayWindow extends GradedWindow, WindowTide {
  sport: Sport;
  date: string;
}

export interface DayOverview {
  date: string;
  bestGrade: Grade | null;
  isUnsafe: boolean;
  noWindowReason: ExclusionReason | null;
  peakWindKt: number | null;
  maxTempC: number | null;
  sky: SkyType | null;
  confidence: ConfidenceLevel;
  warningTypes: WarningType[];
}

export interface GradedDay extends WeatherDay {
  windows: DayWindow[];
  overview: DayOverview;
}

export interface GradingContext extends ScoringContext {
  fetchedAtMs: number;
  tide: { station: TideHarmonics; usableRange: TideRange | null } | null;
  /** The published windows that have ended, in time order. They are kept as they are. */
  frozenWindows: readonly DayWindow[];
}

/** Returns the seven local days that start with the day of `nowMs`. */
export function computeWeatherDays(
  modelHours: readonly ModelHour[],
  spotModel: SpotModel,
  nowMs: number,
): WeatherDay[] {
  const days = listHorizonDays(nowMs, spotModel.site);
  const hours = days.flatMap((day) =>
    filterHoursByRange(modelHours, day)
      .map((modelHour) => computeForecastHour(modelHour, day.daylight, spotModel))
      .filter(isNotNil),
  );
  return days.map((day) => ({
    date: day.date,
    hours: filterHoursByRange(hours, day),
    warnings: findWarnings(hours, day, spotModel.site),
  }));
}

function computeWindowTide(window: TimeRange, { tide, fetchedAtMs }: GradingContext): WindowTide {
  if (!tide?.usableRange) return { tideFit: null, usableEndMs: window.endMs };
  const lastSpan = findUsableTideSpans(tide.station, window, tide.usableRange).at(-1);
  const usableEndMs = lastSpan?.endMs ?? window.startMs;
  const usableShare = computeUsableTideShare(tide.station, window, tide.usableRange);
  return { tideFit: usableEndMs > fetchedAtMs ? round(usableShare, 2) : 0, usableEndMs };
}

function findDayWindows({ date, hours }: WeatherDay, context: GradingContext): DayWindow[] {
  const { sport } = context;
  const frozenWindows = context.frozenWindows.filter(
    (window) => window.sport === sport && window.date === date,
  );
  const frozenUntilMs = frozenWindows.at(-1)?.endMs ?? -Infinity;
  const laterHours = hours.filter(({ timeMs }) => timeMs >= frozenUntilMs);
  const laterWindows = findSessionWindows(laterHours, context).map((window) => ({
    ...window,
    sport,
    date,
    ...computeWindowTide(window, context),
  }));
  return [...frozenWindows, ...laterWindows];
}

function findMaximum(values: (number | null)[]): number | null {
  const presentValues = values.filter(isNotNil);
  return presentValues.length > 0 ? Math.max(...presentValues) : null;
}

export function gradeDay(day: WeatherDay, context: GradingContext): GradedDay {
  const windows = findDayWindows(day, context);
  const [bestWindow] = rankWindows(windows);
  const daylightHours = day.hours.filter(({ isDaylight }) => isDaylight);
  const overview = {
    date: day.date,
    bestGrade: bestWindow?.grade ?? null,
    isUnsafe: bestWindow?.isSafe === false,
    noWindowReason: bestWindow ? null : getNoWindowReason(day.hours, context.sport),
    peakWindKt: findMaximum(daylightHours.map(({ adjWindKt }) => adjWindKt)),
    maxTempC: findMaximum(day.hours.map(({ tempC }) => tempC)),
    sky: classifySky(daylightHours),
    confidence: estimateConfidence(daylightHours, context.fetchedAtMs),
    warningTypes: uniq(day.warnings.map(({ type }) => type)),
  };
  return { ...day, windows, overview };
}
