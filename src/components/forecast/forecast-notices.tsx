import ClockAlert from 'lucide-react-native/icons/clock-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AddSpotButton } from '@/components/search/add-spot-button';
import { Text } from '@/components/ui/content/text';
import { Banner } from '@/components/ui/feedback/banner';
import { Card } from '@/components/ui/layout/card';
import { getEpochMs, HOUR_MS } from '@/domain/time/time';
import { useFormatters } from '@/hooks/app/use-formatters';

import type { SpotForecast } from './forecast-types';

/** The server refreshes hourly, so at this age several refreshes in a row have failed. */
const STALE_FORECAST_AGE_MS = 3 * HOUR_MS;

interface ForecastNoticesProps {
  forecast: SpotForecast;
  fetchedAtMs: number;
}

/** Reasons to trust the forecast less than usual. */
export function ForecastNotices({
  forecast: { spot, updatedAt },
  fetchedAtMs,
}: ForecastNoticesProps): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();

  if (spot.status === 'catalogue') {
    return (
      <Card>
        <View>
          <Text role="heading" variant="subheading">
            {t('forecast.catalogue.title')}
          </Text>
          <Text color="textSecondary">{t('forecast.catalogue.message')}</Text>
        </View>
        <AddSpotButton spot={spot} />
      </Card>
    );
  }

  return (
    <>
      {updatedAt !== null && fetchedAtMs - getEpochMs(updatedAt) > STALE_FORECAST_AGE_MS && (
        <Banner
          tone="info"
          icon={ClockAlert}
          title={t('forecast.stale.title', { age: formatAge(updatedAt) })}
          detail={t('forecast.stale.message')}
        />
      )}
      {spot.status === 'estimating' && (
        <Banner
          tone="info"
          icon={Hourglass}
          title={t('search.statuses.estimating')}
          detail={t('forecast.estimating.message')}
        />
      )}
    </>
  );
}
