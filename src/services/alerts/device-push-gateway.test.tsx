import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';

import { buildAlert } from '../../../dev/stub-server/alert-stub';
import { device } from '../../../test/fake-device';
import { installApp } from '../../../test/render-app';
import { deleteSession, sessionStore } from '../account/session-store';
import { restoreLocalData } from '../local-data';
import { defineAlertTask } from './alert-task';
import { createDevicePushGateway } from './device-push-gateway';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  IosAuthorizationStatus: { PROVISIONAL: 3 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const ALERT_URL = 'whitecap:///spot/1?date=2027-07-15';
const TAP_RESPONSE = { notification: { request: { content: { data: { url: ALERT_URL } } } } };

const notifications = jest.mocked(Notifications);

beforeEach(() => {
  jest.clearAllMocks();
});

async function createRegisteredGateway() {
  const app = await installApp({ login: 'rider' });
  await restoreLocalData(app.services.tokenStorage, Date.now());
  const pushGateway = createDevicePushGateway(app.services);
  defineAlertTask({ ...app.services, pushGateway });
  await pushGateway.register(app.deviceId);

  /** Runs the task without a session in memory, as in a process that was started for it. */
  function runBackgroundTask() {
    sessionStore.setState({ session: null });
    const [, executeTask] = jest.mocked(defineTask).mock.lastCall;
    return executeTask();
  }

  return { ...app, pushGateway, runBackgroundTask };
}

describe('the device gateway', () => {
  it('registers the token and schedules the background task', async () => {
    const { state, user, deviceId } = await createRegisteredGateway();

    expect(state.deviceTokensByUserId.get(user.id)).toBe(deviceId);
    expect(registerTaskAsync).toHaveBeenCalledWith('deliver-alerts', { minimumInterval: 15 });
  });

  it('unregisters the token and cancels the background task', async () => {
    const { state, pushGateway } = await createRegisteredGateway();

    await pushGateway.unregister();

    expect(state.deviceTokensByUserId.size).toBe(0);
    expect(unregisterTaskAsync).toHaveBeenCalledWith('deliver-alerts');
  });

  it('creates the Android channel before it asks for the permission', async () => {
    const { pushGateway } = await createRegisteredGateway();

    await pushGateway.requestPermission();

    expect(notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
      notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
    );
  });

  it.each([
    [{ granted: false, ios: { status: 3 } }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'requestable'],
    [{ granted: false, canAskAgain: false }, 'blocked'],
  ])('reads the permission status %j as %s', async (status, expectedPermission) => {
    const { pushGateway } = await createRegisteredGateway();
    notifications.getPermissionsAsync.mockResolvedValueOnce(status);

    expect(await pushGateway.getPermission()).toBe(expectedPermission);
  });

  it('reports a tap while the app runs', async () => {
    const { pushGateway } = await createRegisteredGateway();
    const listener = jest.fn();
    pushGateway.addTapListener(listener);

    const [emitResponse] = notifications.addNotificationResponseReceivedListener.mock.lastCall;
    emitResponse(TAP_RESPONSE);

    expect(listener.mock.calls).toEqual([[ALERT_URL]]);
  });

  it('reports and clears the tap that launched the app', async () => {
    const { pushGateway } = await createRegisteredGateway();
    const listener = jest.fn();
    notifications.getLastNotificationResponse.mockReturnValueOnce(TAP_RESPONSE);

    pushGateway.addTapListener(listener);

    expect(listener.mock.calls).toEqual([[ALERT_URL]]);
    expect(notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
  });
});

describe('the background task', () => {
  it("shows a due alert as a local notification in the alert's language", async () => {
    const { state, runBackgroundTask } = await createRegisteredGateway();
    const alert = buildAlert({ language: 'de', windUnit: 'bft' });
    state.dueAlerts.push(alert);

    await runBackgroundTask();

    expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: alert.id,
      content: {
        title: 'Torbole: super Session',
        body: expect.stringContaining('5–6 Bft, Böen bis 7 Bft'),
        sound: true,
        data: { url: expect.stringContaining(`/spot/${alert.spotId}?date=2027-07-15`) },
      },
      trigger: { channelId: 'session-alerts' },
    });
  });

  it('leaves an alert on the server when notifications are blocked', async () => {
    const { state, runBackgroundTask } = await createRegisteredGateway();
    state.dueAlerts.push(buildAlert());
    notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false });

    await runBackgroundTask();

    expect(state.dueAlerts).toHaveLength(1);
  });

  it('cancels itself after the session has ended', async () => {
    const { services, runBackgroundTask } = await createRegisteredGateway();
    await deleteSession(services.tokenStorage);

    await runBackgroundTask();

    expect(unregisterTaskAsync).toHaveBeenCalledWith('deliver-alerts');
  });

  it('reports a failure when the server is unreachable', async () => {
    const { runBackgroundTask } = await createRegisteredGateway();
    jest.spyOn(console, 'warn').mockReturnValueOnce();
    device.isOnline = false;

    expect(await runBackgroundTask()).toBe(BackgroundTaskResult.Failed);
  });
});
