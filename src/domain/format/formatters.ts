import type { TFunction } from 'i18next';

import { getAge } from '../time/age';
import { formatClockRange, formatClockTime, formatDifferingUtcOffset } from '../time/clock-format';
import { countDaysBetween, getLocalDate } from '../time/local-time';
import type { Instant } from '../time/time';
import { getCompassPoint } from './compass';
import { isCountryCode } from './country';
import { getDateTimeFormat, getNumberFormat } from './intl-formats';
import type { Language } from './language';
import { convertFromCelsius, convertFromKnots, type TempUnit, type WindUnit } from './units';

export interface FormatterOptions {
  t: TFunction;
  language: Language;
  languageTag: string;
  is24Hour: boolean;
  deviceTimeZone: string;
  windUnit: WindUnit;
  tempUnit: TempUnit;
  nowMs: number;
}

interface SpotRegion {
  region: string;
  regionTranslations: Partial<Record<Language, string>>;
  country: string;
}

type WeekdayWidth = 'long' | 'short';

/** A `date` is `YYYY-MM-DD` at the spot, and a `timeZone` is the spot's IANA zone. */
export interface Formatters {
  /** "kt" */
  windUnitLabel: string;
  /** "18" */
  formatWindValue: (speedKt: number) => string;
  /** "18 kt" */
  formatWind: (speedKt: number) => string;
  /** "16–21 kt", or "5 Bft" when both ends are equal in the user's unit. */
  formatWindRange: (minKt: number, maxKt: number) => string;
  /** "24 °C" */
  formatTemp: (tempC: number) => string;
  /** "24°" */
  formatShortTemp: (tempC: number) => string;
  /** "1.5" or "1,5" */
  formatDecimal: (value: number, maxFractionDigits?: number) => string;
  /** "SSW" */
  formatDirection: (directionDeg: number) => string;
  /** "13:30" or "1:30 PM" */
  formatTimeOfDay: (instant: Instant, timeZone: string) => string;
  /** "13" or "1 PM" */
  formatHourOfDay: (instant: Instant, timeZone: string) => string;
  /** "13–17" or "1–5 PM" */
  formatHourRange: (start: Instant, end: Instant, timeZone: string) => string;
  /** "13:00–17:00" or "1:00–5:00 PM" */
  formatTimeRange: (start: Instant, end: Instant, timeZone: string) => string;
  /** "Local time, UTC+3", or null when the device's clock shows the spot's time. */
  formatZoneLabel: (timeZone: string) => string | null;
  /** "Yesterday", "Today", "Tomorrow", otherwise the weekday. */
  formatDay: (date: string, timeZone: string, width?: WeekdayWidth) => string;
  /** "Saturday" or "Sat" */
  formatWeekday: (date: string, width?: WeekdayWidth) => string;
  /** "10 Jul" */
  formatDate: (date: string) => string;
  /** "5 min ago" */
  formatAge: (instant: Instant) => string;
  /** "Italy" */
  formatCountry: (countryCode: string) => string;
  /** "Lake Garda, Italy" */
  formatSpotRegion: (spot: SpotRegion) => string;
}

const RELATIVE_DAY_KEYS = new Map([
  [-1, 'common.yesterday' as const],
  [0, 'common.today' as const],
  [1, 'common.tomorrow' as const],
]);

/** "16–21", or "5" when both texts are equal. */
export function joinRange(minText: string, maxText: string): string {
  return minText === maxText ? minText : `${minText}–${maxText}`;
}

export function createFormatters(options: FormatterOptions): Formatters {
  const { t, languageTag, is24Hour, deviceTimeZone, windUnit, tempUnit, nowMs } = options;
  const windUnitLabel = t(`common.windUnits.${windUnit}`);

  function formatWindValue(speedKt: number): string {
    return String(Math.round(convertFromKnots(speedKt, windUnit)));
  }

  function formatWindRange(minKt: number, maxKt: number): string {
    return `${joinRange(formatWindValue(minKt), formatWindValue(maxKt))} ${windUnitLabel}`;
  }

  function formatDecimal(value: number, maximumFractionDigits = 1): string {
    // Intl keeps the sign of a negative value that rounds to zero.
    const isZero = Number(value.toFixed(maximumFractionDigits)) === 0;
    return getNumberFormat(languageTag, { maximumFractionDigits }).format(isZero ? 0 : value);
  }

  function formatTempValue(tempC: number): string {
    return String(Math.round(convertFromCelsius(tempC, tempUnit)));
  }

  function formatCalendarDate(date: string, fields: Intl.DateTimeFormatOptions): string {
    return getDateTimeFormat(languageTag, { ...fields, timeZone: 'UTC' }).format(new Date(date));
  }

  function formatWeekday(date: string, width: WeekdayWidth = 'long'): string {
    return formatCalendarDate(date, { weekday: width });
  }

  function formatDay(date: string, timeZone: string, width?: WeekdayWidth): string {
    const textKey = RELATIVE_DAY_KEYS.get(countDaysBetween(getLocalDate(nowMs, timeZone), date));
    return textKey ? t(textKey) : formatWeekday(date, width);
  }

  function formatZoneLabel(timeZone: string): string | null {
    const utcOffset = formatDifferingUtcOffset(nowMs, timeZone, deviceTimeZone);
    return utcOffset && t('common.spotTime', { utcOffset });
  }

  function formatAge(instant: Instant): string {
    const { unit, count } = getAge(instant, nowMs);
    return t(`common.age.${unit}`, { count });
  }

  function formatCountry(countryCode: string): string {
    return isCountryCode(countryCode) ? t(`common.countries.${countryCode}`) : countryCode;
  }

  return {
    windUnitLabel,
    formatWindValue,
    formatWind: (speedKt) => `${formatWindValue(speedKt)} ${windUnitLabel}`,
    formatWindRange,
    formatTemp: (tempC) => `${formatTempValue(tempC)} ${t(`common.tempUnits.${tempUnit}`)}`,
    formatShortTemp: (tempC) => `${formatTempValue(tempC)}°`,
    formatDecimal,
    formatDirection: (directionDeg) => t(`common.compass.${getCompassPoint(directionDeg)}`),
    formatTimeOfDay: (instant, timeZone) =>
      formatClockTime(instant, { timeZone, is24Hour, hasMinutes: true }),
    formatHourOfDay: (instant, timeZone) =>
      formatClockTime(instant, { timeZone, is24Hour, hasMinutes: false }),
    formatHourRange: (start, end, timeZone) =>
      formatClockRange(start, end, { timeZone, is24Hour, hasMinutes: false }),
    formatTimeRange: (start, end, timeZone) =>
      formatClockRange(start, end, { timeZone, is24Hour, hasMinutes: true }),
    formatZoneLabel,
    formatDay,
    formatWeekday,
    formatDate: (date) => formatCalendarDate(date, { day: 'numeric', month: 'short' }),
    formatAge,
    formatCountry,
    formatSpotRegion: ({ region, regionTranslations, country }) =>
      `${regionTranslations[options.language] ?? region}, ${formatCountry(country)}`,
  };
}
