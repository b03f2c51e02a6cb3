import { QueryClient } from '@tanstack/react-query';
import createClient from 'openapi-fetch';
import { expect, it, onTestFinished } from 'vitest';

import { STUB_SPOTS } from '../../../dev/stub-server/spots';
import { startStubServer } from '../../../dev/stub-server/stub-server';
import { createChatCache } from './chat-cache';

it('refreshes the author of a message on an older page', async () => {
  const { url, state, close } = await startStubServer();
  onTestFinished(close);
  const spotId = STUB_SPOTS.torbole.id;
  const [oldestMessage] = Array.from({ length: 51 }, () =>
    state.addMessage({ spotId, text: 'Windy' }),
  );
  const queryClient = new QueryClient();
  const cache = createChatCache(createClient({ baseUrl: url }), queryClient, spotId);
  queryClient.setQueryData(cache.queryKey, await cache.fetchChat());
  await cache.loadOlderPage();
  oldestMessage.author = null;

  await cache.refreshAuthors();

  expect(queryClient.getQueryData(cache.queryKey).messages[0].author).toBeNull();
});
