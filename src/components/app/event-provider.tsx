import { useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { useSession } from '@/hooks/account/use-session';
import { useAppServices } from '@/hooks/app/use-app-services';
import { useIsOnline } from '@/hooks/app/use-is-online';
import { EventClientContext } from '@/hooks/app/use-server-events';
import { createEventClient } from '@/services/events/event-client';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    subscription.remove();
  };
}

function isAppVisible(): boolean {
  return AppState.currentState !== 'background';
}

/** Keeps the app's one WebSocket open while the app is visible and online. */
export function EventProvider({ children }: { children: ReactNode }): ReactNode {
  const { apiBaseUrl } = useAppServices();
  const { token } = useSession();
  const isOnline = useIsOnline();
  const isVisible = useSyncExternalStore(subscribeToAppState, isAppVisible);
  const [client] = useState(() => createEventClient(apiBaseUrl));

  useEffect(
    () => (isOnline && isVisible ? client.openConnection(token) : undefined),
    [client, isOnline, isVisible, token],
  );

  return <EventClientContext value={client}>{children}</EventClientContext>;
}
