import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Scene } from '@/components/scene/scene';
import { Text } from '@/components/ui/content/text';
import { RetryLink } from '@/components/ui/feedback/retry-link';
import { Skeleton, SkeletonBlock } from '@/components/ui/feedback/skeleton';
import { Card } from '@/components/ui/layout/card';
import { SPACING } from '@/constants/theme';
import { findMostCommonSport } from '@/domain/community/occupancy';
import type { Occupancy } from '@/hooks/community/use-occupancy';
import { useCurrentSpot } from '@/hooks/spots/use-current-spot';
import { getErrorText } from '@/services/error-text';

import { CheckInControls } from './check-in-controls';

interface OccupancyCardProps {
  query: UseQueryResult<Occupancy>;
}

export function OccupancyCard({ query }: OccupancyCardProps): ReactNode {
  const { waterType } = useCurrentSpot();
  const sport = query.data && findMostCommonSport(query.data.countsBySport);

  return (
    <Card isFlush>
      <Scene scene={{ sky: 'clear', waterType, otter: sport ?? 'floating' }} />
      <View style={styles.body}>
        <CountHeading query={query} />
        <CheckInControls />
      </View>
    </Card>
  );
}

function CountHeading({ query }: OccupancyCardProps): ReactNode {
  const { t } = useTranslation();

  if (query.isPending) {
    return (
      <Skeleton>
        <SkeletonBlock width="70%" height={34} />
        <SkeletonBlock width="55%" height={18} />
      </Skeleton>
    );
  }

  if (query.isLoadingError) {
    return (
      <View style={styles.texts}>
        <Text role="heading" variant="title">
          {t('occupancy.errorTitle')}
        </Text>
        <Text color="textSecondary">{getErrorText(query.error, t)}</Text>
        <RetryLink query={query} />
      </View>
    );
  }

  const count = query.data.checkInCount;
  return (
    <View style={styles.texts}>
      <Text role="heading" variant="display">
        {count > 0 ? t('occupancy.count', { count }) : t('occupancy.emptyTitle')}
      </Text>
      <Text color="textSecondary">
        {t(count > 0 ? 'occupancy.privacy' : 'occupancy.emptyMessage')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.xl, padding: SPACING.gutter, paddingTop: SPACING.xxl },
  texts: { gap: SPACING.xs },
});
