import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SpotStatusTag } from '@/components/spot/spot-status-tag';
import { ListRow } from '@/components/ui/layout/list';
import { useFormatters } from '@/hooks/app/use-formatters';
import type { ApiSchemas } from '@/services/api/api-client';

interface SpotRowProps {
  spot: ApiSchemas['Spot'];
  isFollowed: boolean;
  onSelect: (spot: ApiSchemas['Spot']) => void;
}

export function SpotRow({ spot, isFollowed, onSelect }: SpotRowProps): ReactNode {
  const { t } = useTranslation();
  const region = useFormatters().formatSpotRegion(spot);
  const subtitle = isFollowed ? t('search.following', { region }) : region;
  const status = t(`search.statuses.${spot.status}`);

  return (
    <ListRow
      aria-label={`${spot.name}, ${subtitle}, ${status}`}
      title={spot.name}
      titleVariant="subheading"
      subtitle={subtitle}
      trailing={<SpotStatusTag status={spot.status} />}
      onPress={() => {
        onSelect(spot);
      }}
    />
  );
}
