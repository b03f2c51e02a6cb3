import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/feedback/banner';
import { useFormatters } from '@/hooks/app/use-formatters';

import type { ForecastWarning } from '../forecast-types';

interface WarningListProps {
  warnings: ForecastWarning[];
  timeZone: string;
}

/** One badge for each type of warning, with all of its time ranges. */
export function WarningList({ warnings, timeZone }: WarningListProps): ReactNode {
  const { t } = useTranslation();
  const { formatHourRange, formatWind } = useFormatters();
  const types = [...new Set(warnings.map(({ type }) => type))];

  return types.map((type) => {
    const typeWarnings = warnings.filter((warning) => warning.type === type);
    const ranges = typeWarnings.map(({ start, end }) => formatHourRange(start, end, timeZone));
    const peakKt = Math.max(...typeWarnings.map((warning) => warning.peakKt ?? 0));

    return (
      <Banner
        key={type}
        tone="warning"
        title={[t(`forecast.warnings.${type}`), ...ranges].join(', ')}
        detail={t(`forecast.warningDetails.${type}`, { speed: formatWind(peakKt) })}
      />
    );
  });
}
