import { screen } from '@testing-library/react-native';

import { STUB_SPOTS } from '../../../dev/stub-server/spots';
import { device } from '../../../test/fake-device';
import { findChart, installForecastApp } from '../../../test/forecast-app';
import { pressButton } from '../../../test/press-controls';

const QUESTION = 'Is there wind right now?';

it('sends a prompted report in one tap for a user near the spot', async () => {
  device.position = STUB_SPOTS.torbole;
  const { state, openSpot } = await installForecastApp({ login: 'rider' });
  await openSpot();

  await pressButton('No wind');

  await screen.findByText('Report sent. Thank you!');
  expect(state.reports).toMatchObject([{ windKt: 0, source: 'prompted' }]);
  expect(screen.queryByText(QUESTION)).not.toBeOnTheScreen();
});

it('does not ask a checked-in user again after a dismissal and a restart', async () => {
  const { state, user, launchApp, openSpot } = await installForecastApp({ login: 'rider' });
  state.checkInUser(user.id, STUB_SPOTS.torbole.id, 'windsurf');
  await launchApp('/');
  await screen.findByText(QUESTION);

  await pressButton('Not now');
  await openSpot();

  await findChart();
  expect(screen.queryByText(QUESTION)).not.toBeOnTheScreen();
});

it.each([
  ['a guest at the spot', undefined, STUB_SPOTS.torbole],
  ['a user at another spot', 'rider', STUB_SPOTS.walchensee],
])('does not ask %s', async (_name, login, position) => {
  device.position = position;

  await (await installForecastApp({ login })).openSpot();

  await findChart();
  expect(screen.queryByText(QUESTION)).not.toBeOnTheScreen();
});
