import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { STUB_USERS } from '../../../dev/stub-server/core';
import { STUB_SPOTS } from '../../../dev/stub-server/spots';
import { pressButton } from '../../../test/press-controls';
import { installApp, renderApp, setDeviceOnline } from '../../../test/render-app';
import { completeSignIn } from '../../../test/sign-in';

const parking = { id: STUB_SPOTS.torbole.id, field: 'parking' } as const;
const route = `/spot/${parking.id}/info`;
const tidalRoute = `/spot/${STUB_SPOTS.stPeterOrding.id}/info`;

async function openInfoTab(parkingTexts: string[], login?: 'rider' | 'moderator') {
  const app = await installApp({ login });
  for (const text of parkingTexts) app.state.addRevision(parking, STUB_USERS.pro, text);
  await app.launchApp(route);
  return app;
}

async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function startParkingEdit(text: string) {
  const app = await openInfoTab(['Free'], 'rider');
  await pressButton('Edit: Parking');
  await typeText('Parking', text);
  return app;
}

it('shows the stored details after an offline restart', async () => {
  const { launchApp } = await openInfoTab(['Free']);
  await screen.findByText('Free');

  setDeviceOnline(false);
  await launchApp(route);

  expect(await screen.findByText('Free')).toBeOnTheScreen();
  expect(screen.getByText('Paolo, just now')).toBeOnTheScreen();
});

it("continues a guest's first edit after sign-in", async () => {
  await openInfoTab([]);
  await screen.findByText('Know this spot?');

  await pressButton('Add: Showers');
  await completeSignIn();
  await typeText('Showers', ' Cold and free ');
  await pressButton('Save');

  expect(await screen.findByText('Nina, just now')).toBeOnTheScreen();
  expect(screen.getByText('Cold and free')).toBeOnTheScreen();
});

it('keeps the text when the user decides against discarding it', async () => {
  await startParkingEdit('Paid');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Parking')).toHaveDisplayValue('Paid');
});

it('leaves the editor when the user discards the text', async () => {
  await startParkingEdit('Paid');

  await pressButton('Back');
  await pressButton('Discard');

  expect(await screen.findByText('Free')).toBeOnTheScreen();
});

it('keeps the text when saving fails', async () => {
  await startParkingEdit('Paid');
  setDeviceOnline(false);

  await pressButton('Save');

  expect(await screen.findByText(/^Whitecap can’t be reached/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Parking')).toHaveDisplayValue('Paid');
});

it('keeps the text across the sign-in after an expired session', async () => {
  const { state } = await startParkingEdit('Paid');
  state.userIdsByToken.clear();

  await pressButton('Save');
  await completeSignIn();

  expect(await screen.findByLabelText('Parking')).toHaveDisplayValue('Paid');
});

it("shows the newer text and keeps the user's in a conflict", async () => {
  const { state } = await startParkingEdit('Paid');
  state.addRevision(parking, STUB_USERS.pro, 'Closed');

  await pressButton('Save');

  expect(await screen.findByText('Closed')).toBeOnTheScreen();
  expect(screen.getByLabelText('Parking')).toHaveDisplayValue('Paid');
});

it('replaces the estimated tide range with heights that have a decimal comma', async () => {
  await renderApp({ route: tidalRoute, login: 'rider' });
  await screen.findByText('Our estimate');

  await pressButton('Edit: Usable tide');
  await typeText('Highest usable level', '3,25');
  await pressButton('Save');

  expect(await screen.findByText('Usable from 1.5 to 3.25 m')).toBeOnTheScreen();
  expect(screen.queryByText('Our estimate')).not.toBeOnTheScreen();
});

it('explains an inverted tide range', async () => {
  await renderApp({ route: tidalRoute, login: 'rider' });

  await pressButton('Edit: Usable tide');
  await typeText('Highest usable level', '1');
  await pressButton('Save');

  expect(screen.getByText('This must be higher than the lowest level.')).toBeOnTheScreen();
});

it('loads older versions on request', async () => {
  await openInfoTab(Array.from({ length: 21 }, (_, index) => `Version ${index + 1}`));

  await pressButton('History: Parking');
  await pressButton('Show older versions');

  expect(await screen.findByText('Version 1')).toBeOnTheScreen();
});

it('offers no revert to a user who is not a moderator', async () => {
  await openInfoTab(['Free', 'Spam'], 'rider');

  await pressButton('History: Parking');
  await screen.findByText('Free');

  expect(screen.queryByText('Restore')).not.toBeOnTheScreen();
});

it("adds a moderator's confirmed revert to the history", async () => {
  await openInfoTab(['Free', 'Spam'], 'moderator');

  await pressButton('History: Parking');
  await pressButton('Restore: Paolo, just now');
  await pressButton('Restore version');

  expect(await screen.findByText('Restored by Mara, just now')).toBeOnTheScreen();
});

it("shows the editor's new name after a name change", async () => {
  const { state, launchApp } = await installApp({ login: 'rider' });
  const revision = state.addRevision(parking, STUB_USERS.rider, 'Free');
  await launchApp(route);
  await screen.findByText('Nina, just now');
  act(() => router.dismissTo('/settings'));

  await pressButton('Change name');
  await typeText('Display name', 'Nina K.');
  await pressButton('Save');
  await screen.findByText('Nina K.');
  revision.editedBy.displayName = 'Nina K.';
  act(() => router.navigate(route));

  expect(await screen.findByText('Nina K., just now')).toBeOnTheScreen();
});
