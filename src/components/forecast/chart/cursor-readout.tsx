import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { Text } from '@/components/ui/content/text';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/app/use-formatters';
import { useIsLargeText } from '@/hooks/ui/use-is-large-text';
import { useTheme } from '@/hooks/ui/use-theme';

import { DirectionValue, MetricValue } from '../metric-value';
import { useCursorSlot, type CursorProps } from './cursor-store';
import { useSlotTexts } from './use-slot-texts';

export function CursorReadout(cursorProps: CursorProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatWindValue, windUnitLabel } = useFormatters();
  const isLargeText = useIsLargeText();
  const slot = useCursorSlot(cursorProps);
  const { time, status, temperature, tide } = useSlotTexts(slot, cursorProps.layout.timeZone);
  const { hour } = slot;

  return (
    <View style={[styles.readout, { backgroundColor: colors.inset }]}>
      <View style={[styles.line, isLargeText && styles.wrapped]}>
        <ReadoutCell label={t('forecast.chart.windAt', { time })} width="34%">
          <MetricValue
            value={hour ? formatWindValue(hour.adjWindKt) : null}
            unit={windUnitLabel}
            color="wind"
          />
        </ReadoutCell>
        <ReadoutCell label={t('forecast.metrics.gusts')} width="25%">
          <MetricValue value={hour ? formatWindValue(hour.gustKt) : null} unit={windUnitLabel} />
        </ReadoutCell>
        <ReadoutCell label={t('forecast.metrics.from')} width="27%">
          <DirectionValue dirDeg={hour?.dirDeg ?? null} />
        </ReadoutCell>
        <ReadoutCell label={t('forecast.metrics.air')} width="12%">
          <MetricValue value={temperature} />
        </ReadoutCell>
      </View>
      <View style={[styles.line, styles.wrapped]}>
        <Text variant="note" color="textSecondary" style={styles.status}>
          {status}
        </Text>
        {tide !== null && <Text variant="noteStrong">{tide}</Text>}
      </View>
    </View>
  );
}

interface ReadoutCellProps {
  label: string;
  /** Keeps the columns still while their values change. */
  width: DimensionValue;
  children: ReactNode;
}

function ReadoutCell({ label, width, children }: ReadoutCellProps): ReactNode {
  const isLargeText = useIsLargeText();

  return (
    <View style={[styles.cell, { minWidth: isLargeText ? '50%' : width }]}>
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  readout: {
    gap: SPACING.xxs,
    paddingLeft: SPACING.gutter,
    paddingRight: SPACING.xl,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.md,
  },
  line: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    rowGap: SPACING.xs,
  },
  wrapped: { flexWrap: 'wrap' },
  cell: { gap: SPACING.xxs },
  status: { flexShrink: 1 },
});
