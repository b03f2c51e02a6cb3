import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { STUB_SPOTS } from '../../../dev/stub-server/spots';
import { pressButton, pressRadio } from '../../../test/press-controls';
import { renderApp, setDeviceOnline } from '../../../test/render-app';

const renderSignedIn = () => renderApp({ route: '/settings', login: 'rider' });

async function confirmDeletion() {
  await pressButton('Delete my data');
  await pressButton('Delete for good');
}

describe('Account section', () => {
  it('shows the changed name', async () => {
    await renderSignedIn();

    await pressButton('Change name');
    await userEvent.paste(screen.getByLabelText('Display name'), 'Nina K.');
    await pressButton('Save');

    expect(await screen.findByText('Nina K.')).toBeVisible();
  });

  it('revokes and erases the token at sign-out', async () => {
    const { state, services } = await renderSignedIn();

    await pressButton('Sign out');

    await waitFor(() => expect(state.userIdsByToken.size).toBe(0));
    expect(await services.tokenStorage.readToken()).toBeNull();
  });

  it('sends a changed setting to the account', async () => {
    const { state } = await renderSignedIn();

    await pressRadio('Beaufort');

    await waitFor(() => expect(state.users[0].windUnit).toBe('bft'));
  });

  it('sends an offline change after a restart and reconnection', async () => {
    const { state, launchApp } = await renderSignedIn();
    setDeviceOnline(false);
    await pressRadio('Beaufort');

    await launchApp('/settings');
    setDeviceOnline(true);

    await waitFor(() => expect(state.users[0].windUnit).toBe('bft'));
  });

  it("deletes a guest's follows and returns to onboarding", async () => {
    const { state, getRoute } = await renderApp({ route: '/settings' });
    state.follows.set(STUB_SPOTS.torbole.id, null);

    await confirmDeletion();

    await screen.findByText('Your data has been deleted.');
    expect(getRoute()).toBe('/onboarding');
    expect(state.follows.size).toBe(0);
  });

  it('stays signed in when the server does not confirm the deletion', async () => {
    const { state, services } = await renderSignedIn();
    state.switches.refusalStatus = 503;

    await confirmDeletion();

    expect(await screen.findByRole('alert', { name: /Our server has a problem/ })).toBeVisible();
    expect(await services.tokenStorage.readToken()).not.toBeNull();
  });

  it('asks for a new sign-in when the deletion is answered with 401', async () => {
    const { state } = await renderSignedIn();
    await pressButton('Delete my data');
    state.userIdsByToken.clear();

    await pressButton('Delete for good');

    expect(await screen.findByText('Sign in again')).toBeVisible();
    expect(screen.queryByText('Delete for good')).not.toBeOnTheScreen();
  });
});
