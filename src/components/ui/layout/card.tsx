import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { RADII, SPACING, type ThemeColors } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';

import { getOutlineStyle, getShadowStyle } from '../surface-styles';

interface CardProps extends ViewProps {
  /** Removes the padding and gap, for rows, bands and pictures that reach the outline. */
  isFlush?: boolean;
}

function getCardStyle(colors: ThemeColors, isPressed: boolean): ViewStyle[] {
  return [
    styles.card,
    { backgroundColor: colors.card },
    getOutlineStyle(colors),
    getShadowStyle(colors, isPressed),
  ];
}

export function Card({ isFlush = false, style, ...viewProps }: CardProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View style={[getCardStyle(colors, false), !isFlush && styles.padded, style]} {...viewProps} />
  );
}

interface PressableCardProps extends CardProps {
  onPress: () => void;
}

export function PressableCard({
  isFlush = false,
  style,
  ...pressableProps
}: PressableCardProps): ReactNode {
  const { colors } = useTheme();

  return (
    <Pressable
      role="button"
      style={({ pressed }) => [getCardStyle(colors, pressed), !isFlush && styles.padded, style]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, overflow: 'hidden' },
  padded: { padding: SPACING.gutter, gap: SPACING.xl },
});
