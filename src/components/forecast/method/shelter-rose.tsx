import { arc } from 'd3-shape';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { SIZES } from '@/constants/theme';
import { useFormatters } from '@/hooks/app/use-formatters';
import { useTheme } from '@/hooks/ui/use-theme';

import { PlotLabel } from '../chart/plot-label';

export const SECTOR_WIDTH_DEG = 10;

/** The radius of a sector whose terrain factor is 1. */
const SECTOR_RADIUS = 52;
/** Wider than the sectors, so that land and water show around them. */
const SHORE_RADIUS = 61;
const LABEL_RADIUS = 70;
const CENTER = 77;
const CARDINAL_BEARINGS_DEG = [0, 90, 180, 270];

function convertToRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

function buildWedgePath(startDeg: number, widthDeg: number, outerRadius: number): string {
  return (
    arc()({
      innerRadius: 0,
      outerRadius,
      startAngle: convertToRadians(startDeg),
      endAngle: convertToRadians(startDeg + widthDeg),
    }) ?? ''
  );
}

interface ShelterRoseProps {
  factors: number[];
  seawardBearingDeg: number;
  selectedSector: number | null;
}

export function ShelterRose({
  factors,
  seawardBearingDeg,
  selectedSector,
}: ShelterRoseProps): ReactNode {
  const { colors } = useTheme();
  const { formatDirection } = useFormatters();
  const sectorPaths = factors.map((factor, sector) =>
    buildWedgePath(sector * SECTOR_WIDTH_DEG, SECTOR_WIDTH_DEG, factor * SECTOR_RADIUS),
  );
  const outline = { stroke: colors.outline, strokeWidth: SIZES.outline };
  const size = 2 * CENTER;

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={[-CENTER, -CENTER, size, size].join(' ')}>
        <Circle r={SHORE_RADIUS} fill={colors.mapLand} {...outline} />
        <Path
          d={buildWedgePath(seawardBearingDeg - 90, 180, SHORE_RADIUS)}
          fill={colors.mapWater}
          {...outline}
        />
        {sectorPaths.map((path, sector) => (
          <Path key={sector} d={path} fill={colors.wind} stroke={colors.card} strokeWidth={0.6} />
        ))}
        {selectedSector !== null && (
          <Path
            d={sectorPaths[selectedSector]}
            fill={colors.accent}
            stroke={colors.onAccent}
            strokeLinejoin="round"
          />
        )}
        <Circle r={5} fill={colors.card} {...outline} />
      </Svg>
      {CARDINAL_BEARINGS_DEG.map((bearingDeg) => (
        <PlotLabel
          key={bearingDeg}
          x={CENTER + LABEL_RADIUS * Math.sin(convertToRadians(bearingDeg))}
          y={CENTER - LABEL_RADIUS * Math.cos(convertToRadians(bearingDeg))}
          text={formatDirection(bearingDeg)}
        />
      ))}
    </View>
  );
}
