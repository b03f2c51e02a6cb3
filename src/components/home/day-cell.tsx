import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GradeDots, ON_GRADE_COLORS } from '@/components/ui/grade-badge';
import { Icon } from '@/components/ui/icon';
import { getCircleStyle } from '@/components/ui/surface-styles';
import { Text } from '@/components/ui/text';
import { RADII, SIZES, SPACING, TEXT_STYLES } from '@/constants/theme';
import { isWeekend } from '@/domain/local-time';
import { useFormatters } from '@/hooks/use-formatters';
import { useTheme } from '@/hooks/use-theme';
import type { ApiSchemas } from '@/services/api/api-client';

interface DayCellProps {
  date: string;
  /** Absent when a cached forecast does not reach `date`. */
  day: ApiSchemas['ForecastDay'] | undefined;
  timeZone: string;
  /** A wide cell spells out the day, the unit and the grade. */
  isWide: boolean;
}

export function DayCell({ date, day, timeZone, isWide }: DayCellProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDay, formatWeekday, formatWindValue, windUnitLabel } = useFormatters();
  const { bestGrade = null, peakWindKt = null, noWindowReason, warningTypes = [] } = day ?? {};
  const color = bestGrade ? ON_GRADE_COLORS[bestGrade] : 'textSecondary';
  const fillStyle = bestGrade
    ? { backgroundColor: colors[bestGrade], borderColor: colors.outline }
    : { borderColor: colors.card };

  function renderOutlook(): ReactNode {
    if (bestGrade && !isWide) return <GradeDots grade={bestGrade} isCompact />;
    const reason = isWide && noWindowReason ? t(`forecast.reasons.${noWindowReason}`) : '–';
    return (
      <Text variant="caption" color={color} align="center" style={bestGrade && styles.grade}>
        {bestGrade ? t(`ui.grades.${bestGrade}`) : reason}
      </Text>
    );
  }

  return (
    <View style={[styles.cell, isWide && styles.wideCell, fillStyle]}>
      <Text
        variant="caption"
        color={color}
        numberOfLines={1}
        style={isWeekend(date) ? styles.weekend : styles.weekday}
      >
        {isWide ? formatDay(date, timeZone) : formatWeekday(date, 'short')}
      </Text>
      <Text variant="strong" color={color} numberOfLines={1} style={styles.wind}>
        {peakWindKt === null ? '–' : formatWindValue(peakWindKt)}
        {isWide && peakWindKt !== null && (
          <Text variant="caption" color={color}>{` ${windUnitLabel}`}</Text>
        )}
      </Text>
      <View style={styles.outlook}>{renderOutlook()}</View>
      {warningTypes.length > 0 && (
        <View
          style={[styles.warning, { backgroundColor: colors.warning, borderColor: colors.card }]}
        >
          <Icon icon={TriangleAlert} size={10} color="onWarning" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADII.badge,
    borderWidth: SIZES.outline,
  },
  // Not `minWidth`, which Yoga adds to a cell's share of the row and a browser does not.
  wideCell: { flexBasis: 33 },
  weekday: { fontWeight: '500' },
  weekend: { fontWeight: '800' },
  wind: { fontWeight: '700', lineHeight: 20 },
  outlook: { minHeight: TEXT_STYLES.caption.lineHeight, justifyContent: 'center' },
  grade: { fontWeight: '700', textTransform: 'uppercase' },
  warning: {
    ...getCircleStyle(18),
    position: 'absolute',
    top: -13,
    borderWidth: SIZES.outline,
  },
});
