import { createStore, type StoreApi } from 'zustand';

import { createDeviceRegistration, type ServerAccess } from '@/services/alerts/device-registration';
import type {
  AlertNotification,
  NotificationPermission,
  PushGateway,
} from '@/services/alerts/push-gateway';

interface FakePushState {
  permission: NotificationPermission;
  /** What a `requestable` permission becomes after the prompt. */
  promptResult: NotificationPermission;
  /** The notifications on screen, oldest first. */
  notifications: AlertNotification[];
}

type RecordedCall =
  | { method: 'register'; token: string }
  | { method: 'showNotification'; notification: AlertNotification }
  | { method: 'unregister' | 'requestPermission' };

export interface FakePushGateway extends PushGateway {
  calls: RecordedCall[];
  store: StoreApi<FakePushState>;
  dismissNotification: (id: string) => void;
  /** Without a listener, the tap waits for the next one, as it does at a cold start. */
  tapNotification: (notification: AlertNotification) => void;
}

declare global {
  /** Lets the debugger's console and end-to-end tests control the fake. */
  var whitecapPushGateway: FakePushGateway | undefined;
}

/** Registers with the server like the production gateway, and keeps notifications in memory. */
export function createFakePushGateway(serverAccess: ServerAccess): FakePushGateway {
  const registration = createDeviceRegistration(serverAccess);
  const calls: RecordedCall[] = [];
  const store = createStore<FakePushState>(() => ({
    permission: 'granted',
    promptResult: 'granted',
    notifications: [],
  }));
  let tapListener: ((url: string) => void) | undefined;
  let launchUrl: string | undefined;

  function dismissNotification(id: string): void {
    const { notifications } = store.getState();
    store.setState({ notifications: notifications.filter((shown) => shown.id !== id) });
  }

  return {
    calls,
    store,
    dismissNotification,
    register(token) {
      calls.push({ method: 'register', token });
      return registration.register(token);
    },
    unregister() {
      calls.push({ method: 'unregister' });
      return registration.unregister();
    },
    getPermission: () => Promise.resolve(store.getState().permission),
    requestPermission() {
      calls.push({ method: 'requestPermission' });
      const { permission, promptResult } = store.getState();
      if (permission === 'requestable') store.setState({ permission: promptResult });
      return Promise.resolve(store.getState().permission);
    },
    showNotification(notification) {
      calls.push({ method: 'showNotification', notification });
      dismissNotification(notification.id);
      store.setState({ notifications: [...store.getState().notifications, notification] });
      return Promise.resolve();
    },
    tapNotification({ id, url }) {
      dismissNotification(id);
      if (tapListener) tapListener(url);
      else launchUrl = url;
    },
    addTapListener(listener) {
      tapListener = listener;
      if (launchUrl) listener(launchUrl);
      launchUrl = undefined;
      return () => {
        tapListener = undefined;
      };
    },
  };
}
