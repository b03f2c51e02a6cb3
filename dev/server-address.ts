import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { buildConfig } from '@/services/build-config';

declare global {
  /** End-to-end tests set this before the bundle runs, so that one export serves any server. */
  var whitecapApiBaseUrl: string | undefined;
}

/** The developer's computer, which serves both this bundle and the API. */
function getDevHostname(): string {
  if (Platform.OS === 'web') return window.location.hostname;
  return new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`).hostname;
}

export function getDevApiBaseUrl(): string {
  const serverPort = Number(Constants.expoConfig?.extra?.serverPort);
  return (
    globalThis.whitecapApiBaseUrl ??
    buildConfig.apiBaseUrl ??
    `http://${getDevHostname()}:${serverPort}`
  );
}
