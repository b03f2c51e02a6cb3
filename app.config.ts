import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

const APP_ID = 'app.whitecap.mobile';
const ICON_BACKGROUND_COLOR = '#FFC933';

const LOCATION_PERMISSION_TEXTS = {
  en: 'Whitecap uses your approximate location to recommend spots near you and to ask about the wind when you are at one.',
  de: 'Whitecap nutzt deinen ungefähren Standort, um dir Spots in deiner Nähe zu empfehlen und dich am Spot nach dem Wind zu fragen.',
};

/** An empty variable counts as unset. */
function readVariable(name: string): string | undefined {
  const environment: Record<string, string | undefined> = process.env;
  const value = environment[name]?.trim();
  return value === '' ? undefined : value;
}

const apiBaseUrl = readVariable('WHITECAP_API_URL');
const googleMapsApiKeys = {
  android: readVariable('GOOGLE_MAPS_ANDROID_API_KEY'),
  ios: readVariable('GOOGLE_MAPS_IOS_API_KEY'),
};

/** `imageDirectory` is relative to the Expo project root. */
export function createAppConfig(imageDirectory: string): ExpoConfig {
  return {
    name: 'Whitecap',
    slug: 'whitecap',
    version: '1.0.0',
    scheme: 'whitecap',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${imageDirectory}/icon.png`,
    locales: {
      en: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_PERMISSION_TEXTS.en } },
      de: { ios: { NSLocationWhenInUseUsageDescription: LOCATION_PERMISSION_TEXTS.de } },
    },
    ios: {
      bundleIdentifier: APP_ID,
      usesAppleSignIn: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSLocationDefaultAccuracyReduced: true,
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },
    android: {
      package: APP_ID,
      // A restored backup would give two phones the same device id.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${imageDirectory}/adaptive-icon.png`,
        monochromeImage: `${imageDirectory}/adaptive-icon-monochrome.png`,
        backgroundColor: ICON_BACKGROUND_COLOR,
      },
      // Libraries and the native template declare these, and the app uses none of them.
      blockedPermissions: [
        'android.permission.ACCESS_FINE_LOCATION',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ],
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      [
        'expo-splash-screen',
        {
          image: `${imageDirectory}/splash-icon.png`,
          imageWidth: 160,
          backgroundColor: '#FAF3E3',
          dark: { backgroundColor: '#0B1724' },
        },
      ],
      ['expo-localization', { supportedLocales: ['en', 'de'] }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: LOCATION_PERMISSION_TEXTS.en,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      ['expo-notifications', { icon: `${imageDirectory}/notification-icon.png`, color: '#1560B0' }],
      [
        'react-native-maps',
        {
          androidGoogleMapsApiKey: googleMapsApiKeys.android,
          iosGoogleMapsApiKey: googleMapsApiKeys.ios,
        },
      ],
      'expo-apple-authentication',
      'expo-background-task',
    ],
    experiments: { reactCompiler: true, typedRoutes: true },
    extra: {
      apiBaseUrl,
      googleMapsPlatforms: (['android', 'ios'] as const).filter(
        (platform) => googleMapsApiKeys[platform],
      ),
      googleWebClientId: readVariable('GOOGLE_WEB_CLIENT_ID'),
      operatorName: readVariable('WHITECAP_OPERATOR_NAME'),
      supportEmail: readVariable('WHITECAP_SUPPORT_EMAIL'),
    },
  };
}

/** expo-notifications adds this entitlement for remote push, and alerts are local notifications. */
function removePushEntitlement(config: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
}

export default function getProductionConfig(): ExpoConfig {
  if (process.env.NODE_ENV === 'production' && !apiBaseUrl) {
    throw new Error('WHITECAP_API_URL must be set to the server address for a release build');
  }
  return removePushEntitlement(createAppConfig('./assets/images'));
}
