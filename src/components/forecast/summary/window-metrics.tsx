import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/content/text';
import { SIZES, SPACING } from '@/constants/theme';
import { suggestGearSize } from '@/domain/forecast/gear-size';
import { joinRange } from '@/domain/format/formatters';
import { useFormatters } from '@/hooks/app/use-formatters';
import { useSettings } from '@/hooks/app/use-settings';
import { useTheme } from '@/hooks/ui/use-theme';

import type { DayOverview, SessionWindow } from '../forecast-types';
import { DirectionValue, MetricValue } from '../metric-value';

export function WindowMetrics({
  window,
  day,
}: {
  window: SessionWindow;
  day: DayOverview;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatWindValue, windUnitLabel, formatDecimal, formatShortTemp } = useFormatters();
  const { bodyWeightKg } = useSettings();
  const gearSize = suggestGearSize(window, bodyWeightKg);
  const isHalfWidth = gearSize !== null;

  return (
    <View style={[styles.metrics, { backgroundColor: colors.separator }]}>
      <Metric
        isHalfWidth={isHalfWidth}
        label={t('forecast.metrics.wind')}
        note={t('forecast.metrics.gustsTo', { speed: formatWindValue(window.maxGustKt) })}
      >
        <MetricValue
          value={joinRange(formatWindValue(window.minWindKt), formatWindValue(window.maxWindKt))}
          unit={windUnitLabel}
        />
      </Metric>
      <Metric
        isHalfWidth={isHalfWidth}
        label={t('forecast.metrics.direction')}
        note={window.shoreAngle && t(`forecast.shoreAngles.${window.shoreAngle}`)}
      >
        <DirectionValue dirDeg={window.dirDeg} />
      </Metric>
      {gearSize && bodyWeightKg !== null && (
        <Metric
          isHalfWidth={isHalfWidth}
          label={t(`forecast.gear.${window.sport}`)}
          note={t('forecast.gear.guide', { weight: formatDecimal(bodyWeightKg, 0) })}
        >
          <MetricValue
            value={joinRange(formatDecimal(gearSize.minM2), formatDecimal(gearSize.maxM2))}
            unit="m²"
          />
        </Metric>
      )}
      <Metric
        isHalfWidth={isHalfWidth}
        label={t('forecast.metrics.air')}
        note={window.sky && t(`forecast.skies.${window.sky}`)}
      >
        <MetricValue value={day.maxTempC === null ? null : formatShortTemp(day.maxTempC)} />
      </Metric>
    </View>
  );
}

interface MetricProps {
  label: string;
  note: string | null;
  isHalfWidth: boolean;
  children: ReactNode;
}

function Metric({ label, note, isHalfWidth, children }: MetricProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View
      accessible
      style={[styles.metric, isHalfWidth && styles.halfWidth, { backgroundColor: colors.card }]}
    >
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      {children}
      <Text variant="note" color="textSecondary">
        {note}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // The background shows through the gaps as separators, also when the cells wrap.
  metrics: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SIZES.separator,
    paddingTop: SIZES.separator,
  },
  metric: {
    flexGrow: 1,
    gap: SPACING.xxs,
    paddingVertical: SPACING.xl,
    paddingLeft: SPACING.gutter,
    paddingRight: SPACING.xs,
  },
  halfWidth: { flexBasis: '40%' },
});
