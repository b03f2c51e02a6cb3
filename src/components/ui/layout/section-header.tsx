import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Text } from '../content/text';

interface SectionHeaderProps {
  title: string;
  note?: string;
  /** Omits the space that separates a section from the previous one. */
  isFirst?: boolean;
  /** Controls at the end of the line. */
  children?: ReactNode;
}

export function SectionHeader({
  title,
  note,
  isFirst = false,
  children,
}: SectionHeaderProps): ReactNode {
  return (
    <View style={[styles.header, !isFirst && styles.spaced]}>
      <View style={styles.texts}>
        <Text role="heading" variant="heading" style={styles.text}>
          {title}
        </Text>
        {note !== undefined && (
          <Text variant="note" color="textSecondary" style={styles.text}>
            {note}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  // The column's own gap supplies the rest of the distance between sections.
  spaced: { marginTop: SPACING.section - SPACING.xl },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.xl,
  },
  text: { maxWidth: '100%' },
});
