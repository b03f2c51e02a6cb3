import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import { testIdentitySignIn } from '../../../dev/test-identity-sign-in';
import { pressButton, pressRadio } from '../../../test/press-controls';
import { installApp, renderApp, setDeviceOnline } from '../../../test/render-app';
import { completeSignIn, enterCode, submitEmail } from '../../../test/sign-in';

async function openSignIn(options = {}) {
  const app = await renderApp({ route: '/settings', ...options });
  await pressButton(/Chat, report wind and get alerts/);
  return app;
}

describe('Sign-in screen', () => {
  it("replaces settings that the guest did not choose with the account's", async () => {
    await openSignIn({ settings: { windUnit: 'bft' } });

    await completeSignIn('rider@whitecap.test');

    expect(await screen.findByRole('radio', { name: 'knots' })).toBeChecked();
  });

  it('sends a sport that the guest chose to an existing account', async () => {
    const { state } = await renderApp({ route: '/settings' });
    await pressRadio('Kitesurf');

    await pressButton(/^Sign in/);
    await completeSignIn('rider@whitecap.test');

    await waitFor(() => expect(state.users[0].sport).toBe('kitesurf'));
  });

  it("creates an account with the typed name and the phone's settings", async () => {
    const { state } = await openSignIn({ settings: { windUnit: 'bft' } });

    await completeSignIn('jo@whitecap.test');
    await userEvent.paste(await screen.findByLabelText('Display name'), 'Jo');
    await pressButton('Continue');

    await screen.findByRole('button', { name: 'Sign out' });
    expect(state.users.at(-1)).toMatchObject({ displayName: 'Jo', windUnit: 'bft' });
  });

  it('returns from the code to the typed address on a system back action', async () => {
    await openSignIn();
    await submitEmail('jo@whitecap.test');
    await screen.findByLabelText('Six-digit code');

    act(() => router.back());

    expect(await screen.findByDisplayValue('jo@whitecap.test')).toBeVisible();
  });

  it('announces a failed request to screen readers', async () => {
    const { state } = await openSignIn();
    state.switches.refusalStatus = 429;

    await submitEmail();

    await screen.findByRole('status', { name: /Slow down/ });
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringContaining('Slow down'),
    );
  });

  it('names the action that resumes', async () => {
    await renderApp({ route: '/sign-in?reason=chat' });

    expect(await screen.findByText('Your message goes out right after.')).toBeVisible();
  });

  it('quotes a refused code and empties the field for the next one', async () => {
    await openSignIn();

    await submitEmail();
    await enterCode('654 321');

    expect(await screen.findByRole('alert')).toHaveTextContent(/654321 isn’t right/);
    expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
  });

  it('keeps the code for a retry when the server is unreachable', async () => {
    await openSignIn();
    await submitEmail();
    await screen.findByText('Check your e-mail');
    setDeviceOnline(false);
    await enterCode();
    await screen.findByText(/Check your connection and try again/);

    setDeviceOnline(true);
    await pressButton('Sign in');

    expect(await screen.findByRole('button', { name: 'Sign out' })).toBeVisible();
  });

  it('asks to slow down after a 429 and keeps the address', async () => {
    const { state } = await openSignIn();
    state.switches.refusalStatus = 429;

    await submitEmail('jo@whitecap.test');

    expect(await screen.findByText(/Too many tries/)).toBeVisible();
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('jo@whitecap.test');
  });

  it('hides a provider that the server does not accept', async () => {
    const { state, launchApp } = await installApp();
    state.platformAuth.providers = [];

    await launchApp('/sign-in');
    await submitEmail('jo');
    await screen.findByText(/Enter a full address/);

    expect(screen.queryByText('Use test identity')).not.toBeOnTheScreen();
  });

  it("suggests the platform identity's given name", async () => {
    await openSignIn();

    await pressButton('Use test identity');

    expect(await screen.findByDisplayValue('Toni')).toBeVisible();
  });

  it('links an identity with an unproven address after an e-mail code', async () => {
    const { state } = await openSignIn();
    state.platformAuth.isIdentityLinked = false;

    await pressButton('Use test identity');
    await screen.findByDisplayValue('identity@whitecap.test');
    await pressButton('Send me a code');
    await enterCode();

    await screen.findByLabelText('Display name');
    expect(state.platformAuth.isIdentityLinked).toBe(true);
  });

  it("shows no error when the provider's dialog is cancelled", async () => {
    const requestIdentity = jest.fn().mockResolvedValue(null);
    await openSignIn({ services: { platformSignIn: { ...testIdentitySignIn, requestIdentity } } });

    await pressButton('Use test identity');
    await waitFor(() => expect(requestIdentity).toHaveBeenCalled());
    await waitFor(() => expect(screen.queryByLabelText(/Loading/)).not.toBeOnTheScreen());

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});
