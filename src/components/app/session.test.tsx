import { screen, waitFor } from '@testing-library/react-native';

import { Button } from '@/components/ui/controls/button';
import { useRequireSignIn } from '@/hooks/account/use-require-sign-in';

import { STUB_SPOTS } from '../../../dev/stub-server/spots';
import { memoryAsyncStorage } from '../../../test/memory-async-storage';
import { pressButton } from '../../../test/press-controls';
import { installApp, renderApp } from '../../../test/render-app';
import { completeSignIn } from '../../../test/sign-in';

async function pressGuardedButton(login?: 'rider') {
  const runAction = jest.fn();
  function GuardedScreen() {
    const requireSignIn = useRequireSignIn();
    return <Button label="Post" onPress={() => requireSignIn('chat', runAction)} />;
  }
  await renderApp({ route: '/guarded', login, routes: { guarded: GuardedScreen } });
  await pressButton('Post');
  return runAction;
}

it('runs a signed-in user’s action at once', async () => {
  const runAction = await pressGuardedButton('rider');

  expect(runAction).toHaveBeenCalledTimes(1);
});

it('runs a guest’s action once after sign-in', async () => {
  const runAction = await pressGuardedButton();

  await completeSignIn();

  await waitFor(() => expect(runAction.mock.calls).toMatchObject([[{ displayName: 'Nina' }]]));
});

it('drops a guest’s action when sign-in is cancelled', async () => {
  const runAction = await pressGuardedButton();

  await pressButton('Back');

  await screen.findByRole('button', { name: 'Post' });
  expect(runAction).not.toHaveBeenCalled();
});

it('deletes the token and opens sign-in after a 401', async () => {
  const { state, services, launchApp } = await installApp({ login: 'rider' });
  state.userIdsByToken.clear();

  await launchApp();

  expect(await screen.findByText('Sign in again')).toBeOnTheScreen();
  expect(await services.tokenStorage.readToken()).toBeNull();
});

it('opens sign-in at launch when the token is missing', async () => {
  const { services, launchApp } = await installApp({ login: 'rider' });
  await services.tokenStorage.deleteToken();

  await launchApp();

  expect(await screen.findByText('Sign in again')).toBeOnTheScreen();
});

it.each([
  ['chat', 'store:chat-drafts', 'No messages yet'],
  ['report', 'store:report-note-drafts', 'No reports yet'],
])('shows no %s draft to the next user after sign-out', async (tab, storageKey, emptyText) => {
  const spotId = STUB_SPOTS.torbole.id;
  await memoryAsyncStorage.setItem(storageKey, JSON.stringify({ [spotId]: 'Private' }));
  const { launchApp } = await renderApp({ route: '/settings', login: 'rider' });

  await pressButton('Sign out');
  await launchApp(`/spot/${spotId}/${tab}`);

  await screen.findByText(emptyText);
  expect(screen.queryByDisplayValue('Private')).not.toBeOnTheScreen();
});
