import type { ViewStyle } from 'react-native';

import { SIZES, type ThemeColors } from '@/constants/theme';

export function getOutlineStyle(colors: ThemeColors): ViewStyle {
  return { borderWidth: SIZES.outline, borderColor: colors.outline };
}

/** The hard offset shadow. A pressed surface moves onto it. */
export function getShadowStyle(colors: ThemeColors, isPressed = false): ViewStyle {
  const offset = SIZES.shadowOffset;

  return isPressed
    ? { transform: [{ translateX: offset }, { translateY: offset }] }
    : { boxShadow: `${offset}px ${offset}px 0px ${colors.shadow}` };
}

export function getCircleStyle(diameter: number): ViewStyle {
  return {
    width: diameter,
    height: diameter,
    borderRadius: diameter / 2,
    alignItems: 'center',
    justifyContent: 'center',
  };
}
