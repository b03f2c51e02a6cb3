import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/content/text';
import { WindArrow } from '@/components/ui/content/wind-arrow';
import { SPACING } from '@/constants/theme';
import type { ReportValues } from '@/domain/community/report-input';
import { useFormatters } from '@/hooks/app/use-formatters';
import { useIsLargeText } from '@/hooks/ui/use-is-large-text';

interface ReportRowProps {
  report: ReportValues & { time: string };
  authorName: string;
  /** Further lines under the report's own. */
  children?: ReactNode;
}

export function ReportRow({ report, authorName, children }: ReportRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatWind, formatDirection, formatAge } = useFormatters();
  const isLargeText = useIsLargeText();
  const { time, windKt, gustKt, dirDeg, note } = report;
  const details = [
    windKt === 0 && t('report.noWind'),
    gustKt !== null && gustKt > 0 && t('report.list.gusts', { speed: formatWind(gustKt) }),
    note,
  ].filter(Boolean);

  return (
    <View style={[styles.row, isLargeText && styles.stackedRow]}>
      <View accessible style={styles.wind}>
        <Text variant="metric">{formatWind(windKt)}</Text>
        {dirDeg !== null && (
          <View style={styles.direction}>
            <WindArrow dirDeg={dirDeg} size={14} color="textSecondary" />
            <Text variant="note" color="textSecondary">
              {formatDirection(dirDeg)}
            </Text>
          </View>
        )}
      </View>
      <View style={!isLargeText && styles.texts}>
        <View accessible style={styles.header}>
          <Text variant="strong" style={styles.author}>
            {authorName}
          </Text>
          <Text variant="note" color="textSecondary">
            {formatAge(time)}
          </Text>
        </View>
        {details.length > 0 && (
          <Text variant="note" color="textSecondary">
            {details.join(' · ').replace(/\s+/g, ' ')}
          </Text>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.xl,
  },
  stackedRow: { flexDirection: 'column' },
  wind: { minWidth: 76 },
  direction: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs },
  texts: { flex: 1, gap: SPACING.xxs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  author: { maxWidth: '100%' },
});
