import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/layout/list';
import { SectionHeader } from '@/components/ui/layout/section-header';

import type { DayForecast } from '../day-forecast';
import { DayListRow } from './day-list-row';
import { StripAxis } from './window-strip';

interface DayListProps {
  days: DayForecast[];
  selectedDay: DayForecast;
  timeZone: string;
  onSelectDate: (date: string) => void;
}

export function DayList({ days, selectedDay, timeZone, onSelectDate }: DayListProps): ReactNode {
  const { t } = useTranslation();
  const title = t('forecast.days.title', { count: days.length });

  return (
    <>
      <SectionHeader title={title} />
      <ListGroup role="radiogroup" aria-label={title}>
        <StripAxis axis={selectedDay.axis} timeZone={timeZone} />
        {days.map((day) => (
          <DayListRow
            key={day.date}
            day={day}
            timeZone={timeZone}
            isSelected={day === selectedDay}
            onSelectDate={onSelectDate}
          />
        ))}
      </ListGroup>
    </>
  );
}
