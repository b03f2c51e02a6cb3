import type { ReactNode } from 'react';

import { AppProviders } from '@/components/app/app-providers';
import { RootStack } from '@/components/app/root-stack';

export { CrashScreen as ErrorBoundary } from '@/components/app/crash-screen';

// A deep link opens above the tabs, so that going back stays in the app.
export const unstable_settings = { anchor: '(tabs)' };

export default function AppLayout(): ReactNode {
  return (
    <AppProviders>
      <RootStack />
    </AppProviders>
  );
}
