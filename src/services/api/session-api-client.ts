import { deleteSession, sessionStore } from '../account/session-store';
import type { AppServices } from '../app-services';
import { getDeviceId } from '../device-id';
import { createApiClient, type ApiClient } from './api-client';

/** Creates the client that calls the API as this device and its signed-in user. */
export function createSessionApiClient({
  apiBaseUrl,
  tokenStorage,
}: Pick<AppServices, 'apiBaseUrl' | 'tokenStorage'>): ApiClient {
  return createApiClient({
    baseUrl: apiBaseUrl,
    getToken: () => sessionStore.getState().session?.token,
    getDeviceId,
    onUnauthorized: () => void deleteSession(tokenStorage, { isExpired: true }),
  });
}
