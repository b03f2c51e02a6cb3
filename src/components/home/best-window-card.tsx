import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AnswerCard } from '@/components/ui/content/answer-card';
import { Icon } from '@/components/ui/content/icon';
import { Text } from '@/components/ui/content/text';
import { SPACING } from '@/constants/theme';
import { getLocalDate } from '@/domain/time/local-time';
import { useFormatters } from '@/hooks/app/use-formatters';
import { useNowMs } from '@/hooks/app/use-now-ms';
import type { ApiSchemas } from '@/services/api/api-client';
import { openSpot } from '@/services/navigation';

interface BestWindowCardProps {
  follow: ApiSchemas['Follow'];
  window: ApiSchemas['SessionWindow'];
}

export function BestWindowCard({ follow: { spot, days }, window }: BestWindowCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatHourRange, formatWindRange, formatZoneLabel } = useFormatters();
  const isToday = window.date === getLocalDate(useNowMs(), spot.timeZone);
  const warningTypes = days.find(({ date }) => date === window.date)?.warningTypes ?? [];
  const details = [
    t(window.isSteady ? 'forecast.steadiness.steady' : 'forecast.steadiness.gusty'),
    window.shoreAngle && t(`forecast.shoreAngles.${window.shoreAngle}`),
    formatZoneLabel(spot.timeZone),
  ];

  return (
    <AnswerCard
      answer={window.grade}
      tag={
        isToday
          ? t('home.best.today')
          : t('home.best.onDay', { day: formatDay(window.date, spot.timeZone) })
      }
      title={`${spot.name}, ${formatHourRange(window.start, window.end, spot.timeZone)}`}
      message={
        <>
          <Text variant="strong">{formatWindRange(window.minWindKt, window.maxWindKt)}</Text>
          {` · ${details.filter(Boolean).join(' · ')}`}
        </>
      }
      onPress={() => {
        openSpot(spot.id, window.date);
      }}
    >
      {warningTypes.length > 0 && (
        <View style={styles.warnings}>
          <Icon icon={TriangleAlert} size={16} color="warning" />
          <Text variant="noteStrong" color="warning" style={styles.warningText}>
            {t('home.best.warnings', {
              warnings: warningTypes.map((type) => t(`forecast.warnings.${type}`)).join(', '),
            })}
          </Text>
        </View>
      )}
    </AnswerCard>
  );
}

const styles = StyleSheet.create({
  warnings: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  warningText: { flex: 1 },
});
