import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/content/text';
import { ProgressBar } from '@/components/ui/feedback/progress';
import { Card } from '@/components/ui/layout/card';
import { SectionHeader } from '@/components/ui/layout/section-header';
import { SPACING } from '@/constants/theme';
import { SPORTS } from '@/domain/account/sport';
import type { Occupancy } from '@/hooks/community/use-occupancy';

export function SportCounts({ occupancy }: { occupancy: Occupancy }): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <SectionHeader title={t('occupancy.bySport')} />
      <Card>
        {SPORTS.map((sport) => {
          const count = occupancy.countsBySport[sport];
          const name = t(`common.sports.${sport}`);
          const color = count > 0 ? 'text' : 'textSecondary';

          return (
            <View key={sport} accessible aria-label={`${name}: ${count}`} style={styles.row}>
              <View style={styles.texts}>
                <Text variant="strong" color={color}>
                  {name}
                </Text>
                <Text variant="metric" color={color}>
                  {count}
                </Text>
              </View>
              <ProgressBar fraction={count / occupancy.checkInCount} />
            </View>
          );
        })}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xxs },
  texts: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between' },
});
