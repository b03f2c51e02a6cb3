import { type ReactNode, useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useAppServices } from '@/hooks/use-app-services';
import { useIsOnline } from '@/hooks/use-is-online';
import { EventClientContext } from '@/hooks/use-server-events';
import { useSession } from '@/hooks/use-session';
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
