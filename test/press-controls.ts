import { fireEvent, screen } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

export async function pressRadio(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function pressTab(name: string) {
  fireEvent.press(await screen.findByRole('tab', { name }));
}
