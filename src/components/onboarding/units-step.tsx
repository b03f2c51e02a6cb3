import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Scene } from '@/components/scene/scene';
import { DisplayControls } from '@/components/settings/display-controls';
import { Text } from '@/components/ui/content/text';
import { Button } from '@/components/ui/controls/button';
import { Card } from '@/components/ui/layout/card';
import { SectionHeader } from '@/components/ui/layout/section-header';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/app/use-formatters';
import { useSettings } from '@/hooks/app/use-settings';

import { StepScreen } from './step-screen';

const EXAMPLE_HOUR = { windKt: 18, gustKt: 23, tempC: 24 };

export function UnitsStep(): ReactNode {
  const { t } = useTranslation();

  return (
    <StepScreen
      stepNumber={3}
      title={t('onboarding.units.title')}
      message={t('onboarding.units.message')}
      footer={
        <Button
          label={t('common.actions.continue')}
          onPress={() => {
            router.navigate('/onboarding/location');
          }}
        />
      }
    >
      <Card>
        <DisplayControls />
      </Card>
      <SectionHeader title={t('onboarding.units.example')} />
      <UnitsPreview />
    </StepScreen>
  );
}

function UnitsPreview(): ReactNode {
  const { t } = useTranslation();
  const { sport } = useSettings();
  const { formatWind, formatTemp } = useFormatters();
  const metrics = [
    { label: t('forecast.metrics.wind'), value: formatWind(EXAMPLE_HOUR.windKt) },
    { label: t('forecast.metrics.gusts'), value: formatWind(EXAMPLE_HOUR.gustKt) },
    { label: t('forecast.metrics.air'), value: formatTemp(EXAMPLE_HOUR.tempC) },
  ];

  return (
    <Card isFlush>
      <Scene scene={{ sky: 'clear', waterType: 'sea', otter: sport }} />
      <View style={styles.metrics}>
        {metrics.map(({ label, value }) => (
          <View key={label} accessible style={styles.metric}>
            <Text variant="label" color="textSecondary">
              {label}
            </Text>
            <Text variant="metric">{value}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  metrics: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md, padding: SPACING.gutter },
  metric: { flexGrow: 1, gap: SPACING.xxs },
});
