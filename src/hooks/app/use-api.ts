import { createContext, use } from 'react';

import type { ApiClient } from '@/services/api/api-client';

export const ApiContext = createContext<ApiClient | null>(null);

export function useApi(): ApiClient {
  const api = use(ApiContext);
  if (!api) throw new Error('useApi requires an ApiContext provider');
  return api;
}
