import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type ViewProps } from 'react-native';

import { RADII, SIZES, SPACING, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';
import { playSelectionHaptic } from '@/services/haptics';

import { Text } from '../content/text';
import { getOutlineStyle, getShadowStyle } from '../surface-styles';

interface ChoiceButtonProps extends Omit<ViewProps, 'children'> {
  label: string;
  /** Omit it for an option that acts at once, which is then a button instead of a radio. */
  isSelected?: boolean;
  onPress: () => void;
  renderIcon?: (color: ColorName) => ReactNode;
}

/** One large option of a group. */
export function ChoiceButton({
  label,
  isSelected,
  onPress,
  renderIcon,
  style,
  ...pressableProps
}: ChoiceButtonProps): ReactNode {
  const { colors } = useTheme();
  const foreground = isSelected ? 'onAccent' : 'text';

  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.choice,
        getOutlineStyle(colors),
        { backgroundColor: pressed ? colors.inset : colors.card },
        isSelected && [{ backgroundColor: colors.accent }, getShadowStyle(colors, pressed)],
        style,
      ]}
      {...pressableProps}
    >
      {renderIcon?.(foreground)}
      <Text variant="strong" color={foreground} align="center" style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  choice: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADII.card,
  },
  label: { flexShrink: 1 },
});
