import { screen } from '@testing-library/react-native';

import { STUB_USERS } from '../../../dev/stub-server/core';
import { STUB_SPOTS } from '../../../dev/stub-server/spots';
import { pressButton } from '../../../test/press-controls';
import { installApp, renderApp, setDeviceOnline } from '../../../test/render-app';
import { completeSignIn } from '../../../test/sign-in';

const spotId = STUB_SPOTS.torbole.id;
const route = `/spot/${spotId}/occupancy`;

it("completes a guest's check-in after sign-in", async () => {
  await renderApp({ route });

  await pressButton('Check in');
  await completeSignIn();

  expect(await screen.findByText('You’re checked in')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Windsurf: 1')).toBeOnTheScreen();
});

it('lowers the count on check-out', async () => {
  const { state, launchApp } = await installApp({ login: 'rider' });
  state.checkInUser(STUB_USERS.rider.id, spotId, 'windsurf');
  await launchApp(route);
  await screen.findByText('1 on the water');

  await pressButton('Check out');

  expect(await screen.findByText('No check-ins yet')).toBeOnTheScreen();
});

it('moves a check-in from another spot with the selected sport', async () => {
  const { state, launchApp } = await installApp({ login: 'rider' });
  state.checkInUser(STUB_USERS.rider.id, STUB_SPOTS.walchensee.id, 'wingfoil');
  await launchApp(route);
  await screen.findByText('You’re checked in at Walchensee');

  await pressButton('Check in here');

  expect(await screen.findByLabelText('Windsurf: 1')).toBeOnTheScreen();
  expect(state.countCheckIns(STUB_SPOTS.walchensee.id)).toBe(0);
});

it('disables the check-in with a message while offline', async () => {
  await renderApp({ route, login: 'rider' });
  await screen.findByText('No check-ins yet');

  setDeviceOnline(false);

  expect(screen.getByText('Checking in and out needs a connection.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Check in' })).toBeDisabled();
});

it("shows another user's check-in on Home", async () => {
  const { state, launchApp } = await installApp();
  state.follows.set(spotId, null);
  state.checkInUser(STUB_USERS.rider.id, spotId, 'windsurf');
  await launchApp('/');
  await screen.findByText('1 on the water');

  state.checkInUser(STUB_USERS.pro.id, spotId, 'kitesurf');

  expect(await screen.findByText('2 on the water')).toBeOnTheScreen();
});
