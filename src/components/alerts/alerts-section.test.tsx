import { focusManager } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { installAlertApp } from '../../../test/alert-app';
import { pressButton, pressRadio } from '../../../test/press-controls';
import { completeSignIn } from '../../../test/sign-in';

function findSwitch(spotName) {
  return screen.findByRole('switch', { name: `Alerts for ${spotName}` });
}

function expectSavedGrades(state, expectedGrades) {
  return waitFor(() => expect([...state.follows.values()]).toEqual(expectedGrades));
}

describe('the Alerts section', () => {
  it('switches a spot on with the chosen grade', async () => {
    const { state, launchApp } = await installAlertApp({ torbole: null, walchensee: null });
    await launchApp('/settings');

    await pressRadio('Epic');
    fireEvent.press(await findSwitch('Walchensee'));

    await expectSavedGrades(state, [null, 'epic']);
  });

  it('applies a new grade to the spots that are switched on', async () => {
    const app = await installAlertApp({ torbole: 'fair', walchensee: null, vassiliki: 'fair' });
    await app.launchApp('/settings');

    await pressRadio('Great');

    await expectSavedGrades(app.state, ['great', null, 'great']);
  });

  it('asks for the permission only when a spot is switched on', async () => {
    const { pushGateway, launchApp } = await installAlertApp({ torbole: null });
    await launchApp('/settings');
    const spotSwitch = await findSwitch('Torbole');
    expect(pushGateway.calls).toEqual([]);

    fireEvent.press(spotSwitch);

    await waitFor(() => expect(pushGateway.calls).toContainEqual({ method: 'requestPermission' }));
  });

  it('leads to the system settings after a refusal', async () => {
    const { pushGateway, launchApp } = await installAlertApp({ torbole: null });
    pushGateway.store.setState({ permission: 'requestable', promptResult: 'blocked' });
    await launchApp('/settings');

    fireEvent.press(await findSwitch('Torbole'));
    await pressButton('Open settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('removes the warning on return from the system settings', async () => {
    const { pushGateway, launchApp } = await installAlertApp({ torbole: 'good' });
    pushGateway.store.setState({ permission: 'blocked' });
    await launchApp('/settings');
    const warning = await screen.findByText('Notifications are off');

    focusManager.setFocused(false);
    pushGateway.store.setState({ permission: 'granted' });
    focusManager.setFocused(true);

    await waitFor(() => expect(warning).not.toBeOnTheScreen());
  });

  it("switches a guest's spot on after sign-in", async () => {
    const { state, launchApp } = await installAlertApp({ torbole: null }, { login: undefined });
    await launchApp('/settings');

    fireEvent.press(await findSwitch('Torbole'));
    await completeSignIn();

    await expectSavedGrades(state, ['good']);
    await waitFor(async () => expect(await findSwitch('Torbole')).toBeChecked());
  });

  it('rolls back a change that the server did not save', async () => {
    const { state, launchApp } = await installAlertApp({ torbole: 'good', walchensee: null });
    await launchApp('/settings');
    const spotSwitch = await findSwitch('Walchensee');
    state.switches.refusalStatus = 500;

    fireEvent.press(spotSwitch);

    expect(await screen.findByText(/^Your alerts weren’t changed/)).toBeOnTheScreen();
    await waitFor(() => expect(spotSwitch).not.toBeChecked());
  });

  it('leads to Search when no spot is followed', async () => {
    const { launchApp, getRoute } = await installAlertApp({});
    await launchApp('/settings');

    await pressButton(/Follow a spot first/);

    expect(getRoute()).toBe('/search');
  });

  it('leads to the Paywall from a locked follow', async () => {
    const follows = { torbole: null, walchensee: null, stPeterOrding: null, vassiliki: null };
    const { launchApp, getRoute } = await installAlertApp(follows);
    await launchApp('/settings');

    await pressButton(/Vassiliki/);

    expect(getRoute()).toBe('/paywall');
  });
});
