import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SpotTab } from '@/components/spot/spot-tab';
import { Banner } from '@/components/ui/feedback/banner';
import { QueryBanner } from '@/components/ui/feedback/query-banner';
import { ListGroup } from '@/components/ui/layout/list';
import { SectionHeader } from '@/components/ui/layout/section-header';
import { useIsOnline } from '@/hooks/app/use-is-online';
import { useSettings } from '@/hooks/app/use-settings';
import { useRatings } from '@/hooks/reports/use-ratings';
import { useQueueEntries } from '@/hooks/reports/use-report-queue';
import { useReports } from '@/hooks/reports/use-reports';
import { useCurrentSpot } from '@/hooks/spots/use-current-spot';

import { QueueEntryRow } from './queue-entry-row';
import { RatingList } from './rating-list';
import { RecentReports } from './recent-reports';
import { ReportForm } from './report-form';

export function ReportScreen(): ReactNode {
  const { t } = useTranslation();
  const spot = useCurrentSpot();
  const { sport } = useSettings();
  const isOnline = useIsOnline();
  // The tab stays mounted, so enabling its queries is what refreshes them on return.
  const isEnabled = useIsFocused();
  const reportsQuery = useReports(spot.id, { isEnabled });
  const ratingsQuery = useRatings(spot.id, sport, { isEnabled });
  const entries = useQueueEntries(spot.id);
  const queuedCount = entries.filter(({ rejectionReason }) => rejectionReason === null).length;

  return (
    <SpotTab onRefresh={() => Promise.all([reportsQuery.refetch(), ratingsQuery.refetch()])}>
      {!isOnline && (
        <Banner
          tone="offline"
          title={t('ui.offline')}
          detail={
            queuedCount > 0
              ? t('report.queue.count', { count: queuedCount })
              : t('report.queue.offline')
          }
        />
      )}
      <ReportForm key={spot.id} spotId={spot.id} />
      {entries.length > 0 && (
        <ListGroup>
          {entries.map((entry) => (
            <QueueEntryRow key={entry.report.id} entry={entry} />
          ))}
        </ListGroup>
      )}
      <SectionHeader title={t('report.rating.title')} />
      <RatingList query={ratingsQuery} timeZone={spot.timeZone} />
      <SectionHeader title={t('report.list.title')} />
      {isOnline && <QueryBanner query={reportsQuery} />}
      <RecentReports query={reportsQuery} />
    </SpotTab>
  );
}
