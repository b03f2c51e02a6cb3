import { curveCatmullRomClosed, line } from 'd3-shape';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/hooks/ui/use-theme';
import type { MapSize } from '@/services/map-view';

import {
  createProjection,
  getVisibleBounds,
  projectPosition,
  type Camera,
  type Point,
} from './camera';
import { getVisibleRings, type Ring } from './outlines';

const drawSmoothRing = line<Point>(
  ({ x }) => x,
  ({ y }) => y,
)
  .curve(curveCatmullRomClosed)
  .digits(1);

export function BaseLayer({ camera, size }: { camera: Camera; size: MapSize }): ReactNode {
  const { colors } = useTheme();
  const projection = createProjection(camera, size);
  const { land, lakes } = getVisibleRings(getVisibleBounds(camera, size));
  const strokeProps = { stroke: colors.text, strokeOpacity: 0.22, strokeWidth: 0.75 };

  function drawRings(rings: Ring[]): string {
    return rings
      .map((ring) =>
        drawSmoothRing(ring.map(([lon = 0, lat = 0]) => projectPosition(projection, { lat, lon }))),
      )
      .join('');
  }

  return (
    <Svg {...size}>
      <Path d={drawRings(land)} fill={colors.mapLand} {...strokeProps} />
      <Path d={drawRings(lakes)} fill={colors.mapWater} {...strokeProps} />
    </Svg>
  );
}
