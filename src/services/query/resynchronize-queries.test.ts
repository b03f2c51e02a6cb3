import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { expect, it, onTestFinished, vi } from 'vitest';

import { resynchronizeQueries } from './resynchronize-queries';

it('follows a running first fetch with one more fetch for any number of calls', async () => {
  const queryClient = new QueryClient();
  const queryKey = ['chat'];
  const queryFn = vi.fn().mockResolvedValueOnce('stale').mockResolvedValue('current');
  onTestFinished(new QueryObserver(queryClient, { queryKey, queryFn }).subscribe(vi.fn()));

  await Promise.all([1, 2, 3].map(() => resynchronizeQueries(queryClient, queryKey)));

  expect(queryClient.getQueryData(queryKey)).toBe('current');
  expect(queryFn).toHaveBeenCalledTimes(2);
});
