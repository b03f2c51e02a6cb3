import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { createContext, use, useEffect, useEffectEvent } from 'react';

import type {
  EventClient,
  ServerEventListener,
  Subscription,
} from '@/services/events/event-client';
import { resynchronizeQueries } from '@/services/query/resynchronize-queries';

export const EventClientContext = createContext<EventClient | null>(null);

function useEventClient(): EventClient {
  const client = use(EventClientContext);
  if (!client) throw new Error('useEventClient requires an EventClientContext provider');
  return client;
}

/** Calls `listener` with every event of the shared connection. */
export function useServerEvents(listener: ServerEventListener): void {
  const client = useEventClient();
  const handleEvent = useEffectEvent(listener);

  useEffect(
    () =>
      client.addListener((event) => {
        handleEvent(event);
      }),
    [client],
  );
}

/** Subscribes while mounted, and refetches `queryKey` whenever events may have been missed. */
export function useSpotSubscription({ channel, spotIds }: Subscription, queryKey: QueryKey): void {
  const client = useEventClient();
  const queryClient = useQueryClient();
  // A string, so that a new array with the same ids does not subscribe again.
  const joinedSpotIds = [...spotIds].sort().join();

  useEffect(() => {
    if (joinedSpotIds === '') return undefined;
    return client.addSubscription({ channel, spotIds: joinedSpotIds.split(',') });
  }, [client, channel, joinedSpotIds]);

  useServerEvents((event) => {
    const isNewlySubscribed =
      event.type === 'subscribed' &&
      event.channel === channel &&
      event.spotIds.some((spotId) => spotIds.includes(spotId));
    if (isNewlySubscribed || (event.type === 'resynchronize' && spotIds.length > 0)) {
      void resynchronizeQueries(queryClient, queryKey);
    }
  });
}
