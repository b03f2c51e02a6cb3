import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AnswerCard } from '@/components/ui/content/answer-card';
import { Button } from '@/components/ui/controls/button';
import { ButtonRow } from '@/components/ui/controls/button-row';
import { EmptyState } from '@/components/ui/feedback/empty-state';
import { ErrorState } from '@/components/ui/feedback/error-state';
import type { QueryStatus } from '@/components/ui/feedback/query-banner';
import type { HomeOutlook } from '@/domain/forecast/home-outlook';
import type { ApiSchemas } from '@/services/api/api-client';
import { openSearch } from '@/services/navigation';

import { BestWindowCard } from './best-window-card';

export type Outlook = HomeOutlook<ApiSchemas['Follow'], ApiSchemas['SessionWindow']>;

function openRecommend(): void {
  router.navigate('/recommend');
}

export function OutlookCard({
  outlook,
  query,
}: {
  outlook: Outlook;
  query: QueryStatus;
}): ReactNode {
  const { t } = useTranslation();
  if (outlook.kind === 'window')
    return <BestWindowCard follow={outlook.follow} window={outlook.window} />;

  const texts = {
    title: t(`home.${outlook.kind}.title`),
    message: t(`home.${outlook.kind}.message`),
  };
  switch (outlook.kind) {
    case 'empty':
      return (
        <EmptyState {...texts} scene={null}>
          <ButtonRow>
            <Button label={t('home.search')} icon={Search} onPress={openSearch} />
            <Button
              label={t('home.recommend')}
              icon={Compass}
              variant="secondary"
              onPress={openRecommend}
            />
          </ButtonRow>
        </EmptyState>
      );
    case 'noWindow':
      return (
        <AnswerCard {...texts} answer="noWindow" tag={t('home.noWindow.tag')}>
          <Button
            label={t('home.noWindow.action')}
            icon={Compass}
            variant="secondary"
            onPress={openRecommend}
          />
        </AnswerCard>
      );
    case 'expired':
      return (
        <ErrorState
          {...texts}
          scene={null}
          onRetry={() => void query.refetch()}
          isRetrying={query.isFetching}
        />
      );
    case 'pending':
    case 'ungraded':
      return <EmptyState {...texts} scene={null} />;
  }
}
