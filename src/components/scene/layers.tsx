import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useLoopProgress } from '@/hooks/ui/use-loop-progress';

import { ARTWORK_HEIGHT, ARTWORK_WIDTH, type Artwork } from './artwork';

/** Tiles overlap, because a fractional offset would otherwise show a gap between them. */
const TILE_OVERLAP = 1;
const BOB_PERIOD_MS = 2800;
const BOB_AMPLITUDE = 2;

interface LayerProps {
  artwork: Artwork;
  tileWidth: number;
  /** Copies on each side of the centre tile. */
  sideTileCount?: number;
}

/** `isMirrored` flips every other tile, for artwork whose left and right edges differ. */
export function StaticLayer({
  artwork: Tile,
  tileWidth,
  sideTileCount = 0,
  isMirrored = false,
}: LayerProps & { isMirrored?: boolean }): ReactNode {
  return (
    <View style={[StyleSheet.absoluteFill, styles.tiles]}>
      {Array.from({ length: 2 * sideTileCount + 1 }, (_, index) => index - sideTileCount).map(
        (position) => (
          <View
            key={position}
            style={[styles.tile, isMirrored && position % 2 !== 0 && styles.mirrored]}
          >
            <Tile
              width={tileWidth}
              height={Math.ceil((tileWidth * ARTWORK_HEIGHT) / ARTWORK_WIDTH)}
              preserveAspectRatio="none"
            />
          </View>
        ),
      )}
    </View>
  );
}

interface MovingLayerProps extends LayerProps {
  isAnimated: boolean;
}

export function DriftingLayer({
  artwork,
  tileWidth,
  sideTileCount = 0,
  isAnimated,
  periodMs,
}: MovingLayerProps & { periodMs: number }): ReactNode {
  const progress = useLoopProgress(periodMs, isAnimated);
  const driftStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -(progress.get() % 1) * (tileWidth - TILE_OVERLAP) }],
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, driftStyle]}>
      <StaticLayer artwork={artwork} tileWidth={tileWidth} sideTileCount={sideTileCount + 1} />
    </Animated.View>
  );
}

export function BobbingLayer({ isAnimated, ...layerProps }: MovingLayerProps): ReactNode {
  const progress = useLoopProgress(BOB_PERIOD_MS, isAnimated);
  const bobStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: BOB_AMPLITUDE * Math.sin(2 * Math.PI * progress.get()) }],
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, bobStyle]}>
      <StaticLayer {...layerProps} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', justifyContent: 'center' },
  tile: { marginHorizontal: -TILE_OVERLAP / 2 },
  mirrored: { transform: [{ scaleX: -1 }] },
});
