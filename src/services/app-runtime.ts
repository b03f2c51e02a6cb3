import { focusManager, type QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { sessionStore } from './account/session-store';
import type { ApiClient } from './api/api-client';
import { createSessionApiClient } from './api/session-api-client';
import type { AppServices } from './app-services';
import { appVersion } from './build-config';
import { startClock } from './clock-store';
import { recheckConnectivity, watchConnectivity } from './connectivity';
import { getDeviceId } from './device-id';
import { restoreLocalData } from './local-data';
import { startNetworkErrorRetry } from './query/network-error-retry';
import { createQueryClient } from './query/query-client';
import { createQueryPersister } from './query/query-persister';

interface AppRuntime {
  api: ApiClient;
  queryClient: QueryClient;
  /** Loads settings, session and cached queries from the device. It makes no request. */
  restoreState: () => Promise<void>;
  /** Starts the timers and listeners, which run until the returned function is called. */
  startListeners: () => () => void;
}

/** Makes stale queries refetch when the app returns to the foreground. */
function watchAppFocus(): () => void {
  const subscription = AppState.addEventListener('change', (status) => {
    focusManager.setFocused(status === 'active');
  });
  return () => {
    subscription.remove();
  };
}

export function createAppRuntime(services: AppServices): AppRuntime {
  const queryClient = createQueryClient(recheckConnectivity);
  const persister = createQueryPersister({
    queryClient,
    appVersion,
    getOwnerId: () => sessionStore.getState().session?.user.id ?? getDeviceId(),
  });

  async function restoreState(): Promise<void> {
    await restoreLocalData(services.tokenStorage, Date.now());
    await persister.restoreQueries(Date.now()).catch((error: unknown) => {
      console.warn('Could not restore the query cache', error);
    });
  }

  function startListeners(): () => void {
    const stopCallbacks = [
      startClock(),
      watchAppFocus(),
      watchConnectivity(services.apiBaseUrl),
      startNetworkErrorRetry(queryClient),
      persister.subscribeToQueries(),
    ];
    return () => {
      for (const stopListener of stopCallbacks) stopListener();
    };
  }

  return { api: createSessionApiClient(services), queryClient, restoreState, startListeners };
}
