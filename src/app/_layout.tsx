import type { ReactNode } from 'react';

import { AppProviders } from '@/components/app/app-providers';
import { LayoutErrorBoundary, ScreenErrorBoundary } from '@/components/app/error-boundaries';
import { RootStack } from '@/components/app/root-stack';

export const ErrorBoundary = LayoutErrorBoundary;

export const unstable_settings = {
  // A deep link opens above the tabs, so that going back stays in the app.
  anchor: '(tabs)',
  screenErrorBoundary: ScreenErrorBoundary,
};

export default function AppLayout(): ReactNode {
  return (
    <AppProviders>
      <RootStack />
    </AppProviders>
  );
}
