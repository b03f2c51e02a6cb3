import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type ViewProps } from 'react-native';

import { OPACITIES, RADII, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';

import { Icon } from '../content/icon';
import { Text } from '../content/text';
import { Spinner } from '../feedback/spinner';
import { getOutlineStyle, getShadowStyle } from '../surface-styles';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent', isRaised: true },
  secondary: { background: 'card', foreground: 'text', isRaised: true },
  destructive: { background: 'warning', foreground: 'onWarning', isRaised: true },
  quiet: { background: 'inset', foreground: 'text', isRaised: false },
} as const;

interface ButtonProps extends Omit<ViewProps, 'children'> {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  style,
  ...pressableProps
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground, isRaised } = VARIANTS[variant];

  return (
    <Pressable
      role="button"
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={({ pressed }) => [
        styles.button,
        {
          backgroundColor: colors[background],
          minHeight: isCompact ? SIZES.touchTarget : SIZES.button,
        },
        isRaised && [getOutlineStyle(colors), !isDisabled && getShadowStyle(colors, pressed)],
        !isRaised && pressed && styles.pressed,
        isDisabled && styles.disabled,
        style,
      ]}
      {...pressableProps}
    >
      {isLoading ? <Spinner color={foreground} /> : icon && <Icon icon={icon} color={foreground} />}
      <Text
        variant={isRaised ? 'subheading' : 'strong'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
  },
  label: { flexShrink: 1 },
  pressed: { opacity: OPACITIES.pressed },
  disabled: { opacity: OPACITIES.disabled },
});
