import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SpotStatusTag } from '@/components/spot/spot-status-tag';
import { Text } from '@/components/ui/content/text';
import { ProgressBar } from '@/components/ui/feedback/progress';
import { ListGroup } from '@/components/ui/layout/list';
import { SectionHeader } from '@/components/ui/layout/section-header';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/app/use-formatters';
import { useTheme } from '@/hooks/ui/use-theme';

import type { SpotForecast } from '../forecast-types';
import { AccuracyBlock, CorrectionBlock, ModelMixBlock } from './learning-blocks';
import { ShelterBlock } from './shelter-block';

interface MethodSectionProps {
  forecast: SpotForecast;
  /** The selected day's wind direction. */
  dirDeg: number | null;
}

export function MethodSection({ forecast, dirDeg }: MethodSectionProps): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <SectionHeader title={t('method.title')} />
      <ListGroup>
        <VariantHeader forecast={forecast} />
        <ModelMixBlock modelMix={forecast.modelMix} modelNames={forecast.modelNames} />
        <CorrectionBlock learning={forecast.learning} />
        <ShelterBlock
          terrain={forecast.terrain}
          seawardBearingDeg={forecast.spot.seawardBearingDeg}
          dirDeg={dirDeg}
        />
        <AccuracyBlock learning={forecast.learning} />
      </ListGroup>
    </>
  );
}

function VariantHeader({
  forecast: { spot, variantId, learning },
}: {
  forecast: SpotForecast;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDecimal } = useFormatters();
  const { reportCount, requiredReportCount, stationHourCount } = learning;
  const isEstimating = spot.status === 'estimating';
  const sentences = [
    t(`method.variants.${variantId}.description`),
    !isEstimating && reportCount > 0 && t('method.reportCount', { count: reportCount }),
    stationHourCount > 0 && t('method.stationHours', { hours: formatDecimal(stationHourCount) }),
  ];

  return (
    <View style={[styles.header, { backgroundColor: colors.inset }]}>
      <View style={styles.titleLine}>
        <Text variant="subheading">{t(`method.variants.${variantId}.name`)}</Text>
        <SpotStatusTag status={spot.status} />
      </View>
      <Text variant="note" color="textSecondary">
        {sentences.filter(Boolean).join(' ')}
      </Text>
      {isEstimating && (
        <>
          <ProgressBar fraction={reportCount / requiredReportCount} trackColor="card" />
          <Text variant="noteStrong">
            {t('method.progress', { reportCount, requiredReportCount })}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.xl },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
