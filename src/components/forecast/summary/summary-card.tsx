import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AnswerCard, type Answer } from '@/components/ui/content/answer-card';
import { getEpochMs } from '@/domain/time/time';
import { useFormatters } from '@/hooks/app/use-formatters';
import { useNowMs } from '@/hooks/app/use-now-ms';
import { isDayUngraded } from '@/services/query/sport-selectors';

import {
  findAlternativeWindow,
  hasWindowEnded,
  isWindowRideable,
  type DayForecast,
} from '../day-forecast';
import type { SessionWindow, SpotForecast } from '../forecast-types';
import { AlternativeButton } from './alternative-button';
import { TideNotice } from './tide-notice';
import { WarningList } from './warning-list';
import { WindowMetrics } from './window-metrics';

interface SummaryCardProps {
  forecast: SpotForecast;
  days: DayForecast[];
  day: DayForecast;
  onSelectDate: (date: string) => void;
}

function getAnswer(window: SessionWindow | undefined): Answer {
  if (!window) return 'noWindow';
  return window.isSafe ? window.grade : 'unsafe';
}

/** A cached text can promise a window that has ended since, and then only its warning applies. */
function getSummaryText({ summary, windows }: DayForecast, nowMs: number): string | undefined {
  if (!summary) return undefined;
  const generatedAtMs = getEpochMs(summary.generatedAt);
  const isExpired = windows.some(
    (window) => hasWindowEnded(window, nowMs) && !hasWindowEnded(window, generatedAtMs),
  );
  return isExpired ? (summary.warning ?? undefined) : summary.text;
}

export function SummaryCard({ forecast, days, day, onSelectDate }: SummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatHourRange, formatWind } = useFormatters();
  const nowMs = useNowMs();
  const { timeZone } = forecast.spot;
  const window = day.featuredWindow;
  const hasEnded = window !== undefined && hasWindowEnded(window, nowMs);
  const dayName = formatDay(day.date, timeZone);
  const warningList = <WarningList warnings={day.warnings} timeZone={timeZone} />;

  if (isDayUngraded(day)) {
    return (
      <AnswerCard
        answer="ungraded"
        tag={t(`common.sports.${forecast.sport}`)}
        title={day.peakWindKt === null ? dayName : `${dayName}, ${formatWind(day.peakWindKt)}`}
        message={t('home.ungraded.message')}
      >
        {warningList}
      </AnswerCard>
    );
  }

  const title = window
    ? `${dayName}, ${formatHourRange(window.start, window.end, timeZone)}`
    : t(`forecast.noWindowTitles.${day.noWindowReason ?? 'no_data'}`, { day: dayName });

  return (
    <AnswerCard
      answer={getAnswer(window)}
      tag={hasEnded ? t('forecast.ended') : t(`common.sports.${forecast.sport}`)}
      title={title}
      message={getSummaryText(day, nowMs)}
      footer={window && <WindowMetrics window={window} day={day} />}
    >
      {warningList}
      {window?.isSafe && forecast.tide && (
        <TideNotice window={window} day={day} tide={forecast.tide} timeZone={timeZone} />
      )}
      {(!window || !isWindowRideable(window) || hasEnded) && (
        <AlternativeButton
          window={findAlternativeWindow(days, day.date, nowMs)}
          timeZone={timeZone}
          onSelectDate={onSelectDate}
        />
      )}
    </AnswerCard>
  );
}
