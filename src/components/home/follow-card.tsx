import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/content/icon';
import { Text } from '@/components/ui/content/text';
import { PressableCard } from '@/components/ui/layout/card';
import { SPACING } from '@/constants/theme';
import { getForecastStatus } from '@/domain/forecast/forecast-status';
import { listWeekDates } from '@/domain/time/week';
import { useFormatters } from '@/hooks/app/use-formatters';
import { useNowMs } from '@/hooks/app/use-now-ms';
import { useIsLargeText } from '@/hooks/ui/use-is-large-text';
import type { ApiSchemas } from '@/services/api/api-client';
import { openSpot } from '@/services/navigation';

import { DayCell } from './day-cell';

/** Today and tomorrow. */
const WIDE_CELL_COUNT = 2;

interface FollowCardProps {
  follow: ApiSchemas['Follow'];
  /** Null while offline, when the last count is no longer true. */
  checkInCount: number | null;
}

export function FollowCard({ follow, checkInCount }: FollowCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatWind } = useFormatters();
  const nowMs = useNowMs();
  const isLargeText = useIsLargeText();
  const { spot, days } = follow;
  const status = getForecastStatus(follow.updatedAt, nowMs);
  const dates = listWeekDates(nowMs, spot.timeZone);
  const occupancyText = checkInCount !== null && t('occupancy.count', { count: checkInCount });
  const statusText = status !== 'current' && t(`home.${status}.card`);

  function describeOutlook({
    isUnsafe,
    bestGrade,
    noWindowReason,
  }: ApiSchemas['ForecastDay']): string {
    if (isUnsafe) return t('ui.answers.unsafe');
    if (bestGrade) return t(`ui.grades.${bestGrade}`);
    return noWindowReason ? t(`forecast.reasons.${noWindowReason}`) : t('ui.answers.ungraded');
  }

  function describeDay(day: ApiSchemas['ForecastDay']): string {
    const outlook = describeOutlook(day);
    const wind = day.peakWindKt === null ? [] : [formatWind(day.peakWindKt)];
    const warnings = day.warningTypes.map((type) => t(`forecast.warnings.${type}`));
    return `${formatDay(day.date, spot.timeZone)}: ${[outlook, ...wind, ...warnings].join(', ')}`;
  }

  const weekTexts = statusText
    ? [statusText]
    : days.filter(({ date }) => dates.includes(date)).map(describeDay);
  const cells = dates.map((date, index) => (
    <DayCell
      key={date}
      date={date}
      day={days.find((day) => day.date === date)}
      timeZone={spot.timeZone}
      isWide={index < WIDE_CELL_COUNT}
      onPress={() => {
        openSpot(spot.id, date);
      }}
    />
  ));
  const cellRows = isLargeText
    ? [cells.slice(0, WIDE_CELL_COUNT), cells.slice(WIDE_CELL_COUNT)]
    : [cells];

  return (
    <PressableCard
      isFlush
      style={styles.card}
      aria-label={[spot.name, occupancyText, ...weekTexts].filter(Boolean).join('. ')}
      onPress={() => {
        openSpot(spot.id);
      }}
    >
      <View style={styles.header}>
        <Text variant="subheading" style={styles.name}>
          {spot.name}
        </Text>
        <View style={styles.occupancy}>
          {occupancyText && (
            <>
              <Icon icon={Users} size={14} color="textSecondary" />
              <Text variant="note" color="textSecondary">
                {occupancyText}
              </Text>
            </>
          )}
          <Icon icon={ChevronRight} size={18} color="textSecondary" />
        </View>
      </View>
      {statusText ? (
        <Text color="textSecondary" style={styles.status}>
          {statusText}
        </Text>
      ) : (
        cellRows.map((cellRow, index) => (
          <View key={index} style={styles.cells}>
            {cellRow}
          </View>
        ))
      )}
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.md, paddingTop: SPACING.lg },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingLeft: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  name: { flexShrink: 1 },
  occupancy: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  status: { paddingHorizontal: SPACING.sm, paddingBottom: SPACING.xs },
  cells: { flexDirection: 'row', gap: 3 },
});
