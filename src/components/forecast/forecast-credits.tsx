import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/content/text';
import { TextLink } from '@/components/ui/controls/text-link';
import { WebLink } from '@/components/ui/controls/web-link';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/app/use-formatters';

import type { SpotForecast } from './forecast-types';
import { WeatherCredit } from './weather-credit';

interface ForecastCreditsProps {
  forecast: SpotForecast;
  isAiSummary: boolean;
}

export function ForecastCredits({
  forecast: { source, tide, updatedAt },
  isAiSummary,
}: ForecastCreditsProps): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const sentences = [
    updatedAt && t('forecast.credits.updated', { age: formatAge(updatedAt) }),
    tide &&
      t('forecast.credits.tide', { credit: tide.station.credit, license: tide.station.license }),
    isAiSummary && t('forecast.credits.aiSummary'),
  ];

  return (
    <View style={styles.credits}>
      <Text variant="note" color="textSecondary">
        <Text variant="noteStrong">{t('forecast.credits.disclaimerTitle')}</Text>{' '}
        {t('forecast.credits.disclaimer')}
      </Text>
      <Text variant="note" color="textSecondary">
        {sentences.filter(Boolean).join(' ')}
      </Text>
      <WeatherCredit source={source}>
        {tide && <WebLink label={t('forecast.credits.tideLink')} url={tide.station.url} />}
        <TextLink
          isSmall
          label={t('legal.credits.title')}
          onPress={() => {
            router.navigate('/legal/credits');
          }}
        />
      </WeatherCredit>
    </View>
  );
}

const styles = StyleSheet.create({
  credits: { gap: SPACING.md, paddingHorizontal: SPACING.xs, paddingTop: SPACING.md },
});
