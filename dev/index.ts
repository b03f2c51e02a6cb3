import '@expo/metro-runtime';

import { Platform } from 'react-native';

import { registerApp } from '@/register-app';
import { secureTokenStorage } from '@/services/account/secure-token-storage';
import type { AppServices } from '@/services/app-services';
import { setNativeTheme } from '@/services/native-theme';

import { browserTokenStorage } from './browser-token-storage';
import { createFakePushGateway } from './fake-push-gateway';
import { DevMapView } from './map-view';
import { createNotificationOverlay } from './notification-overlay';
import { devProBilling } from './pro-billing';
import { getDevApiBaseUrl } from './server-address';
import { testIdentitySignIn } from './test-identity-sign-in';

const isBrowser = Platform.OS === 'web';

const serverAccess = {
  apiBaseUrl: getDevApiBaseUrl(),
  tokenStorage: isBrowser ? browserTokenStorage : secureTokenStorage,
};
const pushGateway = createFakePushGateway(serverAccess);
globalThis.whitecapPushGateway = pushGateway;

const services: AppServices = {
  ...serverAccess,
  pushGateway,
  setNativeTheme: isBrowser ? () => undefined : setNativeTheme,
  MapView: DevMapView,
  platformSignIn: testIdentitySignIn,
  proBilling: devProBilling,
};

registerApp(services, createNotificationOverlay(pushGateway));
