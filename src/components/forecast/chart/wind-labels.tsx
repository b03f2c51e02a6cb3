import Triangle from 'lucide-react-native/icons/triangle';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { WindArrow } from '@/components/ui/wind-arrow';
import { RADII, SPACING } from '@/constants/theme';
import { getEpochMs } from '@/domain/time';
import { isOnAxis } from '@/domain/time-axis';
import { useFormatters } from '@/hooks/use-formatters';
import { useNowMs } from '@/hooks/use-now-ms';
import { useTheme } from '@/hooks/use-theme';

import { WindowLabel } from '../window-label';
import { CHART_ROWS, clampLabelX, PLOT_LEFT, type ChartLayout } from './chart-layout';
import {
  AXIS_LABEL_X,
  AXIS_TAG_CLEARANCE,
  AxisTag,
  getCenteredStyle,
  PlotLabel,
} from './plot-label';
import { STRONG_GUST_KT } from './wind-plot';

const CALLOUT_BOX = { width: 68, height: 16 };
const SYMBOL_BOX = { width: 16, height: 16 };

export function WindLabels({ layout }: { layout: ChartLayout }): ReactNode {
  return (
    <>
      <SpeedAxisLabels layout={layout} />
      <HourRows layout={layout} />
      {layout.day.windows.map((window) => (
        <WindowLabel
          key={window.start}
          window={window}
          getX={layout.getX}
          top={CHART_ROWS.windowLabels}
        />
      ))}
      <GustCallout layout={layout} />
      <CurrentTimeCallout layout={layout} />
    </>
  );
}

function SpeedAxisLabels({
  layout: { ticksKt, thresholdKt, getY },
}: {
  layout: ChartLayout;
}): ReactNode {
  const { formatWindValue, windUnitLabel } = useFormatters();
  const visibleTicksKt = ticksKt.filter(
    (tickKt) => Math.abs(getY(tickKt) - getY(thresholdKt)) > AXIS_TAG_CLEARANCE,
  );

  return (
    <>
      <PlotLabel x={AXIS_LABEL_X} y={CHART_ROWS.plotTop - 17} text={windUnitLabel} />
      {visibleTicksKt.map((tickKt) => (
        <PlotLabel key={tickKt} x={AXIS_LABEL_X} y={getY(tickKt)} text={formatWindValue(tickKt)} />
      ))}
      <AxisTag y={getY(thresholdKt)} text={formatWindValue(thresholdKt)} />
    </>
  );
}

/** Hours, wind directions and temperatures under the plot. */
function HourRows({
  layout: { day, timeZone, thresholdKt, getX },
}: {
  layout: ChartLayout;
}): ReactNode {
  const { formatHourOfDay, formatShortTemp } = useFormatters();

  return day.slots.map(({ timeMs, hour }) => {
    const { dirDeg = null, tempC = null, adjWindKt = 0 } = hour ?? {};
    const x = getX(timeMs);
    const isTick = day.axis.ticksMs.includes(timeMs);
    const isWindy = adjWindKt >= thresholdKt;

    return (
      <Fragment key={timeMs}>
        {isTick && (
          <PlotLabel x={x} y={CHART_ROWS.hours} text={formatHourOfDay(timeMs, timeZone)} />
        )}
        {dirDeg !== null && (
          <View style={getCenteredStyle(x, CHART_ROWS.arrows, SYMBOL_BOX)}>
            <WindArrow dirDeg={dirDeg} size={isWindy ? 14 : 10} color={isWindy ? 'text' : 'gust'} />
          </View>
        )}
        {isTick && tempC !== null && (
          <PlotLabel x={x} y={CHART_ROWS.temperatures} text={formatShortTemp(tempC)} color="text" />
        )}
      </Fragment>
    );
  });
}

function GustCallout({ layout }: { layout: ChartLayout }): ReactNode {
  const { t } = useTranslation();
  const { formatWindValue } = useFormatters();
  const [peakHour] = layout.day.slots
    .flatMap(({ hour }) => hour ?? [])
    .sort((a, b) => b.gustKt - a.gustKt);
  if (!peakHour || peakHour.gustKt <= STRONG_GUST_KT) return null;

  const x = Math.max(layout.getX(getEpochMs(peakHour.time)), PLOT_LEFT + CALLOUT_BOX.width / 2);
  const y = Math.max(layout.getY(peakHour.gustKt) - 13, CHART_ROWS.plotTop + 3);
  return (
    <Callout
      x={clampLabelX(x, CALLOUT_BOX.width, layout)}
      y={y}
      color="warning"
      text={`${t('forecast.metrics.gusts')} ${formatWindValue(peakHour.gustKt)}`}
    />
  );
}

function CurrentTimeCallout({ layout: { day, getX } }: { layout: ChartLayout }): ReactNode {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  if (!isOnAxis(nowMs, day.axis)) return null;

  return (
    <>
      <Callout
        x={getX(nowMs)}
        y={CHART_ROWS.plotBottom - 18}
        color="text"
        text={t('forecast.chart.now')}
      />
      <View
        style={[
          getCenteredStyle(getX(nowMs), CHART_ROWS.plotBottom - 5, SYMBOL_BOX),
          styles.pointer,
        ]}
      >
        <Icon icon={Triangle} size={8} isFilled />
      </View>
    </>
  );
}

interface CalloutProps {
  x: number;
  y: number;
  text: string;
  color: 'text' | 'warning';
}

/** Has its own background, so that it is legible on every fill of the plot. */
function Callout({ x, y, text, color }: CalloutProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View style={getCenteredStyle(x, y, CALLOUT_BOX)}>
      <View style={[styles.callout, { backgroundColor: colors.card }]}>
        <Text variant="caption" color={color} allowFontScaling={false}>
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { paddingHorizontal: SPACING.xs, paddingVertical: 1, borderRadius: RADII.label },
  pointer: { transform: [{ rotate: '180deg' }] },
});
