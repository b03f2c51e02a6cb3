import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { COLORS } from '@/constants/theme';
import { useAppServices } from '@/hooks/app/use-app-services';
import { useSettings } from '@/hooks/app/use-settings';
import { ThemeProvider } from '@/hooks/ui/use-theme';

const NAVIGATION_THEMES = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: COLORS.light.page } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: COLORS.dark.page } },
};

/** Resolves the theme setting and applies it to components, navigators and the native window. */
export function SettingsThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { setNativeTheme } = useAppServices();
  const { theme } = useSettings();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;

  useEffect(() => {
    setNativeTheme(theme);
  }, [setNativeTheme, theme]);

  useEffect(() => {
    void setBackgroundColorAsync(COLORS[scheme].page);
  }, [scheme]);

  return (
    <ThemeProvider scheme={scheme}>
      <NavigationThemeProvider value={NAVIGATION_THEMES[scheme]}>
        {children}
      </NavigationThemeProvider>
    </ThemeProvider>
  );
}
