import Waves from 'lucide-react-native/icons/waves-horizontal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/feedback/banner';
import { getEpochMs } from '@/domain/time/time';
import { useFormatters } from '@/hooks/app/use-formatters';

import type { DayForecast } from '../day-forecast';
import type { ForecastTide, SessionWindow } from '../forecast-types';
import { buildTideCurve } from '../tide/tide-curve';

interface TideNoticeProps {
  window: SessionWindow;
  day: DayForecast;
  tide: ForecastTide;
  timeZone: string;
}

/** Renders nothing when the tide is usable for the whole window. */
export function TideNotice({
  window: { start, end, tideFit },
  day,
  tide,
  timeZone,
}: TideNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormatters();

  if (tideFit === null || tideFit === 1) return null;
  if (tideFit === 0) return <Banner tone="info" icon={Waves} title={t('forecast.tide.noFit')} />;

  const times = buildTideCurve(day, tide)
    .usableSpans.map(({ startMs, endMs }) => ({
      startMs: Math.max(startMs, getEpochMs(start)),
      endMs: Math.min(endMs, getEpochMs(end)),
    }))
    .filter(({ startMs, endMs }) => startMs < endMs)
    .map(({ startMs, endMs }) => formatTimeRange(startMs, endMs, timeZone))
    .join(', ');

  return (
    <Banner
      tone="info"
      icon={Waves}
      title={t('forecast.tide.partialFit')}
      detail={times === '' ? undefined : t('forecast.tide.usable', { times })}
    />
  );
}
