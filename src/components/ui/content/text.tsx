import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { TEXT_STYLES, type ColorName, type TextVariant } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';

/** Large styles grow less than body text, as the system's own text styles do. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  stepper: 1,
  display: 1.25,
  title: 1.4,
  heading: 1.6,
};
const DEFAULT_MAX_FONT_SCALE = 2;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
