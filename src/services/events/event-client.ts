import type { ApiSchemas } from '../api/api-client';
import { type EventConnection, openEventConnection, type ServerEvent } from './event-connection';

const MAX_SPOT_IDS_PER_FRAME = 100;

export type ServerEventListener = (event: ServerEvent) => void;

export interface Subscription {
  channel: ApiSchemas['SpotChannel'];
  spotIds: string[];
}

/** Each function returns the function that undoes it. */
export interface EventClient {
  addListener: (listener: ServerEventListener) => () => void;
  /** The server sends a spot's events while at least one subscription names that spot. */
  addSubscription: (subscription: Subscription) => () => void;
  /** `token` is null for a guest. Listeners and subscriptions outlast the connection. */
  openConnection: (token: string | null) => () => void;
}

export function createEventClient(apiBaseUrl: string): EventClient {
  const listeners = new Set<ServerEventListener>();
  const subscriptions = new Set<Subscription>();
  let connection: EventConnection | undefined;

  function sendFrames(type: 'subscribe' | 'unsubscribe', { channel, spotIds }: Subscription): void {
    for (let index = 0; index < spotIds.length; index += MAX_SPOT_IDS_PER_FRAME) {
      const frameSpotIds = spotIds.slice(index, index + MAX_SPOT_IDS_PER_FRAME);
      connection?.sendFrame({ type, channel, spotIds: frameSpotIds });
    }
  }

  function omitSubscribedSpots({ channel, spotIds }: Subscription): Subscription {
    const subscribedIds = [...subscriptions]
      .filter((subscription) => subscription.channel === channel)
      .flatMap((subscription) => subscription.spotIds);
    return { channel, spotIds: spotIds.filter((spotId) => !subscribedIds.includes(spotId)) };
  }

  return {
    addListener(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    addSubscription(subscription) {
      sendFrames('subscribe', omitSubscribedSpots(subscription));
      subscriptions.add(subscription);
      return () => {
        subscriptions.delete(subscription);
        sendFrames('unsubscribe', omitSubscribedSpots(subscription));
      };
    },
    openConnection(token) {
      connection = openEventConnection({
        url: `${apiBaseUrl.replace(/^http/, 'ws')}/events`,
        onOpen() {
          if (token) connection?.sendFrame({ type: 'authenticate', token });
          for (const subscription of subscriptions) sendFrames('subscribe', subscription);
        },
        onEvent(event) {
          for (const listener of listeners) listener(event);
        },
      });
      return connection.close;
    },
  };
}
