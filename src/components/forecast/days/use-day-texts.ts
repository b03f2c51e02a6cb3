import { useTranslation } from 'react-i18next';

import { countDaysBetween, getLocalDate } from '@/domain/time/local-time';
import { useFormatters } from '@/hooks/app/use-formatters';
import { useNowMs } from '@/hooks/app/use-now-ms';
import { isDayUngraded } from '@/services/query/sport-selectors';

import type { DayForecast } from '../day-forecast';
import { getWindowLabelKey } from '../window-label';

type DayTexts = Record<'name' | 'hours' | 'wind' | 'warnings' | 'accessibilityLabel', string>;

export function useDayTexts(day: DayForecast, timeZone: string): DayTexts {
  const { t } = useTranslation();
  const { formatDay, formatHourRange, formatWind, formatWindRange } = useFormatters();
  const isAfterTomorrow = countDaysBetween(getLocalDate(useNowMs(), timeZone), day.date) > 1;
  const { windows, noWindowReason, peakWindKt } = day;

  function describeWind(): string {
    if (windows.length > 0) {
      return formatWindRange(
        Math.min(...windows.map(({ minWindKt }) => minWindKt)),
        Math.max(...windows.map(({ maxWindKt }) => maxWindKt)),
      );
    }
    if (isDayUngraded(day) && peakWindKt !== null)
      return t('forecast.days.peak', { speed: formatWind(peakWindKt) });
    if (noWindowReason === 'too_light' && peakWindKt !== null)
      return t('forecast.days.tooLight', { speed: formatWind(peakWindKt) });
    if (noWindowReason === 'after_dark') return t('forecast.days.afterDark');
    return t(`forecast.reasons.${noWindowReason ?? 'no_data'}`);
  }

  const shortName = formatDay(day.date, timeZone, 'short');
  const ranges = windows.map(({ start, end }) => formatHourRange(start, end, timeZone));
  const gradedRanges = windows.map(
    (window) =>
      `${t(getWindowLabelKey(window))} ${formatHourRange(window.start, window.end, timeZone)}`,
  );
  const warnings = day.warningTypes.map((type) => t(`forecast.warnings.${type}`));
  const wind = describeWind();
  const noWindowText = t(isDayUngraded(day) ? 'ui.answers.ungraded' : 'ui.answers.noWindow');

  return {
    name: isAfterTomorrow
      ? t('forecast.days.name', { weekday: shortName, dayOfMonth: new Date(day.date).getUTCDate() })
      : shortName,
    hours: ranges.join(', ') || noWindowText,
    wind,
    warnings: warnings.join(', '),
    accessibilityLabel: [
      formatDay(day.date, timeZone),
      gradedRanges.join(', ') || noWindowText,
      wind,
      ...warnings,
      t(`forecast.confidence.${day.confidence}`),
    ].join(', '),
  };
}
