import { sessionStore } from '../account/session-store';
import { unwrapResponse } from '../api/api-client';
import { createSessionApiClient } from '../api/session-api-client';
import type { AppServices } from '../app-services';
import type { PushGateway } from './push-gateway';

export type ServerAccess = Pick<AppServices, 'apiBaseUrl' | 'tokenStorage'>;

/** The part of a gateway that tells the server whether this device receives alerts. */
export function createDeviceRegistration(
  serverAccess: ServerAccess,
): Pick<PushGateway, 'register' | 'unregister'> {
  const api = createSessionApiClient(serverAccess);

  return {
    async register(token) {
      await unwrapResponse(api.PUT('/me/alerts/device', { body: { token } }));
    },
    async unregister() {
      // A registration ends with its session.
      if (sessionStore.getState().session) await unwrapResponse(api.DELETE('/me/alerts/device'));
    },
  };
}
