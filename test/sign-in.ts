import { fireEvent, screen } from '@testing-library/react-native';

import { STUB_SIGN_IN_CODE } from '../dev/stub-server/account-stub';
import { pressButton } from './press-controls';

export async function submitEmail(email = 'rider@whitecap.test') {
  fireEvent.changeText(await screen.findByLabelText('E-mail address'), email);
  await pressButton('Send me a code');
}

export async function enterCode(code = STUB_SIGN_IN_CODE) {
  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), code);
}

/** Signs in on the open Sign-in screen. A new account then needs a name. */
export async function completeSignIn(email?: string) {
  await submitEmail(email);
  await enterCode();
}
