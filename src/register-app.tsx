import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import type { AppServices } from '@/services/app-services';

import { Root } from './root';

/**
 * Starts the app, with `overlay` above every screen. The splash screen stays until fonts and stored
 * data have loaded.
 */
export function registerApp(services: AppServices, overlay?: ReactNode): void {
  void preventAutoHideAsync();
  registerRootComponent(() => (
    <>
      <Root services={services} />
      {overlay}
    </>
  ));
}
