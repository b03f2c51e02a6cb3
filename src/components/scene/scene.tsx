import { useState, type ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { SIZES, SKY_STYLES } from '@/constants/theme';
import type { SceneSpec } from '@/domain/forecast/scene';
import { useTheme } from '@/hooks/ui/use-theme';

import { ARTWORK_WIDTH, BACKDROP_ARTWORK, OTTER_ARTWORK, SKY_ARTWORK } from './artwork';
import { BobbingLayer, DriftingLayer, StaticLayer } from './layers';

const CLOUD_DRIFT_PERIOD_MS = 90_000;
/** From the top of the artwork to just below the board. */
const CROPPED_ARTWORK_HEIGHT = 152;

interface SceneProps {
  scene: SceneSpec;
  height?: number;
  /** How much of the artwork, from its top and in its own units, is scaled to `height`. */
  visibleArtworkHeight?: number;
  isAnimated?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Fills its parent's width: the landscape is cropped or repeated around the centred otter. */
export function Scene({
  scene,
  height = 144,
  visibleArtworkHeight = CROPPED_ARTWORK_HEIGHT,
  isAnimated = true,
  style,
}: SceneProps): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const { background, clouds, dimming, overlay } = SKY_ARTWORK[scene.sky];
  const { otter, water, driftPeriodMs, shore } = OTTER_ARTWORK[scene.otter];
  const tileWidth = Math.ceil((ARTWORK_WIDTH * height) / visibleArtworkHeight);
  const tiling = { tileWidth, sideTileCount: Math.max(0, Math.ceil((width / tileWidth - 1) / 2)) };
  const backgroundColor = dimming?.base ?? SKY_STYLES[scene.sky].color;

  function handleLayout(event: LayoutChangeEvent): void {
    setWidth(event.nativeEvent.layout.width);
  }

  return (
    <View
      aria-hidden
      onLayout={handleLayout}
      style={[styles.scene, { height, backgroundColor, borderColor: colors.outline }, style]}
    >
      {background && <StaticLayer artwork={background} tileWidth={tileWidth} />}
      {clouds && (
        <DriftingLayer
          artwork={clouds}
          periodMs={CLOUD_DRIFT_PERIOD_MS}
          isAnimated={isAnimated}
          {...tiling}
        />
      )}
      <StaticLayer artwork={BACKDROP_ARTWORK[scene.waterType]} isMirrored {...tiling} />
      <DriftingLayer artwork={water} periodMs={driftPeriodMs} isAnimated={isAnimated} {...tiling} />
      {dimming && <View style={[StyleSheet.absoluteFill, { backgroundColor: dimming.tint }]} />}
      {overlay && <StaticLayer artwork={overlay} tileWidth={tileWidth} />}
      {shore && <StaticLayer artwork={shore} isMirrored {...tiling} />}
      <BobbingLayer artwork={otter} tileWidth={tileWidth} isAnimated={isAnimated && !shore} />
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { overflow: 'hidden', borderBottomWidth: SIZES.outline, pointerEvents: 'none' },
});
