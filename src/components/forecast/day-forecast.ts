import { buildTimeAxis, getHourRange, type TimeAxis } from '@/domain/forecast/time-axis';
import { getLocalDate } from '@/domain/time/local-time';
import { getEpochMs } from '@/domain/time/time';

import type {
  DayOverview,
  ForecastHour,
  ForecastWarning,
  SessionWindow,
  SpotForecast,
} from './forecast-types';

export interface HourSlot {
  timeMs: number;
  /** Undefined where no model has a value. */
  hour: ForecastHour | undefined;
  window: SessionWindow | undefined;
}

/** Everything that the screen shows about one local day. */
export interface DayForecast extends DayOverview {
  axis: TimeAxis;
  /** One for each hour of `axis`. */
  slots: HourSlot[];
  windows: SessionWindow[];
  /** The best window that has not ended, or else the best that has. */
  featuredWindow: SessionWindow | undefined;
  warnings: ForecastWarning[];
  summary: SpotForecast['summaries'][number] | undefined;
}

export function hasWindowEnded(window: SessionWindow, nowMs: number): boolean {
  return getEpochMs(window.end) <= nowMs;
}

/** The server promotes and alerts by the same rule. */
export function isWindowRideable({ isSafe, tideFit }: SessionWindow): boolean {
  return isSafe && tideFit !== 0;
}

function findFeaturedWindow(windows: SessionWindow[], nowMs: number): SessionWindow | undefined {
  const remainingWindows = windows.filter((window) => !hasWindowEnded(window, nowMs));
  const candidates = remainingWindows.length > 0 ? remainingWindows : [...windows];
  return candidates.sort(
    (a, b) =>
      Number(isWindowRideable(b)) - Number(isWindowRideable(a)) ||
      Number(b.isSafe) - Number(a.isSafe) ||
      b.score - a.score,
  )[0];
}

/** Returns the days from today at the spot. A cached forecast can begin before today. */
export function listUpcomingDays(forecast: SpotForecast, nowMs: number): DayForecast[] {
  const { timeZone } = forecast.spot;
  const today = getLocalDate(nowMs, timeZone);
  const hourRange = getHourRange(forecast.windows, timeZone);
  const hoursByTimeMs = new Map(forecast.hours.map((hour) => [getEpochMs(hour.time), hour]));

  return forecast.days
    .filter(({ date }) => date >= today)
    .map((day) => {
      const axis = buildTimeAxis(day.date, hourRange, timeZone);
      const windows = forecast.windows.filter(({ date }) => date === day.date);

      return {
        ...day,
        axis,
        slots: axis.hoursMs.map((timeMs) => ({
          timeMs,
          hour: hoursByTimeMs.get(timeMs),
          window: windows.find(
            (window) => getEpochMs(window.start) <= timeMs && !hasWindowEnded(window, timeMs),
          ),
        })),
        windows,
        featuredWindow: findFeaturedWindow(windows, nowMs),
        warnings: forecast.warnings.filter(({ date }) => date === day.date),
        summary: forecast.summaries.find(({ date }) => date === day.date),
      };
    });
}

/** Without a matching date this is today, or tomorrow once today's axis has ended. */
export function findSelectedDay(
  days: DayForecast[],
  date: string | undefined,
  nowMs: number,
): DayForecast | undefined {
  return (
    days.find((day) => day.date === date) ?? days.find(({ axis }) => nowMs < axis.endMs) ?? days[0]
  );
}

/** The windiest hour of the featured window, or of the day when it has none. */
export function findPeakSlot({ slots, featuredWindow }: DayForecast): HourSlot | undefined {
  return slots
    .filter(({ window }) => window === featuredWindow)
    .sort((a, b) => (b.hour?.adjWindKt ?? -1) - (a.hour?.adjWindKt ?? -1))[0];
}

/** The first rideable window after `date`, or else the first before it that has not ended. */
export function findAlternativeWindow(
  days: DayForecast[],
  date: string,
  nowMs: number,
): SessionWindow | undefined {
  const windows = days
    .flatMap(({ featuredWindow }) => featuredWindow ?? [])
    .filter((window) => isWindowRideable(window) && !hasWindowEnded(window, nowMs));
  return windows.find((window) => window.date > date) ?? windows[0];
}
