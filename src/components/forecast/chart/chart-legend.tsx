import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, type LineProps } from 'react-native-svg';

import { Text } from '@/components/ui/content/text';
import { SPACING } from '@/constants/theme';
import type { Sport } from '@/domain/account/sport';
import { useTheme } from '@/hooks/ui/use-theme';

export function ChartLegend({
  sport,
  hasTerrainEffect,
}: {
  sport: Sport;
  hasTerrainEffect: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={styles.legend}>
      <LegendEntry
        label={t('forecast.metrics.wind')}
        stroke={colors.wind}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <LegendEntry label={t('forecast.metrics.gusts')} stroke={colors.gust} strokeWidth={1.5} />
      {hasTerrainEffect && (
        <LegendEntry
          label={t('forecast.chart.beforeTerrain')}
          stroke={colors.textSecondary}
          strokeWidth={1.5}
          strokeDasharray="4 4"
        />
      )}
      <LegendEntry label={t(`forecast.chart.thresholds.${sport}`)} stroke={colors.text} />
    </View>
  );
}

function LegendEntry({ label, ...lineProps }: LineProps & { label: string }): ReactNode {
  return (
    <View style={styles.entry}>
      <Svg width={16} height={4}>
        <Line x1={2} x2={14} y1={2} y2={2} {...lineProps} />
      </Svg>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
    rowGap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xl,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
