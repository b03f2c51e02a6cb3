import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING, type ColorName } from '@/constants/theme';
import { GRADES, type Grade } from '@/domain/forecast/grade';
import { useTheme } from '@/hooks/ui/use-theme';

import { getOutlineStyle } from '../surface-styles';
import { Text } from './text';

/** The text colour on a grade's fill. The fill itself is `colors[grade]`. */
export const ON_GRADE_COLORS: Record<Grade, ColorName> = {
  fair: 'onFair',
  good: 'onGood',
  great: 'onGreat',
  epic: 'onEpic',
};

export function GradeBadge({ grade }: { grade: Grade }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={[styles.badge, getOutlineStyle(colors), { backgroundColor: colors[grade] }]}>
      <Text variant="label" color={ON_GRADE_COLORS[grade]}>
        {t(`ui.grades.${grade}`)}
      </Text>
    </View>
  );
}

interface GradeDotsProps {
  grade: Grade;
  /** Small dots without the unfilled ones, for day cells. */
  isCompact?: boolean;
}

/** Drawn on the grade's fill, and hidden from screen readers: the parent names the grade. */
export function GradeDots({ grade, isCompact = false }: GradeDotsProps): ReactNode {
  const color = useTheme().colors[ON_GRADE_COLORS[grade]];
  const filledCount = GRADES.indexOf(grade) + 1;
  const visibleGrades = isCompact ? GRADES.slice(0, filledCount) : GRADES;
  const size = isCompact ? 5 : 11;

  return (
    <View aria-hidden style={[styles.dots, { gap: size / 4 }]}>
      {visibleGrades.map((dotGrade, index) => (
        <View
          key={dotGrade}
          style={[
            styles.dot,
            { width: size, height: size, borderColor: color },
            index < filledCount && { backgroundColor: color },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACING.md, paddingVertical: 3, borderRadius: RADII.badge },
  dots: { flexDirection: 'row', alignItems: 'center' },
  dot: { borderRadius: RADII.capsule, borderWidth: SIZES.outline },
});
