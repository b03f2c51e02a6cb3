import '@expo/metro-runtime';

import { Platform } from 'react-native';

import { registerApp } from '@/register-app';
import { setNativeTheme } from '@/services/native-theme';
import { secureTokenStorage } from '@/services/secure-token-storage';

import { browserTokenStorage } from './browser-token-storage';
import { DevMapView } from './map-view';
import { getDevApiBaseUrl } from './server-address';
import { testIdentitySignIn } from './test-identity-sign-in';

const isBrowser = Platform.OS === 'web';

registerApp({
  apiBaseUrl: getDevApiBaseUrl(),
  tokenStorage: isBrowser ? browserTokenStorage : secureTokenStorage,
  setNativeTheme: isBrowser ? () => undefined : setNativeTheme,
  MapView: DevMapView,
  platformSignIn: testIdentitySignIn,
});
