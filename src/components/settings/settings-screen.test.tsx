import { fireEvent, screen } from '@testing-library/react-native';

import { limitStorageToCurrentSize } from '../../../test/memory-async-storage';
import { renderApp } from '../../../test/render-app';

function submitBodyWeight(text: string) {
  fireEvent.press(screen.getByRole('button', { name: /Body weight/ }));
  fireEvent.changeText(screen.getByLabelText('Weight'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

it('passes the chosen theme to the operating system', async () => {
  const setNativeTheme = jest.fn();
  await renderApp({ route: '/settings', services: { setNativeTheme } });

  fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(setNativeTheme).toHaveBeenLastCalledWith('dark');
});

it('saves a body weight with a decimal comma', async () => {
  await renderApp({ route: '/settings' });

  submitBodyWeight('72,5');

  expect(screen.getByText('72.5 kg')).toBeOnTheScreen();
});

it('keeps an implausible body weight in the field and names the limits', async () => {
  await renderApp({ route: '/settings' });

  submitBodyWeight('750');

  expect(screen.getByText('Enter a weight from 25 to 150 kg.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('750');
});

it('removes the body weight', async () => {
  await renderApp({ route: '/settings', settings: { bodyWeightKg: 80 } });

  fireEvent.press(screen.getByRole('button', { name: /Body weight/ }));
  fireEvent.press(screen.getByRole('button', { name: 'Remove weight' }));

  expect(screen.getByText('Not set')).toBeOnTheScreen();
});

it('reports a setting that a full disk could not store', async () => {
  await renderApp({ route: '/settings' });
  limitStorageToCurrentSize();

  fireEvent.press(screen.getByRole('radio', { name: 'Beaufort' }));

  expect(await screen.findByText(/Your phone couldn’t save that/)).toBeOnTheScreen();
});

it.each([
  ['Safety note', 'Official warnings come first'],
  ['Privacy', 'Deleting your data'],
  ['Terms and rules', 'Community rules'],
  ['Sources and licences', 'Open-Meteo'],
])('opens the page "%s"', async (name, expectedText) => {
  await renderApp({ route: '/settings' });

  fireEvent.press(screen.getByRole('button', { name }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
