import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SpotTab } from '@/components/spot/spot-tab';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { QueryBanner } from '@/components/ui/query-banner';
import { QueryErrorState } from '@/components/ui/query-error-state';
import { useCurrentSpot } from '@/hooks/use-current-spot';
import { useOccupancy } from '@/hooks/use-occupancy';

import { CheckInControls } from './check-in-controls';
import { OccupancyCard } from './occupancy-card';
import { SportCounts } from './sport-counts';

export function OccupancyScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useOccupancy(useCurrentSpot().id);
  const occupancy = query.data;

  return (
    <SpotTab onRefresh={() => query.refetch()}>
      <QueryBanner query={query} />
      {query.isLoadingError ? (
        <>
          <QueryErrorState query={query} />
          <Card>
            <CheckInControls />
          </Card>
        </>
      ) : (
        <OccupancyCard occupancy={occupancy}>
          <CheckInControls />
        </OccupancyCard>
      )}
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
