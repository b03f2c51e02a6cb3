import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';

import { Text } from './text';

export function Quote({ text }: { text: string }): ReactNode {
  const { colors } = useTheme();

  return (
    <View style={[styles.quote, { backgroundColor: colors.inset }]}>
      <Text selectable>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  quote: { padding: SPACING.xl, borderRadius: RADII.card },
});
