import type { ReactNode } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { SIZES } from '@/constants/theme';
import { getEpochMs } from '@/domain/time/time';
import { useTheme } from '@/hooks/ui/use-theme';

import {
  buildSeriesPaths,
  CHART_ROWS,
  STRONG_GUST_KT,
  type ChartLayout,
  type SeriesPaths,
} from './chart-layout';
import { ClippedArea, LevelLine } from './plot-shapes';

function buildWindPaths(
  { day, getX, getY }: ChartLayout,
  field: 'adjWindKt' | 'windKt' | 'gustKt',
): SeriesPaths {
  const points = day.slots.map(({ timeMs, hour }) => ({
    x: getX(timeMs),
    y: hour ? getY(hour[field]) : null,
  }));
  return buildSeriesPaths(points, CHART_ROWS.plotBottom);
}

export function WindPlot({ layout }: { layout: ChartLayout }): ReactNode {
  const { colors } = useTheme();
  const { day, width, ticksKt, thresholdKt, hasTerrainEffect, getX, getY } = layout;
  const wind = buildWindPaths(layout, 'adjWindKt');
  const gusts = buildWindPaths(layout, 'gustKt');
  const bandTop = CHART_ROWS.plotTop - 12;

  return (
    <Svg width={width} height={CHART_ROWS.bottom} fill="none">
      <Path d={gusts.areaPath} fill={colors.gustArea} />
      {ticksKt.map((tickKt) => (
        <LevelLine key={tickKt} layout={layout} y={getY(tickKt)} color={colors.separator} />
      ))}
      <Path d={gusts.linePath} stroke={colors.gust} strokeWidth={1.5} strokeLinecap="round" />
      <ClippedArea
        path={gusts.areaPath}
        fill={colors.warning}
        stroke={colors.warning}
        clip={{ x: 0, y: 0, width, height: getY(STRONG_GUST_KT) }}
      />
      <Path d={wind.areaPath} fill={colors.windArea} />
      {day.windows.map(({ start, end, grade, isSafe }) => {
        const x = getX(getEpochMs(start));
        const band = {
          x,
          y: bandTop,
          width: getX(getEpochMs(end)) - x,
          height: CHART_ROWS.plotBottom - bandTop,
        };
        const fill = isSafe ? colors[grade] : colors.warningSurface;

        return (
          <G key={start}>
            <ClippedArea path={wind.areaPath} fill={fill} clip={band} />
            <Rect {...band} fill={fill} fillOpacity={0.2} stroke={colors.outline} />
          </G>
        );
      })}
      {hasTerrainEffect && (
        <Path
          d={buildWindPaths(layout, 'windKt').linePath}
          stroke={colors.textSecondary}
          strokeWidth={1.5}
          strokeDasharray="4 4"
        />
      )}
      <Path d={wind.linePath} stroke={colors.wind} strokeWidth={3} strokeLinecap="round" />
      <G opacity={0.5}>
        <LevelLine layout={layout} y={getY(thresholdKt)} color={colors.card} strokeWidth={3} />
      </G>
      <LevelLine layout={layout} y={getY(thresholdKt)} color={colors.text} />
      <LevelLine
        layout={layout}
        y={CHART_ROWS.plotBottom}
        color={colors.outline}
        strokeWidth={SIZES.outline}
      />
    </Svg>
  );
}
