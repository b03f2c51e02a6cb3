import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { RADII, SPACING } from '@/constants/theme';
import { useLoopProgress } from '@/hooks/ui/use-loop-progress';
import { useTheme } from '@/hooks/ui/use-theme';

import { ListGroup } from '../layout/list';

const PULSE_PERIOD_MS = 1600;

/** Makes its children one "Loading" element for screen readers. */
export function Skeleton({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('ui.loading')} style={styles.skeleton}>
      {children}
    </View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height?: number;
}

export function SkeletonBlock({ width = '100%', height = 16 }: SkeletonBlockProps): ReactNode {
  const { colors } = useTheme();
  const progress = useLoopProgress(PULSE_PERIOD_MS);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 0.75 + 0.25 * Math.cos(2 * Math.PI * progress.get()),
  }));

  return (
    <Animated.View
      style={[styles.block, { width, height, backgroundColor: colors.inset }, pulseStyle]}
    />
  );
}

export function ListSkeleton({ rowCount = 4 }: { rowCount?: number }): ReactNode {
  return (
    <Skeleton>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <SkeletonBlock width="45%" height={18} />
            <SkeletonBlock width="70%" height={12} />
          </View>
        ))}
      </ListGroup>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.xl },
  block: { borderRadius: RADII.badge },
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.xxl },
});
