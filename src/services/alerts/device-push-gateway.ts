import * as Notifications from 'expo-notifications';

import { i18n } from '../i18n';
import { cancelAlertTask, scheduleAlertTask } from './alert-task';
import { createDeviceRegistration, type ServerAccess } from './device-registration';
import type { NotificationPermission, PushGateway } from './push-gateway';

const CHANNEL_ID = 'session-alerts';

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  // Android shows no banner for a silent notification.
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/** Creates the Android channel, or renames it after a language change. Does nothing on iOS. */
async function saveChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('alerts.channelName'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function convertPermission({
  granted,
  canAskAgain,
  ios,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted || ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}

function addTapListener(listener: (url: string) => void): () => void {
  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    // The next listener would otherwise receive this tap again.
    Notifications.clearLastNotificationResponse();
    const url = notification.request.content.data?.url;
    if (typeof url === 'string') listener(url);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => {
    subscription.remove();
  };
}

/** Shows alerts as local notifications, and fetches them in the background while registered. */
export function createDevicePushGateway(serverAccess: ServerAccess): PushGateway {
  const registration = createDeviceRegistration(serverAccess);
  Notifications.setNotificationHandler({
    handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOR),
  });

  return {
    async register(token) {
      await registration.register(token);
      await scheduleAlertTask();
    },
    async unregister() {
      await cancelAlertTask();
      await registration.unregister();
    },
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      // Android 13 shows the prompt only after a channel exists.
      await saveChannel();
      const ios = { allowAlert: true, allowSound: true };
      return convertPermission(await Notifications.requestPermissionsAsync({ ios }));
    },
    async showNotification({ id, title, body, url }) {
      await saveChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { url } },
        trigger: { channelId: CHANNEL_ID },
      });
    },
    addTapListener,
  };
}
