import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SPOT_TAB_TOP_PADDING } from '@/components/spot/spot-tab';
import { EmptyState } from '@/components/ui/feedback/empty-state';
import { QueryErrorState } from '@/components/ui/feedback/query-error-state';
import { Skeleton, SkeletonBlock } from '@/components/ui/feedback/skeleton';
import { SPACING } from '@/constants/theme';
import type { Chat } from '@/domain/community/chat';
import { CALM_SCENE } from '@/domain/forecast/scene';
import { useCurrentSpot } from '@/hooks/spots/use-current-spot';

/** Replaces the list while the chat is loading, failed to load or is empty. */
export function ChatPlaceholder({ query }: { query: UseQueryResult<Chat> }): ReactNode {
  const { t } = useTranslation();
  const { name, waterType } = useCurrentSpot();

  if (query.isPending) {
    return (
      <View style={styles.skeleton}>
        <Skeleton>
          <SkeletonBlock width="78%" height={80} />
          <SkeletonBlock width="55%" height={58} />
          <View style={styles.ownMessage}>
            <SkeletonBlock width="60%" height={54} />
          </View>
          <SkeletonBlock width="72%" height={80} />
        </Skeleton>
      </View>
    );
  }

  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {query.data ? (
        <EmptyState
          title={t('chat.empty.title')}
          message={t('chat.empty.message', { spot: name })}
          scene={{ ...CALM_SCENE, waterType }}
        />
      ) : (
        <QueryErrorState query={query} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden', paddingBottom: SPACING.sm },
  ownMessage: { alignItems: 'flex-end' },
  scroller: { marginHorizontal: -SPACING.gutter },
  content: { padding: SPACING.gutter, paddingTop: SPOT_TAB_TOP_PADDING },
});
