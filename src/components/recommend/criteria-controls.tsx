import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/controls/segmented-control';
import { RADIUS_OPTIONS_KM } from '@/domain/map/recommendation';
import { listWeekDates } from '@/domain/time/week';
import { useFormatters } from '@/hooks/app/use-formatters';
import { useNowMs } from '@/hooks/app/use-now-ms';

interface DayControlProps {
  date: string;
  timeZone: string;
  onChange: (date: string) => void;
}

export function DayControl({ date, timeZone, onChange }: DayControlProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatWeekday } = useFormatters();
  const options = listWeekDates(useNowMs(), timeZone).map((value, index) => ({
    value,
    label: index === 0 ? t('common.today') : formatWeekday(value, 'short'),
    accessibilityLabel: formatDay(value, timeZone),
  }));

  return (
    <SegmentedControl
      label={t('recommend.day')}
      isLabelVisible={false}
      options={options}
      value={date}
      onChange={onChange}
    />
  );
}

interface RadiusControlProps {
  radiusKm: number;
  onChange: (radiusKm: number) => void;
}

export function RadiusControl({ radiusKm, onChange }: RadiusControlProps): ReactNode {
  const { t } = useTranslation();
  const options = RADIUS_OPTIONS_KM.map((value) => ({
    value,
    label: t('recommend.distance', { distance: value }),
  }));

  return (
    <SegmentedControl
      label={t('recommend.radius')}
      isLabelVisible={false}
      options={options}
      value={radiusKm}
      onChange={onChange}
    />
  );
}
