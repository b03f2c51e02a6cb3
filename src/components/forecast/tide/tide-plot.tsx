import { scaleLinear } from 'd3-scale';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { SIZES } from '@/constants/theme';
import { useFormatters } from '@/hooks/app/use-formatters';
import { useTheme } from '@/hooks/ui/use-theme';

import { buildSeriesPaths, clampLabelX, type ChartLayout } from '../chart/chart-layout';
import { useCursorSlot, type CursorProps } from '../chart/cursor-store';
import { AXIS_LABEL_X, AXIS_TAG_CLEARANCE, AxisTag, PlotLabel } from '../chart/plot-label';
import { ClippedArea, LevelLine } from '../chart/plot-shapes';
import { ScrubArea } from '../chart/scrub-area';
import { CursorLine, CursorMark } from '../chart/wind-cursor';
import type { TideCurve } from './tide-curve';

const TIDE_PLOT_TOP = 44;
const HEIGHT_PER_METRE = 22;
const MIN_TIDE_PLOT_HEIGHT = 56;
const EXTREME_LABEL_WIDTH = 64;

interface TideScale {
  ticksM: number[];
  bottom: number;
  getY: (heightM: number) => number;
}

interface TideLayerProps {
  layout: ChartLayout;
  curve: TideCurve;
  scale: TideScale;
}

function buildTideScale({ points, limitsM }: TideCurve): TideScale {
  const heightsM = [...points.map(({ heightM }) => heightM), ...limitsM];
  const bottomM = Math.min(0, ...heightsM);
  const topM = Math.ceil(Math.max(1, ...heightsM));
  const bottom =
    TIDE_PLOT_TOP + Math.max(MIN_TIDE_PLOT_HEIGHT, (topM - bottomM) * HEIGHT_PER_METRE);

  return { ticksM: [0, topM], bottom, getY: scaleLinear([bottomM, topM], [bottom, TIDE_PLOT_TOP]) };
}

export function TidePlot({ curve, ...cursorProps }: CursorProps & { curve: TideCurve }): ReactNode {
  const scale = buildTideScale(curve);

  return (
    <ScrubArea {...cursorProps}>
      <TideShapes layout={cursorProps.layout} curve={curve} scale={scale} />
      <TideLabels layout={cursorProps.layout} curve={curve} scale={scale} />
      <TideCursor scale={scale} {...cursorProps} />
    </ScrubArea>
  );
}

function TideShapes({ layout, curve, scale: { bottom, getY } }: TideLayerProps): ReactNode {
  const { colors } = useTheme();
  const { width, getX } = layout;
  const { linePath, areaPath } = buildSeriesPaths(
    curve.points.map(({ timeMs, heightM }) => ({ x: getX(timeMs), y: getY(heightM) })),
    bottom,
  );

  return (
    <Svg width={width} height={bottom + 28} fill="none">
      <Path d={areaPath} fill={colors.gustArea} />
      {curve.usableSpans.map(({ startMs, endMs }) => (
        <ClippedArea
          key={startMs}
          path={areaPath}
          fill={colors.windArea}
          clip={{ x: getX(startMs), y: 0, width: getX(endMs) - getX(startMs), height: bottom }}
        />
      ))}
      <LevelLine layout={layout} y={bottom} color={colors.outline} strokeWidth={SIZES.outline} />
      <Path d={linePath} stroke={colors.wind} strokeWidth={3} strokeLinecap="round" />
      {curve.limitsM.map((limitM) => (
        <LevelLine key={limitM} layout={layout} y={getY(limitM)} color={colors.text} />
      ))}
      {curve.extremes.map(({ timeMs, heightM }) => (
        <Fragment key={timeMs}>
          <Line
            x1={getX(timeMs)}
            x2={getX(timeMs)}
            y1={TIDE_PLOT_TOP - 6}
            y2={getY(heightM)}
            stroke={colors.textSecondary}
            strokeDasharray="2 3"
          />
          <Circle cx={getX(timeMs)} cy={getY(heightM)} r={3.5} fill={colors.text} />
        </Fragment>
      ))}
    </Svg>
  );
}

function TideLabels({
  layout,
  curve: { extremes, limitsM },
  scale: { ticksM, bottom, getY },
}: TideLayerProps): ReactNode {
  const { t } = useTranslation();
  const { formatDecimal, formatTimeOfDay, formatHourOfDay } = useFormatters();
  const { day, timeZone, getX } = layout;
  const visibleTicksM = ticksM.filter((tickM) =>
    limitsM.every((limitM) => Math.abs(getY(tickM) - getY(limitM)) > AXIS_TAG_CLEARANCE),
  );

  return (
    <>
      {visibleTicksM.map((tickM) => (
        <PlotLabel key={tickM} x={AXIS_LABEL_X} y={getY(tickM)} text={`${tickM} m`} />
      ))}
      {limitsM.map((limitM) => (
        <AxisTag key={limitM} y={getY(limitM)} text={formatDecimal(limitM)} />
      ))}
      {day.axis.ticksMs.map((timeMs) => (
        <PlotLabel
          key={timeMs}
          x={getX(timeMs)}
          y={bottom + 13}
          text={formatHourOfDay(timeMs, timeZone)}
        />
      ))}
      {extremes.map(({ type, timeMs, heightM }) => {
        const x = clampLabelX(getX(timeMs), EXTREME_LABEL_WIDTH, layout);

        return (
          <Fragment key={timeMs}>
            <PlotLabel
              x={x}
              y={TIDE_PLOT_TOP - 28}
              text={t(`forecast.tide.${type}`, { height: formatDecimal(heightM) })}
            />
            <PlotLabel
              x={x}
              y={TIDE_PLOT_TOP - 15}
              text={formatTimeOfDay(timeMs, timeZone)}
              color="text"
            />
          </Fragment>
        );
      })}
    </>
  );
}

function TideCursor({ scale, ...cursorProps }: CursorProps & { scale: TideScale }): ReactNode {
  const { timeMs, hour } = useCursorSlot(cursorProps);
  const x = cursorProps.layout.getX(timeMs);

  return (
    <>
      <CursorLine x={x} top={TIDE_PLOT_TOP} bottom={scale.bottom} />
      {typeof hour?.tideM === 'number' && <CursorMark x={x} y={scale.getY(hour.tideM)} />}
    </>
  );
}
