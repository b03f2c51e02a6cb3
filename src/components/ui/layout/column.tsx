import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SIZES, SPACING } from '@/constants/theme';

/** The page's content column: gutters on a phone, centred on a wide screen. */
export function Column({ style, ...viewProps }: ViewProps): ReactNode {
  return <View style={[styles.column, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    alignSelf: 'center',
    gap: SPACING.xl,
    paddingHorizontal: SPACING.gutter,
  },
});
