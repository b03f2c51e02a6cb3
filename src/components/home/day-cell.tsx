import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { GradeDots, ON_GRADE_COLORS } from '@/components/ui/content/grade-badge';
import { Icon } from '@/components/ui/content/icon';
import { Text } from '@/components/ui/content/text';
import { getCircleStyle } from '@/components/ui/surface-styles';
import { OPACITIES, RADII, SIZES, SPACING, TEXT_STYLES, type ColorName } from '@/constants/theme';
import { isWeekend } from '@/domain/time/local-time';
import { useFormatters } from '@/hooks/app/use-formatters';
import { useTheme } from '@/hooks/ui/use-theme';
import type { ApiSchemas } from '@/services/api/api-client';

interface DayCellProps {
  date: string;
  /** Absent when a cached forecast does not reach `date`. */
  day: ApiSchemas['ForecastDay'] | undefined;
  timeZone: string;
  /** A wide cell spells out the day, the unit and the grade. */
  isWide: boolean;
  onPress: () => void;
}

function getCellColors(day: DayCellProps['day']): { fill: ColorName; color: ColorName } {
  if (!day?.bestGrade) return { fill: 'card', color: 'textSecondary' };
  if (day.isUnsafe) return { fill: 'warningSurface', color: 'text' };
  return { fill: day.bestGrade, color: ON_GRADE_COLORS[day.bestGrade] };
}

/** Not a screen-reader element: its card describes the whole week. */
export function DayCell({ date, day, timeZone, isWide, onPress }: DayCellProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDay, formatWeekday, formatWindValue, windUnitLabel } = useFormatters();
  const { bestGrade, isUnsafe, peakWindKt = null, noWindowReason, warningTypes = [] } = day ?? {};
  const { fill, color } = getCellColors(day);
  const fillStyle = {
    backgroundColor: colors[fill],
    borderColor: bestGrade ? colors.outline : colors.card,
  };

  function renderOutlook(): ReactNode {
    if (isUnsafe && !isWide) return <Icon icon={TriangleAlert} size={12} />;
    if (isUnsafe)
      return (
        <Text variant="caption" align="center">
          {t('ui.answers.unsafe')}
        </Text>
      );
    if (bestGrade && !isWide) return <GradeDots grade={bestGrade} isCompact />;
    const reason = isWide && noWindowReason ? t(`forecast.reasons.${noWindowReason}`) : '–';
    return (
      <Text variant="caption" color={color} align="center" style={bestGrade && styles.grade}>
        {bestGrade ? t(`ui.grades.${bestGrade}`) : reason}
      </Text>
    );
  }

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      style={({ pressed }) => [
        styles.cell,
        isWide && styles.wideCell,
        fillStyle,
        pressed && styles.pressed,
      ]}
    >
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
      {warningTypes.length > 0 && !isUnsafe && (
        <View style={[styles.warning, { backgroundColor: colors.card }]}>
          <Icon icon={TriangleAlert} size={12} color="warning" />
        </View>
      )}
    </Pressable>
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
  pressed: { opacity: OPACITIES.pressed },
  weekday: { fontWeight: '500' },
  weekend: { fontWeight: '800' },
  wind: { fontWeight: '700', lineHeight: 20 },
  outlook: { minHeight: TEXT_STYLES.caption.lineHeight, justifyContent: 'center' },
  grade: { fontWeight: '700', textTransform: 'uppercase' },
  warning: { ...getCircleStyle(18), position: 'absolute', top: -13 },
});
