import { fireEvent, screen } from '@testing-library/react-native';

import { limitStorageToCurrentSize } from '../../../test/memory-async-storage';
import { pressButton, pressRadio } from '../../../test/press-controls';
import { renderApp } from '../../../test/render-app';

async function submitBodyWeight(text: string) {
  await pressButton(/Body weight/);
  fireEvent.changeText(screen.getByLabelText('Weight'), text);
  await pressButton('Save');
}

afterEach(() => jest.restoreAllMocks());

it('passes the chosen theme to the operating system', async () => {
  const setNativeTheme = jest.fn();
  await renderApp({ route: '/settings', services: { setNativeTheme } });

  await pressRadio('Dark');

  expect(setNativeTheme).toHaveBeenLastCalledWith('dark');
});

it('saves a body weight with a decimal comma', async () => {
  await renderApp({ route: '/settings' });

  await submitBodyWeight('72,5');

  expect(screen.getByText('72.5 kg')).toBeOnTheScreen();
});

it('keeps an implausible body weight in the field and names the limits', async () => {
  await renderApp({ route: '/settings' });

  await submitBodyWeight('750');

  expect(screen.getByText('Enter a weight from 25 to 150 kg.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('750');
});

it('removes the body weight', async () => {
  await renderApp({ route: '/settings', settings: { bodyWeightKg: 80 } });

  await pressButton(/Body weight/);
  await pressButton('Remove weight');

  expect(screen.getByText('Not set')).toBeOnTheScreen();
});

it('reports a setting that a full disk could not store', async () => {
  await renderApp({ route: '/settings' });
  jest.spyOn(console, 'warn').mockReturnValue();
  limitStorageToCurrentSize();

  await pressRadio('Beaufort');

  expect(await screen.findByText(/Your phone couldn’t save that/)).toBeOnTheScreen();
});

it.each([
  ['Safety note', 'Official warnings come first'],
  ['Privacy', 'Deleting your data'],
  ['Terms and rules', 'Community rules'],
  ['Sources and licences', 'Open-Meteo'],
])('opens the page "%s"', async (name, expectedText) => {
  await renderApp({ route: '/settings' });

  await pressButton(name);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
