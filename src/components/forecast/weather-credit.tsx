import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/content/text';
import { WebLink } from '@/components/ui/controls/web-link';
import { SPACING } from '@/constants/theme';

import type { SpotForecast } from './forecast-types';

interface WeatherCreditProps {
  source: SpotForecast['source'];
  /** Further links on the same line. */
  children?: ReactNode;
}

/** The weather source's licence requires this credit beside every display of its data. */
export function WeatherCredit({ source, children }: WeatherCreditProps): ReactNode {
  const { t } = useTranslation();
  const label = t('forecast.credits.weather', { name: source.name });

  return (
    <View style={styles.credit}>
      {source.url === null ? (
        <Text variant="note" color="textSecondary" style={styles.text}>
          {label}
        </Text>
      ) : (
        <WebLink label={label} url={source.url} />
      )}
      {source.license && <WebLink label={source.license.name} url={source.license.url} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  credit: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.gutter,
  },
  text: { width: '100%' },
});
