import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SpotTab } from '@/components/spot/spot-tab';
import { EmptyState } from '@/components/ui/feedback/empty-state';
import { QueryBanner } from '@/components/ui/feedback/query-banner';
import { QueryErrorState } from '@/components/ui/feedback/query-error-state';
import { ListSkeleton } from '@/components/ui/feedback/skeleton';
import { ListGroup } from '@/components/ui/layout/list';
import { SectionHeader } from '@/components/ui/layout/section-header';
import { DETAIL_FIELDS, type DetailField } from '@/domain/community/spot-details';
import { CALM_SCENE } from '@/domain/forecast/scene';
import { useRequireSignIn } from '@/hooks/account/use-require-sign-in';
import { useSpotDetails } from '@/hooks/community/use-spot-details';
import { useCurrentSpot } from '@/hooks/spots/use-current-spot';

import { getCurrentDetail } from './current-detail';
import { DetailRow } from './detail-row';

export function InfoScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, isTidal, waterType } = useCurrentSpot();
  const query = useSpotDetails(id);
  const requireSignIn = useRequireSignIn();
  const fields = DETAIL_FIELDS.filter((field) => field !== 'tide' || isTidal);
  const list = query.data;

  function openEditor(field: DetailField): void {
    requireSignIn('details', () => {
      router.navigate({ pathname: '/spot-detail/edit', params: { id, field } });
    });
  }

  function openHistory(field: DetailField): void {
    router.navigate({ pathname: '/spot-detail/history', params: { id, field } });
  }

  if (!list && query.isError) {
    return (
      <SpotTab>
        <QueryErrorState query={query} />
      </SpotTab>
    );
  }

  return (
    <SpotTab onRefresh={query.refetch}>
      <QueryBanner query={query} />
      {list?.details.every(({ value }) => !value) ? (
        <EmptyState
          scene={{ ...CALM_SCENE, waterType }}
          title={t('details.empty.title')}
          message={t('details.empty.message')}
        />
      ) : (
        <SectionHeader isFirst title={t('details.title')} note={t('details.note')} />
      )}
      {list ? (
        <ListGroup>
          {fields.map((field) => (
            <DetailRow
              key={field}
              detail={getCurrentDetail(list, field)}
              onEdit={openEditor}
              onOpenHistory={openHistory}
            />
          ))}
        </ListGroup>
      ) : (
        <ListSkeleton rowCount={fields.length} />
      )}
    </SpotTab>
  );
}
