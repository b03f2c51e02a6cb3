import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AdBanner } from '@/components/ads/ad-banner';
import { WeatherCredit } from '@/components/forecast/weather-credit';
import { Button } from '@/components/ui/controls/button';
import { useIsOnline } from '@/hooks/app/use-is-online';
import { useLiveCheckInCounts } from '@/hooks/community/use-live-check-in-counts';
import { useForecastPrefetch } from '@/hooks/spots/use-spot-forecast';
import type { ApiSchemas } from '@/services/api/api-client';
import { openSearch } from '@/services/navigation';

import { FollowCard } from './follow-card';
import { LockedFollows } from './locked-follows';
import { PopularSpots } from './popular-spots';

/** Bounds the background requests and the storage of a Pro user with many follows. */
const MAX_PREFETCH_COUNT = 10;

interface FollowListProps {
  followList: ApiSchemas['FollowList'];
  hasUpdateFailed: boolean;
}

export function FollowList({ followList, hasUpdateFailed }: FollowListProps): ReactNode {
  const { t } = useTranslation();
  const isLive = useIsOnline() && !hasUpdateFailed;
  const activeFollows = followList.follows.filter(({ isLocked }) => !isLocked);
  const spotIds = activeFollows.map(({ spotId }) => spotId);
  useLiveCheckInCounts(spotIds);
  useForecastPrefetch(spotIds.slice(0, MAX_PREFETCH_COUNT));

  return (
    <>
      {activeFollows.map((follow) => (
        <FollowCard
          key={follow.spotId}
          follow={follow}
          checkInCount={isLive ? follow.checkInCount : null}
        />
      ))}
      <LockedFollows follows={followList.follows.filter(({ isLocked }) => isLocked)} />
      <PopularSpots followedSpotIds={spotIds} />
      {/* These two rows also separate the ad from the warning marks on the cards. */}
      <Button
        variant="secondary"
        isCompact
        icon={Search}
        label={t('home.findMore')}
        onPress={openSearch}
      />
      <WeatherCredit source={followList.source} />
      <AdBanner />
    </>
  );
}
