import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Scene } from '@/components/scene/scene';
import { IconCircle } from '@/components/ui/content/icon-circle';
import { Text } from '@/components/ui/content/text';
import { PressableCard } from '@/components/ui/layout/card';
import { SPACING } from '@/constants/theme';
import { SPORT_THRESHOLDS_KT, type Sport } from '@/domain/account/sport';
import type { SceneSpec } from '@/domain/forecast/scene';
import { useFormatters } from '@/hooks/app/use-formatters';
import { useTheme } from '@/hooks/ui/use-theme';

const SPORT_SCENES: Record<Sport, SceneSpec> = {
  windsurf: { sky: 'clear', waterType: 'lake', otter: 'windsurf' },
  kitesurf: { sky: 'cloudy', waterType: 'sea', otter: 'kitesurf' },
  wingfoil: { sky: 'clear', waterType: 'lake', otter: 'wingfoil' },
};

/** Keeps the third card in view on a short screen. */
const SCENE_HEIGHT_FRACTION = 0.15;

interface SportCardProps {
  sport: Sport;
  isSelected: boolean;
  onSelect: (sport: Sport) => void;
}

export function SportCard({ sport, isSelected, onSelect }: SportCardProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatWind } = useFormatters();
  const { height } = useWindowDimensions();

  return (
    <PressableCard
      isFlush
      role="radio"
      aria-checked={isSelected}
      onPress={() => {
        onSelect(sport);
      }}
    >
      <Scene
        scene={SPORT_SCENES[sport]}
        height={Math.round(height * SCENE_HEIGHT_FRACTION)}
        isAnimated={isSelected}
      />
      <View style={[styles.caption, isSelected && { backgroundColor: colors.accent }]}>
        <View style={styles.texts}>
          <Text variant="heading" color={isSelected ? 'onAccent' : 'text'}>
            {t(`common.sports.${sport}`)}
          </Text>
          <Text variant="note" color={isSelected ? 'onAccent' : 'textSecondary'}>
            {t('onboarding.sport.threshold', { wind: formatWind(SPORT_THRESHOLDS_KT[sport]) })}
          </Text>
        </View>
        {isSelected ? (
          <IconCircle size={26} icon={Check} fill="onAccent" color="accent" />
        ) : (
          <IconCircle size={26} fill="card" />
        )}
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.gutter,
    paddingRight: SPACING.xl,
    paddingVertical: SPACING.md,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
