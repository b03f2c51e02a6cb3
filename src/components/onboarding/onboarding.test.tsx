import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { device } from '../../../test/fake-device';
import { renderApp } from '../../../test/render-app';

/** A step ignores presses at first, so this repeats the press until the step has closed. */
async function completeStep(buttonName: string) {
  const button = await screen.findByRole('button', { name: buttonName });
  await waitFor(() => {
    fireEvent.press(button);
    expect(screen.queryByRole('button', { name: buttonName }) === button).toBe(false);
  });
}

it('ignores the second half of a double tap on a step that has just opened', async () => {
  const { getRoute } = await renderApp({ settings: null });

  act(() => router.navigate('/onboarding/sport'));
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));

  expect(getRoute()).toBe('/onboarding/sport');
});

it.each(['/settings', '/spot/1', '/spot-detail/history', '/blocked-users'])(
  'opens a new installation on the disclaimer from a link to %s',
  async (route) => {
    await renderApp({ route, settings: null });

    expect(await screen.findByText('A forecast is no guarantee')).toBeOnTheScreen();
  },
);

it('keeps the chosen sport and unit after a restart', async () => {
  const { launchApp } = await renderApp({ settings: null });
  await completeStep('I understand');
  fireEvent.press(screen.getByRole('radio', { name: /Kitesurf/ }));
  await completeStep('Continue');
  fireEvent.press(screen.getByRole('radio', { name: 'Beaufort' }));
  await completeStep('Continue');
  await completeStep('Not now');

  await launchApp('/settings');

  expect(screen.getByRole('radio', { name: 'Kitesurf' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Beaufort' })).toBeChecked();
});

it('leads to Home when the location permission is denied', async () => {
  device.position = null;
  await renderApp({ route: '/onboarding/location', settings: null });

  await completeStep('Use my location');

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
