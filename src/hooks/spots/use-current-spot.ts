import { createContext, use } from 'react';

import type { ApiSchemas } from '@/services/api/api-client';

export const CurrentSpotContext = createContext<ApiSchemas['Spot'] | null>(null);

/** The spot whose tabs are open. The tabs mount only after it has loaded. */
export function useCurrentSpot(): ApiSchemas['Spot'] {
  const spot = use(CurrentSpotContext);
  if (!spot) throw new Error('useCurrentSpot requires a CurrentSpotContext provider');
  return spot;
}
