import '@expo/metro-runtime';

import { Platform } from 'react-native';

import { GoogleMapView } from '@/components/map/google-map-view';
import { createDeviceSignIn } from '@/components/sign-in/device-sign-in';
import { registerApp } from '@/register-app';
import { secureTokenStorage } from '@/services/account/secure-token-storage';
import { defineAlertTask } from '@/services/alerts/alert-task';
import { createDevicePushGateway } from '@/services/alerts/device-push-gateway';
import { unavailableProBilling } from '@/services/billing/pro-billing';
import { buildConfig } from '@/services/build-config';
import { setNativeTheme } from '@/services/native-theme';

const { apiBaseUrl } = buildConfig;
if (!apiBaseUrl) throw new Error('WHITECAP_API_URL was not set when the app was built');

const serverAccess = { apiBaseUrl, tokenStorage: secureTokenStorage };
const pushGateway = createDevicePushGateway(serverAccess);

defineAlertTask({ ...serverAccess, pushGateway });
registerApp({
  ...serverAccess,
  pushGateway,
  setNativeTheme,
  // Mounting the map without a key crashes on Android.
  MapView: buildConfig.googleMapsPlatforms.includes(Platform.OS) ? GoogleMapView : null,
  platformSignIn: createDeviceSignIn(buildConfig.googleWebClientId),
  proBilling: unavailableProBilling,
});
