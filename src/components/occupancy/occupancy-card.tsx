import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Scene } from '@/components/scene/scene';
import { Card } from '@/components/ui/card';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { findMostCommonSport } from '@/domain/occupancy';
import { useCurrentSpot } from '@/hooks/use-current-spot';
import type { Occupancy } from '@/hooks/use-occupancy';

interface OccupancyCardProps {
  /** Undefined while it loads. */
  occupancy: Occupancy | undefined;
  children: ReactNode;
}

export function OccupancyCard({ occupancy, children }: OccupancyCardProps): ReactNode {
  const { waterType } = useCurrentSpot();
  const sport = occupancy && findMostCommonSport(occupancy.countsBySport);

  return (
    <Card isFlush>
      <Scene scene={{ sky: 'clear', waterType, otter: sport ?? 'floating' }} />
      <View style={styles.body}>
        {occupancy ? (
          <CountHeading count={occupancy.checkInCount} />
        ) : (
          <Skeleton>
            <SkeletonBlock width="70%" height={34} />
            <SkeletonBlock width="55%" height={18} />
          </Skeleton>
        )}
        {children}
      </View>
    </Card>
  );
}

function CountHeading({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();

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
