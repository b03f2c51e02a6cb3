import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatusTag } from '@/components/ui/content/status-tag';
import { Text } from '@/components/ui/content/text';
import { Button } from '@/components/ui/controls/button';
import { TextLink } from '@/components/ui/controls/text-link';
import { QueryBanner } from '@/components/ui/feedback/query-banner';
import { QueryErrorState } from '@/components/ui/feedback/query-error-state';
import { ListSkeleton } from '@/components/ui/feedback/skeleton';
import { ListGroup, ListRow } from '@/components/ui/layout/list';
import { Screen } from '@/components/ui/layout/screen';
import { SectionHeader } from '@/components/ui/layout/section-header';
import { SPACING } from '@/constants/theme';
import { useSession } from '@/hooks/account/use-session';
import { useDetailHistory, type SpotDetail } from '@/hooks/community/use-spot-details';
import { useIsLargeText } from '@/hooks/ui/use-is-large-text';

import type { DetailScreenProps } from './detail-route';
import { RevertSheet, type RevertRequest } from './revert-sheet';
import { useDetailHeader } from './use-detail-header';
import { useDetailTexts } from './use-detail-texts';

export function DetailHistoryScreen({ params }: DetailScreenProps): ReactNode {
  const { t } = useTranslation();
  const header = useDetailHeader(params);
  const query = useDetailHistory(params);

  return (
    <Screen {...header} onRefresh={query.refetch}>
      <QueryBanner query={query} />
      <SectionHeader title={t('details.actions.history')} />
      {query.data && (
        <RevisionList params={params} revisions={query.data} isComplete={!query.hasNextPage} />
      )}
      {!query.data && (query.isError ? <QueryErrorState query={query} /> : <ListSkeleton />)}
      {query.hasNextPage && (
        <Button
          variant="secondary"
          label={t('details.history.older')}
          onPress={() => void query.fetchNextPage()}
          isLoading={query.isFetchingNextPage}
        />
      )}
    </Screen>
  );
}

interface RevisionListProps extends DetailScreenProps {
  revisions: SpotDetail[];
  isComplete: boolean;
}

function RevisionList({ params, revisions, isComplete }: RevisionListProps): ReactNode {
  const { t } = useTranslation();
  const { user } = useSession();
  const { formatValue, formatByline } = useDetailTexts();
  const isLargeText = useIsLargeText();
  const [request, setRequest] = useState<RevertRequest | null>(null);
  const baseRevision = revisions[0]?.revision ?? 0;
  const initialEntry = {
    revision: 0,
    text: formatValue({ field: params.field, value: null }),
    byline: t('details.history.initial'),
  };
  const entries = revisions.map((detail) => ({
    revision: detail.revision,
    text: formatValue(detail),
    byline: formatByline(detail),
  }));

  return (
    <>
      <ListGroup>
        {(isComplete ? [...entries, initialEntry] : entries).map(({ revision, text, byline }) => (
          <ListRow
            key={revision}
            title={text}
            titleColor={revision === 0 ? 'textSecondary' : 'text'}
          >
            <View style={isLargeText ? styles.stackedFooter : styles.footer}>
              <Text variant="note" color="textSecondary" style={!isLargeText && styles.byline}>
                {byline}
              </Text>
              {revision === baseRevision && (
                <StatusTag label={t('details.history.current')} fill="windArea" />
              )}
              {revision !== baseRevision && user?.isModerator && (
                <TextLink
                  isSmall
                  icon={Undo2}
                  label={t('details.history.restore')}
                  aria-label={`${t('details.history.restore')}: ${byline}`}
                  onPress={() => {
                    setRequest({ baseRevision, restoredRevision: revision, text });
                  }}
                  style={!isLargeText && styles.link}
                />
              )}
            </View>
          </ListRow>
        ))}
      </ListGroup>
      {request && user?.isModerator && (
        <RevertSheet
          params={params}
          request={request}
          onClose={() => {
            setRequest(null);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginTop: SPACING.xxs },
  stackedFooter: { alignItems: 'flex-start', gap: SPACING.xs },
  byline: { flex: 1 },
  link: { marginVertical: -SPACING.lg },
});
