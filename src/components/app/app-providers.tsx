import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ToastProvider } from '@/components/ui/feedback/toast';
import { FONT_SOURCES } from '@/constants/fonts';

import { DataProvider } from './data-provider';
import { DeviceLocaleProvider } from './device-locale-provider';
import { EventProvider } from './event-provider';
import { SettingsThemeProvider } from './settings-theme-provider';

export function AppProviders({ children }: { children: ReactNode }): ReactNode {
  const [hasFonts, fontError] = useFonts(FONT_SOURCES);
  // After a font error, titles use the system font.
  const isTextReady = hasFonts || fontError !== null;

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <DeviceLocaleProvider>
          <DataProvider>
            <EventProvider>
              <SettingsThemeProvider>
                <ToastProvider>{isTextReady && children}</ToastProvider>
              </SettingsThemeProvider>
            </EventProvider>
          </DataProvider>
        </DeviceLocaleProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
