import { screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { STUB_SPOTS } from '../../../dev/stub-server/spots';
import { pressButton } from '../../../test/press-controls';
import { renderApp } from '../../../test/render-app';
import { completeSignIn } from '../../../test/sign-in';

const SPOT_ROUTE = `/spot/${STUB_SPOTS.brenzone.id}`;

it('adds the spot from the sheet after a guest has signed in', async () => {
  const { getRoute } = await renderApp({ route: '/search' });
  await pressButton(/^Brenzone/);
  await pressButton('Add spot');

  await completeSignIn();

  await waitFor(() => expect(getRoute()).toBe(SPOT_ROUTE));
  expect(await screen.findByRole('status', { name: /Estimating/ })).toBeVisible();
});

it('shows a failed addition in the sheet', async () => {
  const { state } = await renderApp({ route: '/search', login: 'rider' });
  await pressButton(/^Brenzone/);
  state.switches.refusalStatus = 500;

  await pressButton('Add spot');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Our server has a problem/);
});

it('adds the spot from its Forecast tab', async () => {
  await renderApp({ route: SPOT_ROUTE, login: 'rider' });

  await pressButton('Add spot');

  expect(await screen.findByRole('status', { name: /Estimating/ })).toBeVisible();
});

it('does not cover the sign-in screen with the sheet when the session has expired', async () => {
  const { state } = await renderApp({ route: '/search', login: 'rider' });
  await pressButton(/^Brenzone/);

  await pressButton('Add spot');
  // After the press, because a 401 on a request from the launch would close the sheet first.
  state.userIdsByToken.clear();

  await screen.findByText('Sign in again');
  expect(screen.UNSAFE_getByType(Modal).props.visible).toBe(false);
});
