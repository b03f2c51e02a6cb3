import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import type { AppServices } from '@/services/app-services';

import { Root } from './root';

/** Starts the app. The splash screen stays until fonts and stored data have loaded. */
export function registerApp(services: AppServices): void {
  void preventAutoHideAsync();
  registerRootComponent(() => <Root services={services} />);
}
