import type { ReactNode } from 'react';

import { FollowButton } from '@/components/follows/follow-button';
import { ListRow } from '@/components/ui/layout/list';
import { useFormatters } from '@/hooks/app/use-formatters';
import type { ApiSchemas } from '@/services/api/api-client';
import { openSpot } from '@/services/navigation';

interface SpotFollowRowProps {
  spot: ApiSchemas['Spot'];
  leading?: ReactNode;
}

export function SpotFollowRow({ spot, leading }: SpotFollowRowProps): ReactNode {
  const { formatSpotRegion } = useFormatters();

  return (
    <ListRow
      title={spot.name}
      titleVariant="subheading"
      subtitle={formatSpotRegion(spot)}
      leading={leading}
      action={<FollowButton spot={spot} />}
      onPress={() => {
        openSpot(spot.id);
      }}
    />
  );
}
