import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildAlert } from '../../../dev/stub-server/alert-stub';
import { STUB_SPOTS } from '../../../dev/stub-server/spots';
import { installAlertApp } from '../../../test/alert-app';
import { pressButton } from '../../../test/press-controls';

const ALERT_ROUTE = `/spot/${STUB_SPOTS.torbole.id}?date=2027-07-16`;

/** Resolves when the app has shown the alert that was due at its launch. */
async function launchWithDueAlert() {
  const app = await installAlertApp({ torbole: 'good' });
  const alert = buildAlert({ date: '2027-07-16' });
  app.state.dueAlerts.push(alert);
  await app.launchApp('/settings');
  await waitFor(() => expect(app.state.dueAlerts).toEqual([]));
  return { ...app, alert, getNotifications: () => app.pushGateway.store.getState().notifications };
}

describe('alerts in the open app', () => {
  it('registers with the device id as the token', async () => {
    const { pushGateway, deviceId } = await launchWithDueAlert();

    expect(pushGateway.calls[0]).toEqual({ method: 'register', token: deviceId });
  });

  it('replaces a notification when the server announces a higher grade', async () => {
    const { state, alert, getNotifications } = await launchWithDueAlert();

    state.dueAlerts.push({ ...alert, grade: 'epic' });
    state.publishEvent({ type: 'alertsDue' });

    await waitFor(() =>
      expect(getNotifications()).toMatchObject([{ title: 'Epic session at Torbole' }]),
    );
  });

  it('opens the spot and day of a tapped notification', async () => {
    const { pushGateway, getNotifications, getRoute } = await launchWithDueAlert();

    act(() => pushGateway.tapNotification(getNotifications()[0]));

    await waitFor(() => expect(getRoute()).toBe(ALERT_ROUTE));
  });

  it('opens the spot and day of the notification that launched the app', async () => {
    const { pushGateway, launchApp, getRoute } = await installAlertApp({ torbole: 'good' });
    pushGateway.tapNotification({ id: 'alert', url: `whitecap://${ALERT_ROUTE}` });

    await launchApp('/');

    await waitFor(() => expect(getRoute()).toBe(ALERT_ROUTE));
  });

  it('unregisters when the last spot is switched off', async () => {
    const { state } = await launchWithDueAlert();

    fireEvent.press(screen.getByRole('switch', { name: 'Alerts for Torbole' }));

    await waitFor(() => expect(state.deviceTokensByUserId.size).toBe(0));
  });

  it('unregisters at sign-out', async () => {
    const { pushGateway } = await launchWithDueAlert();

    await pressButton('Sign out');

    await waitFor(() => expect(pushGateway.calls.at(-1)).toEqual({ method: 'unregister' }));
  });
});
