import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SIZES } from '@/constants/theme';
import { useAppLocale } from '@/hooks/app/use-app-locale';
import { useFormatters } from '@/hooks/app/use-formatters';
import { useTheme } from '@/hooks/ui/use-theme';

import { WINDOW_LABEL_HEIGHT } from '../window-label';
import { CHART_ROWS, clampLabelX } from './chart-layout';
import { useCursorSlot, type CursorProps } from './cursor-store';
import { getCenteredStyle, PlotLabel } from './plot-label';

const HANDLE_BOX = { width: 48, height: 22 };
const HANDLE_CLEARANCE = 36;
const VALUE_DOT_BOX = { width: 14, height: 14 };
const GUST_DOT_BOX = { width: 8, height: 8 };

/** Also draws the hour labels, because it hides those that its handle would partly cover. */
export function WindCursor(cursorProps: CursorProps): ReactNode {
  const { colors } = useTheme();
  const { is24Hour } = useAppLocale();
  const { formatTimeOfDay, formatHourOfDay } = useFormatters();
  const { timeMs, hour } = useCursorSlot(cursorProps);
  const { layout } = cursorProps;
  const x = layout.getX(timeMs);
  const handleX = clampLabelX(x, HANDLE_BOX.width, layout);
  const formatHandleTime = is24Hour ? formatTimeOfDay : formatHourOfDay;
  const visibleTicksMs = layout.day.axis.ticksMs.filter(
    (tickMs) => Math.abs(layout.getX(tickMs) - handleX) > HANDLE_CLEARANCE,
  );

  return (
    <>
      {visibleTicksMs.map((tickMs) => (
        <PlotLabel
          key={tickMs}
          x={layout.getX(tickMs)}
          y={CHART_ROWS.hours}
          text={formatHourOfDay(tickMs, layout.timeZone)}
        />
      ))}
      <CursorLine
        x={x}
        top={CHART_ROWS.windowLabels + WINDOW_LABEL_HEIGHT}
        bottom={CHART_ROWS.hours}
      />
      {hour && (
        <View
          style={[
            getCenteredStyle(x, layout.getY(hour.gustKt), GUST_DOT_BOX),
            styles.capsule,
            { backgroundColor: colors.card, borderColor: colors.text },
          ]}
        />
      )}
      {hour && <CursorMark x={x} y={layout.getY(hour.adjWindKt)} />}
      <CursorMark x={handleX} y={CHART_ROWS.hours} box={HANDLE_BOX} />
      <PlotLabel
        x={handleX}
        y={CHART_ROWS.hours}
        text={formatHandleTime(timeMs, layout.timeZone)}
        color="onAccent"
      />
    </>
  );
}

export function CursorLine({
  x,
  top,
  bottom,
}: {
  x: number;
  top: number;
  bottom: number;
}): ReactNode {
  const { colors } = useTheme();
  const box = { width: SIZES.outline, height: bottom - top };

  return (
    <View
      style={[getCenteredStyle(x, (top + bottom) / 2, box), { backgroundColor: colors.text }]}
    />
  );
}

export function CursorMark({
  x,
  y,
  box = VALUE_DOT_BOX,
}: {
  x: number;
  y: number;
  box?: typeof VALUE_DOT_BOX;
}): ReactNode {
  const { colors } = useTheme();

  return (
    <View
      style={[
        getCenteredStyle(x, y, box),
        styles.capsule,
        { backgroundColor: colors.accent, borderColor: colors.onAccent },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  capsule: { borderRadius: RADII.capsule, borderWidth: SIZES.outline },
});
