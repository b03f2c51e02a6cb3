import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/controls/icon-button';
import { SectionHeader } from '@/components/ui/layout/section-header';
import { countDaysBetween, getLocalDate } from '@/domain/time/local-time';
import { useFormatters } from '@/hooks/app/use-formatters';
import { useNowMs } from '@/hooks/app/use-now-ms';

import type { DayForecast } from '../day-forecast';

const TITLE_KEYS_BY_DAY_OFFSET = ['forecast.chart.today', 'forecast.chart.tomorrow'] as const;

const STEPS = [
  { offset: -1, icon: ChevronLeft, labelKey: 'forecast.chart.previousDay' },
  { offset: 1, icon: ChevronRight, labelKey: 'forecast.chart.nextDay' },
] as const;

interface DayStepperProps {
  days: DayForecast[];
  selectedDate: string;
  timeZone: string;
  onSelectDate: (date: string) => void;
}

export function DayStepper({
  days,
  selectedDate,
  timeZone,
  onSelectDate,
}: DayStepperProps): ReactNode {
  const { t } = useTranslation();
  const { formatWeekday, formatZoneLabel } = useFormatters();
  const dayOffset = countDaysBetween(getLocalDate(useNowMs(), timeZone), selectedDate);
  const titleKey = TITLE_KEYS_BY_DAY_OFFSET[dayOffset] ?? 'forecast.chart.weekday';
  const selectedIndex = days.findIndex(({ date }) => date === selectedDate);

  return (
    <SectionHeader
      isFirst
      title={t(titleKey, { weekday: formatWeekday(selectedDate) })}
      note={formatZoneLabel(timeZone) ?? undefined}
    >
      {STEPS.map(({ offset, icon, labelKey }) => {
        const date = days[selectedIndex + offset]?.date;
        return (
          <IconButton
            key={offset}
            icon={icon}
            label={t(labelKey)}
            isDisabled={date === undefined}
            onPress={() => {
              onSelectDate(date ?? selectedDate);
            }}
          />
        );
      })}
    </SectionHeader>
  );
}
