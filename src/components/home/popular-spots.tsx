import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/list';
import { SectionHeader } from '@/components/ui/section-header';
import { useSpotSearch } from '@/hooks/use-spot-search';

import { SpotFollowRow } from './spot-follow-row';

export function PopularSpots(): ReactNode {
  const { t } = useTranslation();
  const { data: spots = [] } = useSpotSearch({ status: 'ready', sort: 'popular', limit: 4 });
  if (spots.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('home.empty.popular')} />
      <ListGroup>
        {spots.map((spot) => (
          <SpotFollowRow key={spot.id} spot={spot} />
        ))}
      </ListGroup>
    </>
  );
}
