import Waves from 'lucide-react-native/icons/waves-horizontal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/content/icon';
import { RangeText } from '@/components/ui/content/range-text';
import { Text } from '@/components/ui/content/text';
import { Separator } from '@/components/ui/layout/separator';
import { SPACING } from '@/constants/theme';
import { describeTideRange } from '@/domain/forecast/tide-range-text';
import type { TimeSpan } from '@/domain/forecast/time-axis';
import { useFormatters } from '@/hooks/app/use-formatters';

import type { CursorProps } from '../chart/cursor-store';
import type { ForecastTide } from '../forecast-types';
import { buildTideCurve } from './tide-curve';
import { TidePlot } from './tide-plot';

export function TideSection({
  tide,
  ...cursorProps
}: CursorProps & { tide: ForecastTide }): ReactNode {
  const { t } = useTranslation();
  const { formatTimeRange, formatTimeOfDay, formatDecimal } = useFormatters();
  const { day, timeZone } = cursorProps.layout;
  const curve = buildTideCurve(day, tide);
  if (curve.points.length < 2) return null;

  /** Omits an end that lies on the chart's edge, where the tide is still usable. */
  function describeSpan({ startMs, endMs }: TimeSpan): string {
    const hasStart = startMs > day.axis.startMs;
    const hasEnd = endMs < day.axis.endMs;
    if (hasStart && hasEnd) return formatTimeRange(startMs, endMs, timeZone);
    if (hasStart) return t('forecast.tide.from', { time: formatTimeOfDay(startMs, timeZone) });
    if (hasEnd) return t('forecast.tide.until', { time: formatTimeOfDay(endMs, timeZone) });
    return t('forecast.tide.allDay');
  }

  const usableTimes = curve.usableSpans.map(describeSpan).join(', ');
  const spokenExtremes = curve.extremes.map(({ type, timeMs, heightM }) =>
    t(`forecast.tide.spoken.${type}`, {
      time: formatTimeOfDay(timeMs, timeZone),
      height: formatDecimal(heightM),
    }),
  );

  return (
    <>
      <Separator />
      <View style={styles.header}>
        <View style={styles.title}>
          <Icon icon={Waves} />
          <Text role="heading" variant="subheading">
            {t('forecast.tide.title')}
          </Text>
        </View>
        {curve.limitsM.length > 0 && (
          <RangeText
            variant="noteStrong"
            text={
              usableTimes === ''
                ? t('forecast.tide.neverUsable')
                : t('forecast.tide.usable', { times: usableTimes })
            }
          />
        )}
      </View>
      <View
        accessible
        role="img"
        aria-label={[t('forecast.tide.curve'), ...spokenExtremes].join('. ')}
      >
        <TidePlot curve={curve} {...cursorProps} />
      </View>
      <TideNotes tide={tide} />
    </>
  );
}

function TideNotes({ tide: { station, usableRange } }: { tide: ForecastTide }): ReactNode {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatters();

  const range = usableRange && describeTideRange(usableRange, t, formatDecimal);
  const sentences = [
    range &&
      t(usableRange.isEstimate ? 'forecast.tide.estimatedRange' : 'forecast.tide.reportedRange', {
        range,
      }),
    t('forecast.tide.station', { name: station.name, datum: station.chartDatum }),
  ];

  return (
    <Text variant="note" color="textSecondary" style={styles.notes}>
      {sentences.filter(Boolean).join(' ')}
    </Text>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.xl,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.xl,
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  notes: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.xl },
});
