import { screen, waitFor } from '@testing-library/react-native';

import { STUB_SPOTS } from '../../../dev/stub-server/spots';
import { findChart } from '../../../test/forecast-app';
import { pressButton } from '../../../test/press-controls';
import { renderApp } from '../../../test/render-app';

/** Withholds the first response to `GET /follows` until `releaseResponse` is called. */
function delayFirstFollowList() {
  const sendRequest = globalThis.fetch;
  const network = { releaseResponse: undefined, isFollowSaved: false };
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (request, options) => {
    const response = await sendRequest(request, options);
    if (request.method === 'PUT') network.isFollowSaved = true;
    if (request.url.includes('/follows?') && !network.releaseResponse) {
      await new Promise((resolve) => (network.releaseResponse = resolve));
    }
    return response;
  });
  return network;
}

afterEach(() => jest.restoreAllMocks());

it('shows a follow that is saved while the first list of follows is loading', async () => {
  const network = delayFirstFollowList();
  await renderApp({ route: `/spot/${STUB_SPOTS.torbole.id}` });
  await findChart();
  await waitFor(() => expect(network.releaseResponse).toBeDefined());

  await pressButton('Follow Torbole');
  await waitFor(() => expect(network.isFollowSaved).toBe(true));
  network.releaseResponse();
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /^Torbole\. / })).toBeOnTheScreen();
});
