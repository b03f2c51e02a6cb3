import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';

import { getOutlineStyle } from '../surface-styles';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
  trackColor?: ColorName;
}

/** Decorative: text beside it states the value. */
export function ProgressBar({
  fraction,
  color = 'wind',
  trackColor = 'inset',
}: ProgressBarProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors[trackColor] }]}>
      <View
        style={[
          styles.bar,
          { width: `${100 * Math.min(fraction, 1)}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

interface StepProgressProps {
  /** Counted from 1. */
  stepNumber: number;
  stepCount: number;
}

/** Decorative: text beside it states the step. */
export function StepProgress({ stepNumber, stepCount }: StepProgressProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.steps}>
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            styles.step,
            getOutlineStyle(colors),
            { backgroundColor: index < stepNumber ? colors.accent : colors.card },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 10, borderRadius: RADII.capsule },
  steps: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm },
  step: { width: 28 },
});
