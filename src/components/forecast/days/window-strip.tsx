import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '@/constants/theme';
import type { TimeAxis } from '@/domain/forecast/time-axis';
import { useFormatters } from '@/hooks/app/use-formatters';
import { useTheme } from '@/hooks/ui/use-theme';

import { PlotLabel } from '../chart/plot-label';
import type { SessionWindow } from '../forecast-types';
import { useCardWidth } from '../use-card-width';
import { WINDOW_LABEL_HEIGHT, WindowLabel } from '../window-label';

function useStripScale({ startMs, endMs }: TimeAxis): (timeMs: number) => number {
  return scaleLinear([startMs, endMs], [0, useCardWidth() - 2 * SPACING.gutter]);
}

/** The hour labels above the strips. */
export function StripAxis({ axis, timeZone }: { axis: TimeAxis; timeZone: string }): ReactNode {
  const { colors } = useTheme();
  const { formatHourOfDay } = useFormatters();
  const getX = useStripScale(axis);

  return (
    <View aria-hidden style={{ backgroundColor: colors.inset }}>
      <View style={styles.axis}>
        {axis.ticksMs.map((timeMs) => (
          <PlotLabel
            key={timeMs}
            x={getX(timeMs)}
            y={14}
            text={formatHourOfDay(timeMs, timeZone)}
          />
        ))}
      </View>
    </View>
  );
}

export function WindowStrip({
  axis,
  windows,
}: {
  axis: TimeAxis;
  windows: SessionWindow[];
}): ReactNode {
  const { colors } = useTheme();
  const getX = useStripScale(axis);

  return (
    <View style={[styles.strip, { width: getX(axis.endMs) }]}>
      {axis.hoursMs.slice(1).map((timeMs) => (
        <View key={timeMs} style={[styles.hour, { backgroundColor: colors.separator }]} />
      ))}
      {axis.ticksMs.map((timeMs) => (
        <View
          key={timeMs}
          style={[styles.tick, { left: getX(timeMs), backgroundColor: colors.textSecondary }]}
        />
      ))}
      {windows.map((window) => (
        <WindowLabel key={window.start} window={window} getX={getX} top={0} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { height: 28, marginHorizontal: SPACING.gutter },
  strip: { height: WINDOW_LABEL_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  hour: { flex: 1, height: 8, marginHorizontal: 1.5, borderRadius: 2 },
  tick: {
    position: 'absolute',
    top: 4,
    bottom: 4,
    width: SIZES.separator,
    marginLeft: -SIZES.separator / 2,
  },
});
