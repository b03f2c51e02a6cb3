import { fireEvent, screen } from '@testing-library/react-native';

/** Queries twice, because a response can replace the element before `findByRole` resolves. */
async function pressControl(role: 'button' | 'radio' | 'tab', name: string | RegExp) {
  await screen.findByRole(role, { name });
  fireEvent.press(screen.getByRole(role, { name }));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function pressRadio(name: string | RegExp) {
  return pressControl('radio', name);
}

export function pressTab(name: string) {
  return pressControl('tab', name);
}
