import Wind from 'lucide-react-native/icons/wind';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/controls/button';
import { FieldError } from '@/components/ui/controls/field-error';
import { ListGroup } from '@/components/ui/layout/list';
import { getAuthorName } from '@/domain/community/author-name';
import { useSession } from '@/hooks/account/use-session';
import type { ReportsQuery, WindReport } from '@/hooks/reports/use-reports';
import { getErrorText } from '@/services/error-text';

import { NoticeCard, SectionFallback } from './notice-card';
import { ReportRow } from './report-row';

export function RecentReports({ query }: { query: ReportsQuery }): ReactNode {
  const { t } = useTranslation();
  const { user } = useSession();

  function describeAuthor({ author }: WindReport): string {
    if (user && author?.id === user.id) return t('common.authors.own');
    return getAuthorName(author, t);
  }

  if (!query.data) return <SectionFallback query={query} />;
  if (query.data.length === 0) {
    return (
      <NoticeCard
        icon={Wind}
        title={t('report.list.emptyTitle')}
        message={t('report.list.emptyMessage')}
      />
    );
  }

  return (
    <>
      <ListGroup>
        {query.data.map((report) => (
          <ReportRow key={report.id} report={report} authorName={describeAuthor(report)} />
        ))}
      </ListGroup>
      {query.isFetchNextPageError && <FieldError message={getErrorText(query.error, t)} />}
      {query.hasNextPage && (
        <Button
          variant="secondary"
          label={t('report.list.older')}
          isLoading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </>
  );
}
