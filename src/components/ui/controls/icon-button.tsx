import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type ViewProps } from 'react-native';

import { OPACITIES, RADII, SIZES } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';

import { Icon } from '../content/icon';
import { Spinner } from '../feedback/spinner';
import { getOutlineStyle, getShadowStyle } from '../surface-styles';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent', iconSize: 20 },
  secondary: { background: 'card', foreground: 'text', iconSize: 20 },
  stepper: { background: 'inset', foreground: 'text', iconSize: 36 },
  plain: { background: null, foreground: 'textSecondary', iconSize: 20 },
} as const;

interface IconButtonProps extends Omit<ViewProps, 'children'> {
  icon: LucideIcon;
  /** What a screen reader announces. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  isFilled?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'secondary',
  isFilled = false,
  isLoading = false,
  isDisabled = false,
  style,
  ...pressableProps
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground, iconSize } = VARIANTS[variant];

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={({ pressed }) => [
        styles.button,
        variant === 'stepper' && styles.stepper,
        background === null
          ? pressed && styles.pressed
          : [
              { backgroundColor: colors[background] },
              getOutlineStyle(colors),
              !isDisabled && getShadowStyle(colors, pressed),
            ],
        isDisabled && styles.disabled,
        style,
      ]}
      {...pressableProps}
    >
      {isLoading ? (
        <Spinner color={foreground} />
      ) : (
        <Icon icon={icon} size={iconSize} color={foreground} isFilled={isFilled} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADII.capsule,
    alignItems: 'center',
    justifyContent: 'center',
  },
  stepper: { width: SIZES.stepper, height: SIZES.stepper, borderRadius: RADII.card },
  pressed: { opacity: OPACITIES.pressed },
  disabled: { opacity: OPACITIES.disabled },
});
