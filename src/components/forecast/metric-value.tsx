import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/content/text';
import { WindArrow } from '@/components/ui/content/wind-arrow';
import { SPACING, type ColorName } from '@/constants/theme';
import { useFormatters } from '@/hooks/app/use-formatters';

interface MetricValueProps {
  /** Null where the forecast has no value. */
  value: string | null;
  unit?: string;
  color?: ColorName;
}

export function MetricValue({ value, unit, color }: MetricValueProps): ReactNode {
  return (
    <Text variant="metric" color={color} style={styles.value}>
      {value ?? '–'}
      {value !== null && unit !== undefined && (
        <Text variant="segment" color={color}>{` ${unit}`}</Text>
      )}
    </Text>
  );
}

export function DirectionValue({ dirDeg }: { dirDeg: number | null }): ReactNode {
  const { formatDirection } = useFormatters();
  if (dirDeg === null) return <MetricValue value={null} />;

  return (
    <View style={styles.direction}>
      <WindArrow dirDeg={dirDeg} />
      <MetricValue value={formatDirection(dirDeg)} />
    </View>
  );
}

const styles = StyleSheet.create({
  value: { fontVariant: ['tabular-nums'] },
  direction: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs },
});
