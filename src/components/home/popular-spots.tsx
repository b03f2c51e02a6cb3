import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/layout/list';
import { SectionHeader } from '@/components/ui/layout/section-header';
import { useSpotSearch } from '@/hooks/spots/use-spot-search';

import { SpotFollowRow } from './spot-follow-row';

const SUGGESTION_COUNT = 4;
/** Suggestions end at the free plan's follow limit. */
const MAX_FOLLOW_COUNT = 3;

export function PopularSpots({ followedSpotIds }: { followedSpotIds: string[] }): ReactNode {
  const { t } = useTranslation();
  const isEnabled = followedSpotIds.length < MAX_FOLLOW_COUNT;
  const { data = [] } = useSpotSearch(
    { status: 'ready', sort: 'popular', limit: SUGGESTION_COUNT },
    { isEnabled },
  );
  const spots = data.filter(({ id }) => !followedSpotIds.includes(id));

  if (!isEnabled || spots.length === 0) return null;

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
