import type { UseQueryResult } from '@tanstack/react-query';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconCircle } from '@/components/ui/content/icon-circle';
import { RetryLink } from '@/components/ui/feedback/retry-link';
import { Skeleton, SkeletonBlock } from '@/components/ui/feedback/skeleton';
import { ListRow } from '@/components/ui/layout/list';
import { SPACING } from '@/constants/theme';
import { getErrorText } from '@/services/error-text';
import { openSearch } from '@/services/navigation';

/** Replaces the spot rows when there are none: empty, failed or loading. */
export function FollowsFallback({ query }: { query: UseQueryResult }): ReactNode {
  const { t } = useTranslation();

  if (query.data) {
    return (
      <ListRow
        title={t('alerts.noFollows.title')}
        titleVariant="strong"
        subtitle={t('alerts.noFollows.subtitle')}
        leading={<IconCircle icon={Heart} />}
        onPress={openSearch}
      />
    );
  }

  if (query.error) {
    return (
      <ListRow
        title={t('alerts.loadFailed')}
        titleVariant="strong"
        subtitle={getErrorText(query.error, t)}
      >
        <RetryLink query={query} />
      </ListRow>
    );
  }

  return (
    <View style={styles.skeleton}>
      <Skeleton>
        <SkeletonBlock height={28} />
        <SkeletonBlock height={28} />
      </Skeleton>
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { padding: SPACING.gutter },
});
