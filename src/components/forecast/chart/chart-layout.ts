import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { area, curveMonotoneX, line } from 'd3-shape';

import { buildWindAxis } from '@/domain/forecast/wind-axis';
import type { WindUnit } from '@/domain/format/units';

import type { DayForecast } from '../day-forecast';
import type { SpotForecast } from '../forecast-types';

export const PLOT_LEFT = 38;
const PLOT_RIGHT_MARGIN = 19;

/** Gusts above this speed are drawn in the warning colour, with a callout over their peak. */
export const STRONG_GUST_KT = 30;
const CALLOUT_HEADROOM_FACTOR = 1.1;

/** Vertical positions in the wind chart, from its top. Rows of text give their centre. */
export const CHART_ROWS = {
  windowLabels: 8,
  plotTop: 36,
  plotBottom: 204,
  hours: 220,
  arrows: 246,
  temperatures: 268,
  bottom: 280,
} as const;

export interface ChartLayout {
  day: DayForecast;
  timeZone: string;
  thresholdKt: number;
  width: number;
  plotRight: number;
  ticksKt: number[];
  /** False when terrain changes no hour, so that the line before terrain would be hidden. */
  hasTerrainEffect: boolean;
  getX: ScaleLinear<number, number>;
  getY: (speedKt: number) => number;
}

export function buildChartLayout(
  forecast: SpotForecast,
  day: DayForecast,
  { width, windUnit }: { width: number; windUnit: WindUnit },
): ChartLayout {
  const hours = day.slots.flatMap(({ hour }) => hour ?? []);
  const peakKt = Math.max(0, ...hours.map(({ gustKt }) => gustKt));
  const requiredKt = peakKt > STRONG_GUST_KT ? CALLOUT_HEADROOM_FACTOR * peakKt : peakKt;
  const { topKt, ticksKt } = buildWindAxis(requiredKt, windUnit);
  const plotRight = width - PLOT_RIGHT_MARGIN;

  return {
    day,
    timeZone: forecast.spot.timeZone,
    thresholdKt: forecast.thresholdKt,
    width,
    plotRight,
    ticksKt,
    hasTerrainEffect: hours.some(({ windKt, adjWindKt }) => windKt !== adjWindKt),
    getX: scaleLinear([day.axis.startMs, day.axis.endMs], [PLOT_LEFT, plotRight]),
    getY: scaleLinear([0, topKt], [CHART_ROWS.plotBottom, CHART_ROWS.plotTop]),
  };
}

/** Moves the centre of a label so that the label stays inside the chart. */
export function clampLabelX(x: number, labelWidth: number, { width }: ChartLayout): number {
  return Math.min(x, width - labelWidth / 2 - 2);
}

interface SeriesPoint {
  x: number;
  /** Null interrupts the series. */
  y: number | null;
}

export interface SeriesPaths {
  linePath: string;
  areaPath: string;
}

export function buildSeriesPaths(points: SeriesPoint[], baselineY: number): SeriesPaths {
  const coordinates = points.map(({ x, y }): [number, number] => [x, y ?? NaN]);
  const hasValue = ([, y]: [number, number]): boolean => !Number.isNaN(y);

  return {
    linePath: line().defined(hasValue).curve(curveMonotoneX)(coordinates) ?? '',
    areaPath: area().defined(hasValue).curve(curveMonotoneX).y0(baselineY)(coordinates) ?? '',
  };
}
