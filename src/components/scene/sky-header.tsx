import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { HeaderBar, type HeaderBarProps } from '@/components/ui/layout/header-bar';
import { SIZES, SKY_STYLES } from '@/constants/theme';
import type { SceneSky } from '@/domain/forecast/scene';
import { ThemeProvider, useTheme } from '@/hooks/ui/use-theme';

const SCALLOP_WIDTH = 39;
const SCALLOP_DEPTH = 7;
/** How far the scalloped edge hangs over the content below the header. */
export const SCALLOP_EDGE_HEIGHT = 10;

interface SkyHeaderProps extends HeaderBarProps {
  sky: SceneSky;
  hasEdge: boolean;
}

export function SkyHeader({ sky, hasEdge, ...headerProps }: SkyHeaderProps): ReactNode {
  const { color, scheme } = SKY_STYLES[sky];

  return (
    <View style={[styles.header, { backgroundColor: color }]}>
      <ThemeProvider scheme={scheme}>
        <HeaderBar {...headerProps} />
      </ThemeProvider>
      {hasEdge && <ScallopedEdge color={color} />}
    </View>
  );
}

function ScallopedEdge({ color }: { color: string }): ReactNode {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const scallop = `c${SCALLOP_DEPTH} ${SCALLOP_DEPTH} ${SCALLOP_WIDTH - 2 * SCALLOP_DEPTH} ${SCALLOP_DEPTH} ${SCALLOP_WIDTH} 0`;
  const edgePath = `M0 3${scallop.repeat(Math.ceil(width / SCALLOP_WIDTH))}`;

  return (
    <View aria-hidden style={styles.edge}>
      <Svg width={width} height={SCALLOP_EDGE_HEIGHT + 1}>
        <Path d={`${edgePath}V0H0Z`} fill={color} />
        <Path
          d={edgePath}
          fill="none"
          stroke={colors.outline}
          strokeWidth={SIZES.outline}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { zIndex: 1 },
  edge: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -SCALLOP_EDGE_HEIGHT,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
