import { useQueryClient } from '@tanstack/react-query';
import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ErrorState } from '@/components/ui/feedback/error-state';
import { Screen } from '@/components/ui/layout/screen';
import { useHideSplashScreen } from '@/hooks/app/use-hide-splash-screen';
import { useIsOnline } from '@/hooks/app/use-is-online';
import { goBack } from '@/services/navigation';
import { QUERY_KEY_PREFIX, removeEntries } from '@/services/storage/key-value-storage';

import { SettingsThemeProvider } from './settings-theme-provider';

/** Replaces one screen after a render error. The tab bar and the other screens keep working. */
export function ScreenErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  function handleRetry(): void {
    // A cached response may have caused the error, but offline the cache cannot be refilled.
    if (isOnline) void queryClient.resetQueries();
    void retry();
  }

  return <RenderErrorScreen onRetry={handleRetry} onBack={goBack} />;
}

/** Replaces the root layout after an error outside the screens, so it brings its own providers. */
export function LayoutErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  useHideSplashScreen();

  function handleRetry(): void {
    void removeEntries(QUERY_KEY_PREFIX).then(retry, retry);
  }

  return (
    <KeyboardProvider>
      <SettingsThemeProvider>
        <RenderErrorScreen onRetry={handleRetry} />
      </SettingsThemeProvider>
    </KeyboardProvider>
  );
}

interface RenderErrorScreenProps {
  onRetry: () => void;
  onBack?: () => void;
}

function RenderErrorScreen({ onRetry, onBack }: RenderErrorScreenProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen onBack={onBack}>
      <ErrorState
        title={t('errors.crash.title')}
        message={t('errors.crash.message')}
        onRetry={onRetry}
      />
    </Screen>
  );
}
