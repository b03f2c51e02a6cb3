import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/content/text';
import { SPACING } from '@/constants/theme';
import { countDaysBetween, getLocalDate } from '@/domain/time/local-time';
import { useFormatters } from '@/hooks/app/use-formatters';
import { useNowMs } from '@/hooks/app/use-now-ms';
import { useCurrentSpot } from '@/hooks/spots/use-current-spot';

const DAYS_PER_WEEK = 7;

export function DaySeparator({ date }: { date: string }): ReactNode {
  const { formatDate, formatDay, formatZoneLabel } = useFormatters();
  const { timeZone } = useCurrentSpot();
  const today = getLocalDate(useNowMs(), timeZone);
  const year = date.slice(0, 'YYYY'.length);
  const dayText =
    countDaysBetween(date, today) < DAYS_PER_WEEK
      ? formatDay(date, timeZone)
      : `${formatDate(date)} ${year}`;

  return (
    <Text role="heading" variant="label" color="textSecondary" align="center" style={styles.label}>
      {[dayText, formatZoneLabel(timeZone)].filter(Boolean).join(' · ')}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: SPACING.sm, paddingBottom: SPACING.xl },
});
