import type { ReactNode } from 'react';

import { SpotTab } from '@/components/spot/spot-tab';

import { ForecastSkeleton } from './forecast-skeleton';

export function ForecastScreen(): ReactNode {
  return (
    <SpotTab>
      <ForecastSkeleton />
    </SpotTab>
  );
}
