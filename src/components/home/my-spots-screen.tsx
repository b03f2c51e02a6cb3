import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FeedbackPrompts } from '@/components/report/feedback-prompts';
import { SceneScreen } from '@/components/scene/scene-screen';
import { QueryBanner } from '@/components/ui/feedback/query-banner';
import { QueryErrorState } from '@/components/ui/feedback/query-error-state';
import { Skeleton, SkeletonBlock } from '@/components/ui/feedback/skeleton';
import { Card } from '@/components/ui/layout/card';
import { getHomeOutlook } from '@/domain/forecast/home-outlook';
import {
  CALM_SCENE,
  deriveScene,
  ERROR_SCENE,
  NIGHT_SCENE,
  type SceneSpec,
} from '@/domain/forecast/scene';
import { getLocalDate } from '@/domain/time/local-time';
import { useNowMs } from '@/hooks/app/use-now-ms';
import { useFollows } from '@/hooks/spots/use-follows';

import { FollowList } from './follow-list';
import { OutlookCard, type Outlook } from './outlook-card';
import { PopularSpots } from './popular-spots';

function getOutlookScene(outlook: Outlook, nowMs: number): SceneSpec {
  if (outlook.kind === 'window') {
    return deriveScene({ waterType: outlook.follow.spot.waterType, window: outlook.window });
  }
  if (outlook.kind === 'noWindow') {
    const { spot, days } = outlook.follow;
    const today = getLocalDate(nowMs, spot.timeZone);
    return deriveScene({ waterType: spot.waterType, day: days.find(({ date }) => date === today) });
  }
  return outlook.kind === 'expired' ? NIGHT_SCENE : CALM_SCENE;
}

export function MySpotsScreen(): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const query = useFollows();

  if (!query.data) {
    return (
      <SceneScreen title={t('home.title')} scene={query.isError ? ERROR_SCENE : CALM_SCENE}>
        {query.isError ? <QueryErrorState query={query} scene={null} /> : <MySpotsSkeleton />}
      </SceneScreen>
    );
  }

  const outlook = getHomeOutlook(query.data, nowMs);
  return (
    <SceneScreen
      title={t('home.title')}
      scene={getOutlookScene(outlook, nowMs)}
      banner={<QueryBanner query={query} />}
      onRefresh={() => query.refetch()}
    >
      <OutlookCard outlook={outlook} query={query} />
      <FeedbackPrompts knownSpots={query.data.follows.map(({ spot }) => spot)} />
      {outlook.kind === 'empty' ? (
        <PopularSpots followedSpotIds={[]} />
      ) : (
        <FollowList followList={query.data} hasUpdateFailed={query.isError} />
      )}
    </SceneScreen>
  );
}

function MySpotsSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Card>
        <SkeletonBlock width="35%" height={20} />
        <SkeletonBlock width="70%" height={34} />
        <SkeletonBlock width="85%" />
      </Card>
      {[0, 1, 2].map((index) => (
        <Card key={index}>
          <SkeletonBlock width="40%" />
          <SkeletonBlock height={44} />
        </Card>
      ))}
    </Skeleton>
  );
}
