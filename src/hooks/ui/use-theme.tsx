import { createContext, use, type ReactNode } from 'react';

import { COLORS, type ColorScheme, type ThemeColors } from '@/constants/theme';

interface Theme {
  scheme: ColorScheme;
  colors: ThemeColors;
}

const THEMES: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: COLORS.light },
  dark: { scheme: 'dark', colors: COLORS.dark },
};

const ThemeContext = createContext(THEMES.light);

interface ThemeProviderProps {
  scheme: ColorScheme;
  children: ReactNode;
}

export function ThemeProvider({ scheme, children }: ThemeProviderProps): ReactNode {
  return <ThemeContext value={THEMES[scheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
