import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/content/text';
import { ProgressBar } from '@/components/ui/feedback/progress';
import { SPACING, type ColorName } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/ui/use-is-large-text';

interface MethodBlockProps {
  title: string;
  note?: string;
  children?: ReactNode;
}

export function MethodBlock({ title, note, children }: MethodBlockProps): ReactNode {
  return (
    <View style={styles.block}>
      <Text role="heading" variant="label" color="textSecondary">
        {title}
      </Text>
      {children}
      {note !== undefined && (
        <Text variant="note" color="textSecondary">
          {note}
        </Text>
      )}
    </View>
  );
}

interface BarRowProps {
  label: string;
  value: string;
  fraction: number;
  color?: ColorName;
}

export function BarRow({ label, value, fraction, color }: BarRowProps): ReactNode {
  const isLargeText = useIsLargeText();

  return (
    <View accessible style={styles.row}>
      <Text variant="note" style={{ width: isLargeText ? '100%' : '44%' }}>
        {label}
      </Text>
      <View style={styles.bar}>
        <ProgressBar fraction={fraction} color={color} />
      </View>
      <Text variant="noteStrong" align="right" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.xxl },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  // With a basis of 0, the bar would stay beside a full-width label and have no width.
  bar: { flexGrow: 1, flexBasis: '10%' },
  value: { minWidth: 64, paddingLeft: SPACING.xs },
});
