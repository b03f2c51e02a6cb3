import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RatingPrompts } from '@/components/report/rating-prompts';
import { SpotTab } from '@/components/spot/spot-tab';
import { Banner } from '@/components/ui/feedback/banner';
import { QueryBanner } from '@/components/ui/feedback/query-banner';
import { useOccupancy } from '@/hooks/community/use-occupancy';
import { useCurrentSpot } from '@/hooks/spots/use-current-spot';

import { OccupancyCard } from './occupancy-card';
import { SportCounts } from './sport-counts';

export function OccupancyScreen(): ReactNode {
  const { t } = useTranslation();
  const spot = useCurrentSpot();
  const query = useOccupancy(spot.id);
  const occupancy = query.data;

  return (
    <SpotTab onRefresh={() => query.refetch()}>
      <QueryBanner query={query} />
      <RatingPrompts onlySpotId={spot.id} />
      <OccupancyCard query={query} />
      {occupancy && occupancy.checkInCount > 0 && <SportCounts occupancy={occupancy} />}
      <Banner
        tone="info"
        icon={LifeBuoy}
        title={t('occupancy.safety.title')}
        detail={t('occupancy.safety.message')}
      />
    </SpotTab>
  );
}
