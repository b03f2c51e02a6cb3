import { fireEvent, screen } from '@testing-library/react-native';

export async function pressRadio(name: string) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}
