import { fireEvent, screen } from '@testing-library/react-native';

import { device } from '../../../test/fake-device';
import { pressButton } from '../../../test/press-button';
import { renderApp } from '../../../test/render-app';

it.each(['/settings', '/spot/1', '/spot-detail/history', '/blocked-users'])(
  'opens a new installation on the disclaimer from a link to %s',
  async (route) => {
    await renderApp({ route, settings: null });

    expect(await screen.findByText('A forecast is no guarantee')).toBeOnTheScreen();
  },
);

it('keeps the chosen sport and unit after a restart', async () => {
  const { launchApp } = await renderApp({ settings: null });
  await pressButton('I understand');
  fireEvent.press(screen.getByRole('radio', { name: /Kitesurf/ }));
  await pressButton('Continue');
  fireEvent.press(screen.getByRole('radio', { name: 'Beaufort' }));
  await pressButton('Continue');
  await pressButton('Not now');

  await launchApp('/settings');

  expect(screen.getByRole('radio', { name: 'Kitesurf' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Beaufort' })).toBeChecked();
});

it('leads to Home when the location permission is denied', async () => {
  device.position = null;
  await renderApp({ route: '/onboarding/location', settings: null });

  await pressButton('Use my location');

  expect(await screen.findByRole('tab', { name: 'My spots' })).toBeSelected();
});

it('shows the example in Fahrenheit on a phone in the US', async () => {
  device.languageTag = 'en-US';

  await renderApp({ route: '/onboarding/units', settings: null });

  expect(screen.getByText('75 °F')).toBeOnTheScreen();
});

it('shows German text on a phone in Austria', async () => {
  device.languageTag = 'de-AT';

  await renderApp({ settings: null });

  expect(await screen.findByRole('button', { name: 'Verstanden' })).toBeOnTheScreen();
});
