import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { STUB_SPOTS } from '../../../dev/stub-server/spots';
import { limitStorageToCurrentSize, memoryAsyncStorage } from '../../../test/memory-async-storage';
import { createMemoryTokenStorage } from '../../../test/memory-token-storage';
import { pressButton } from '../../../test/press-controls';
import { installApp, renderApp } from '../../../test/render-app';

afterEach(() => jest.restoreAllMocks());

it('shows cached spots on the first frame while the server is slow', async () => {
  const { state, launchApp } = await installApp();
  state.follows.set(STUB_SPOTS.torbole.id, null);
  await launchApp();
  await screen.findAllByText('Torbole');
  state.switches.latencyMs = 600_000;

  await launchApp();

  expect(screen.getAllByText('Torbole')[0]).toBeOnTheScreen();
});

it('starts with onboarding when every stored value is corrupt', async () => {
  const { launchApp } = await installApp({ login: 'rider' });
  for (const key of [...(await memoryAsyncStorage.getAllKeys()), 'query:["follows"]']) {
    await memoryAsyncStorage.setItem(key, '{"truncated');
  }

  await launchApp();

  expect(await screen.findByRole('button', { name: 'I understand' })).toBeOnTheScreen();
});

it('starts on a full disk', async () => {
  jest.spyOn(console, 'warn').mockReturnValue();
  limitStorageToCurrentSize();

  await renderApp({ settings: null });

  expect(await screen.findByRole('button', { name: 'I understand' })).toBeOnTheScreen();
});

it('starts as a guest when the keychain cannot be read', async () => {
  const tokenStorage = {
    ...createMemoryTokenStorage(),
    readToken: () => Promise.reject(new Error('Could not decrypt')),
  };

  await renderApp({ route: '/settings', login: 'rider', services: { tokenStorage } });

  expect(await screen.findByRole('button', { name: /^Sign in/ })).toBeOnTheScreen();
});

it('recovers from a render error with "Try again"', async () => {
  jest.spyOn(console, 'error').mockReturnValue();
  let shouldThrow = true;
  function FailingScreen() {
    if (shouldThrow) throw new Error('Render failed');
    return <Text>Recovered</Text>;
  }
  await renderApp({ route: '/failing', routes: { failing: FailingScreen } });
  expect(screen.getByText('That was a wipeout')).toBeOnTheScreen();

  shouldThrow = false;
  await pressButton('Try again');

  expect(await screen.findByText('Recovered')).toBeOnTheScreen();
});

it('keeps the stored settings when the first read of the storage fails', async () => {
  jest.spyOn(console, 'error').mockReturnValue();
  jest.spyOn(memoryAsyncStorage, 'multiGet').mockRejectedValueOnce(new Error('database is locked'));
  await renderApp({ route: '/settings', settings: { sport: 'wingfoil' } });

  await pressButton('Try again');

  expect(await screen.findByRole('radio', { name: 'Wing foil' })).toBeChecked();
});

it('leads from an unknown deep link to Home', async () => {
  await renderApp({ route: '/no/such/route' });

  await pressButton('Go to my spots');

  expect(await screen.findByText('Follow your first spot')).toBeOnTheScreen();
});
