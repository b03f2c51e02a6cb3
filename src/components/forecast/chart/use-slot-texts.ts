import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/app/use-formatters';

import type { HourSlot } from '../day-forecast';
import { getWindowLabelKey } from '../window-label';

interface SlotTexts {
  time: string;
  /** The hour's window, or why it is in none. */
  status: string;
  temperature: string | null;
  tide: string | null;
}

export function useSlotTexts({ timeMs, hour, window }: HourSlot, timeZone: string): SlotTexts {
  const { t } = useTranslation();
  const { formatTimeOfDay, formatHourRange, formatShortTemp, formatDecimal } = useFormatters();
  const { tempC = null, tideM = null, exclusionReason } = hour ?? {};

  function describeStatus(): string {
    if (window) {
      return t('forecast.chart.inWindow', {
        hours: formatHourRange(window.start, window.end, timeZone),
        grade: t(getWindowLabelKey(window)),
      });
    }
    if (exclusionReason === null) return t('ui.answers.ungraded');
    return t(`forecast.chart.exclusions.${exclusionReason ?? 'no_data'}`);
  }

  return {
    time: formatTimeOfDay(timeMs, timeZone),
    status: describeStatus(),
    temperature: tempC === null ? null : formatShortTemp(tempC),
    tide: tideM === null ? null : t('forecast.tide.height', { height: formatDecimal(tideM) }),
  };
}
