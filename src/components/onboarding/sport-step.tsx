import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/controls/button';
import { SPACING } from '@/constants/theme';
import { SPORTS, type Sport } from '@/domain/account/sport';
import { useSettings } from '@/hooks/app/use-settings';
import { useUpdateSettings } from '@/hooks/app/use-update-settings';
import { playSelectionHaptic } from '@/services/haptics';

import { SportCard } from './sport-card';
import { StepScreen } from './step-screen';

export function SportStep(): ReactNode {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();

  function selectSport(sport: Sport): void {
    playSelectionHaptic();
    updateSettings({ sport });
  }

  return (
    <StepScreen
      stepNumber={2}
      title={t('onboarding.sport.title')}
      message={t('onboarding.sport.message')}
      footer={
        <Button
          label={t('common.actions.continue')}
          onPress={() => {
            router.navigate('/onboarding/units');
          }}
        />
      }
    >
      <View role="radiogroup" aria-label={t('settings.sport')} style={styles.cards}>
        {SPORTS.map((sport) => (
          <SportCard
            key={sport}
            sport={sport}
            isSelected={sport === settings.sport}
            onSelect={selectSport}
          />
        ))}
      </View>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.xl },
});
