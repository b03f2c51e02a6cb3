import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Scene } from '@/components/scene/scene';
import { PressableCard } from '@/components/ui/layout/card';
import { ListRow } from '@/components/ui/layout/list';
import { SIZES } from '@/constants/theme';
import { useSession } from '@/hooks/account/use-session';
import { useSettings } from '@/hooks/app/use-settings';
import { useIsLargeText } from '@/hooks/ui/use-is-large-text';
import { openPaywall } from '@/services/navigation';

export function GetProCard(): ReactNode {
  const { t } = useTranslation();
  const { user } = useSession();
  const { sport } = useSettings();
  const isLargeText = useIsLargeText();
  if (user?.isPro) return null;

  return (
    <PressableCard isFlush style={styles.card} onPress={openPaywall}>
      {!isLargeText && (
        <Scene
          scene={{ sky: 'clear', waterType: 'lake', otter: sport }}
          height={84}
          isAnimated={false}
          style={styles.thumbnail}
        />
      )}
      <View style={styles.row}>
        <ListRow
          hasChevron
          title={t('billing.card.title')}
          titleVariant="subheading"
          subtitle={t('billing.card.subtitle')}
        />
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  thumbnail: { width: '34%', maxWidth: 125, borderBottomWidth: 0, borderRightWidth: SIZES.outline },
  row: { flex: 1 },
});
