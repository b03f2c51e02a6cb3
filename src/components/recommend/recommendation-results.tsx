import Wind from 'lucide-react-native/icons/wind';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { WeatherCredit } from '@/components/forecast/weather-credit';
import { Text } from '@/components/ui/content/text';
import { Button } from '@/components/ui/controls/button';
import { EmptyState } from '@/components/ui/feedback/empty-state';
import { ErrorState } from '@/components/ui/feedback/error-state';
import { QueryErrorState } from '@/components/ui/feedback/query-error-state';
import { ListSkeleton } from '@/components/ui/feedback/skeleton';
import { ListGroup } from '@/components/ui/layout/list';
import { RADIUS_OPTIONS_KM } from '@/domain/map/recommendation';
import { useAppServices } from '@/hooks/app/use-app-services';
import { useFormatters } from '@/hooks/app/use-formatters';
import type { Recommendation, RecommendationsQuery } from '@/hooks/spots/use-recommendations';

import { RecommendationRow } from './recommendation-row';

interface RecommendationResultsProps {
  query: RecommendationsQuery;
  /** The results of `query` that are still current. */
  recommendations: Recommendation[];
  radiusKm: number;
  timeZone: string;
  onOpenSpot: (spotId: string) => void;
  onDateChange: (date: string) => void;
  onRadiusChange: (radiusKm: number) => void;
  onSearch: () => void;
}

export function RecommendationResults(props: RecommendationResultsProps): ReactNode {
  const { query, recommendations, radiusKm, onOpenSpot } = props;
  const { t } = useTranslation();
  // Under a map, a scene would push the next step off the screen.
  const scene = useAppServices().MapView ? null : undefined;

  if (!query.data) {
    return query.isError ? <QueryErrorState query={query} scene={scene} /> : <ListSkeleton />;
  }

  if (recommendations.length === 0) {
    const reason = query.data.emptyReason ?? 'no_window';
    const radius = t('recommend.distance', { distance: radiusKm });
    const content = {
      scene,
      title: t(`recommend.empty.${reason}.title`),
      message: t(`recommend.empty.${reason}.message`, { radius }),
    };
    return reason === 'no_forecast' ? (
      <ErrorState {...content} onRetry={() => void query.refetch()} isRetrying={query.isFetching} />
    ) : (
      <EmptyState {...content}>
        <NextDateButton {...props} />
        <OtherAreaButton {...props} />
      </EmptyState>
    );
  }

  return (
    <>
      <NextDateButton {...props} />
      <ListGroup>
        {recommendations.map((recommendation, index) => (
          <RecommendationRow
            key={recommendation.spot.id}
            recommendation={recommendation}
            rank={index + 1}
            onPress={() => {
              onOpenSpot(recommendation.spot.id);
            }}
          />
        ))}
      </ListGroup>
      <View>
        <Text variant="note" color="textSecondary">
          {`${t('recommend.footnote')} ${t('forecast.credits.disclaimerTitle')}`}
        </Text>
        <WeatherCredit source={query.data.source} />
      </View>
    </>
  );
}

function NextDateButton({ query, timeZone, onDateChange }: RecommendationResultsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const date = query.data?.nextRideableDate;
  if (!date) return null;

  return (
    <Button
      icon={Wind}
      label={t('recommend.nextDate', { day: formatDay(date, timeZone) })}
      onPress={() => {
        onDateChange(date);
      }}
    />
  );
}

function OtherAreaButton({
  radiusKm,
  onRadiusChange,
  onSearch,
}: RecommendationResultsProps): ReactNode {
  const { t } = useTranslation();
  const widerRadiusKm = RADIUS_OPTIONS_KM.find((optionKm) => optionKm > radiusKm);
  if (widerRadiusKm === undefined) {
    return <Button variant="secondary" label={t('recommend.picker.open')} onPress={onSearch} />;
  }

  return (
    <Button
      variant="secondary"
      label={t('recommend.widen', { radius: t('recommend.distance', { distance: widerRadiusKm }) })}
      onPress={() => {
        onRadiusChange(widerRadiusKm);
      }}
    />
  );
}
