import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { AppServicesContext } from '@/hooks/app/use-app-services';
import type { AppServices } from '@/services/app-services';

const routes = require.context('./app');

export function Root({ services }: { services: AppServices }): ReactNode {
  return (
    <AppServicesContext value={services}>
      <ExpoRoot context={routes} />
    </AppServicesContext>
  );
}
