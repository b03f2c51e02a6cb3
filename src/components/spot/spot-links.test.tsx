import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { STUB_SPOTS } from '../../../dev/stub-server/spots';
import { installForecastApp } from '../../../test/forecast-app';
import { pressButton, pressTab } from '../../../test/press-controls';

const { torbole, walchensee } = STUB_SPOTS;
const addUrlListener = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener');

function openExternalLink(route: string) {
  const [, handleUrl] = addUrlListener.mock.lastCall;
  return handleUrl({ url: `whitecap:/${route}` });
}

async function openTorboleChat() {
  const app = await installForecastApp();
  await app.openSpot({ spot: torbole, date: '2027-07-16' });
  await pressTab('Chat');
  await screen.findByText('No messages yet');
  return app;
}

describe.each([
  ['an external link', openExternalLink],
  ['router.push', async (route) => router.push(route)],
])('%s while a spot is open', (_description, openRoute) => {
  it.each([walchensee, torbole])('shows $name on the linked day', async ({ id, name }) => {
    const { getRoute } = await openTorboleChat();

    await act(() => openRoute(`/spot/${id}?date=2027-07-17`));

    expect(await screen.findByRole('heading', { name: 'Saturday, 13–17' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
    expect(getRoute()).toBe(`/spot/${id}?date=2027-07-17`);
  });

  it('gives the linked spot to the other tabs', async () => {
    const { getRoute } = await openTorboleChat();
    await act(() => openRoute(`/spot/${walchensee.id}`));
    await screen.findByRole('heading', { name: 'Walchensee' });

    await pressTab('Chat');

    expect(await screen.findByText(/conditions at Walchensee/)).toBeOnTheScreen();
    expect(getRoute()).toBe(`/spot/${walchensee.id}/chat`);
  });

  it('returns to the first spot on "Back"', async () => {
    const { getRoute } = await openTorboleChat();
    await act(() => openRoute(`/spot/${walchensee.id}`));
    await screen.findByRole('heading', { name: 'Walchensee' });

    await pressButton('Back');

    expect(getRoute()).toBe(`/spot/${torbole.id}/chat`);
  });
});
