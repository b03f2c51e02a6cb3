import { createFormatters, type FormatterOptions } from '@/domain/format/formatters';

import type { ApiSchemas } from '../api/api-client';

/** The text names the date too, because "Tomorrow" may be read on the next morning. */
export function formatAlert(
  alert: ApiSchemas['Alert'],
  options: Omit<FormatterOptions, 'language' | 'windUnit' | 'tempUnit'>,
): { title: string; body: string } {
  const { t } = options;
  const { date, timeZone, language, windUnit } = alert;
  const formatters = createFormatters({ ...options, language, windUnit, tempUnit: 'c' });
  const timeLine = t('alerts.notification.time', {
    day: formatters.formatDay(date, timeZone),
    date: formatters.formatDate(date),
    range: formatters.formatTimeRange(alert.start, alert.end, timeZone),
  });
  const windLine = t('alerts.notification.wind', {
    sport: t(`common.sports.${alert.sport}`),
    wind: formatters.formatWindRange(alert.minWindKt, alert.maxWindKt),
    gusts: formatters.formatWind(alert.maxGustKt),
  });
  const zoneLabel = formatters.formatZoneLabel(timeZone);

  return {
    title: t(`alerts.notification.titles.${alert.grade}`, { spot: alert.spotName }),
    body: [zoneLabel ? `${timeLine} (${zoneLabel})` : timeLine, windLine].join('\n'),
  };
}
