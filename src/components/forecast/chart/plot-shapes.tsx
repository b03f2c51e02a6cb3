import { useId, type ReactNode } from 'react';
import { ClipPath, Defs, Line, Path, Rect } from 'react-native-svg';

import { PLOT_LEFT, type ChartLayout } from './chart-layout';

interface LevelLineProps {
  layout: ChartLayout;
  y: number;
  color: string;
  strokeWidth?: number;
}

export function LevelLine({ layout, y, color, strokeWidth = 1 }: LevelLineProps): ReactNode {
  return (
    <Line
      x1={PLOT_LEFT - 4}
      x2={layout.plotRight}
      y1={y}
      y2={y}
      stroke={color}
      strokeWidth={strokeWidth}
    />
  );
}

interface ClippedAreaProps {
  path: string;
  fill: string;
  stroke?: string;
  clip: { x: number; y: number; width: number; height: number };
}

/** Paints only the part of an area that lies inside `clip`. */
export function ClippedArea({ path, fill, stroke, clip }: ClippedAreaProps): ReactNode {
  const clipId = useId();

  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Rect {...clip} />
        </ClipPath>
      </Defs>
      <Path d={path} fill={fill} stroke={stroke} strokeWidth={2} clipPath={`url(#${clipId})`} />
    </>
  );
}
