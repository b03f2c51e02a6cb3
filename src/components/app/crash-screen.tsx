import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ErrorState } from '@/components/ui/error-state';
import { Screen } from '@/components/ui/screen';
import { useHideSplashScreen } from '@/hooks/use-hide-splash-screen';
import { QUERY_KEY_PREFIX, removeEntries } from '@/services/storage/key-value-storage';

import { SettingsThemeProvider } from './settings-theme-provider';

/** Replaces the root layout after a render error, so it brings its own providers. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  useHideSplashScreen();

  // A cached response that caused the error would cause it again on every launch.
  function handleRetry(): void {
    void removeEntries(QUERY_KEY_PREFIX).then(retry, retry);
  }

  return (
    <KeyboardProvider>
      <SettingsThemeProvider>
        <Screen>
          <ErrorState
            title={t('errors.crash.title')}
            message={t('errors.crash.message')}
            onRetry={handleRetry}
          />
        </Screen>
      </SettingsThemeProvider>
    </KeyboardProvider>
  );
}
