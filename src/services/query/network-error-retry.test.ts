import { onlineManager, QueryClient, QueryObserver } from '@tanstack/react-query';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { createNetworkError, createResponseError } from '../api/api-error';
import { startNetworkErrorRetry } from './network-error-retry';

function mountQuery(queryFn: () => Promise<unknown>) {
  const queryClient = new QueryClient();
  startNetworkErrorRetry(queryClient);
  const observer = new QueryObserver(queryClient, {
    queryKey: ['spot'],
    queryFn,
    retry: false,
    networkMode: 'always',
  });
  observer.subscribe(() => undefined);
  return observer;
}

beforeEach(() => vi.useFakeTimers());

afterEach(() => {
  vi.useRealTimers();
  onlineManager.setOnline(true);
});

it('refetches every 10 s until the server responds', async () => {
  const queryFn = vi
    .fn()
    .mockRejectedValueOnce(createNetworkError('timeout'))
    .mockRejectedValueOnce(createNetworkError('timeout'))
    .mockResolvedValue('Torbole');
  const observer = mountQuery(queryFn);

  await vi.advanceTimersByTimeAsync(20_000);

  expect(observer.getCurrentResult()).toMatchObject({ data: 'Torbole', error: null });
});

it('does not repeat a request that the server refused', async () => {
  const queryFn = vi.fn().mockRejectedValue(createResponseError(429, { code: 'rate_limited' }));
  mountQuery(queryFn);

  await vi.advanceTimersByTimeAsync(60_000);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

it('does not refetch while offline', async () => {
  const queryFn = vi.fn().mockRejectedValue(createNetworkError('timeout'));
  mountQuery(queryFn);
  onlineManager.setOnline(false);

  await vi.advanceTimersByTimeAsync(60_000);

  expect(queryFn).toHaveBeenCalledTimes(1);
});
