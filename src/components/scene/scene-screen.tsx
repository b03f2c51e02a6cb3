import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ScrollViewProps } from 'react-native';

import { Column } from '@/components/ui/layout/column';
import { PageBody } from '@/components/ui/layout/page-body';
import type { ScreenProps } from '@/components/ui/layout/screen';
import { SKY_STYLES, SPACING } from '@/constants/theme';
import type { SceneSpec } from '@/domain/forecast/scene';
import { useScrollThreshold } from '@/hooks/ui/use-scroll-threshold';
import { useTheme } from '@/hooks/ui/use-theme';

import { ARTWORK_HEIGHT, ARTWORK_WIDTH } from './artwork';
import { Scene } from './scene';
import { SkyHeader } from './sky-header';

const MAX_SCENE_SCALE = 1.3;
const CARD_OVERLAP_HEIGHT = 18;

interface SceneScreenProps extends Omit<ScreenProps, 'isScrollable'> {
  scene: SceneSpec;
  /** Shown on the sky, between the header and the scene. */
  banner?: ReactNode;
  onScroll?: ScrollViewProps['onScroll'];
}

/** A screen that opens with a full-bleed scene. Its first child, a card, overlaps the water. */
export function SceneScreen({
  scene,
  banner,
  onScroll,
  ...screenProps
}: SceneScreenProps): ReactNode {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const sceneHeight = Math.ceil(ARTWORK_HEIGHT * Math.min(width / ARTWORK_WIDTH, MAX_SCENE_SCALE));
  const sceneTop = useScrollThreshold(SPACING.xs);
  const sceneBottom = useScrollThreshold(sceneHeight);
  const skyStyle = { backgroundColor: SKY_STYLES[scene.sky].color };

  const hero = (
    <View style={skyStyle}>
      <Column style={styles.banner}>{banner}</Column>
      <Scene
        scene={scene}
        height={sceneHeight}
        visibleArtworkHeight={ARTWORK_HEIGHT}
        isAnimated={!sceneBottom.isExceeded}
      />
    </View>
  );

  return (
    <View style={[styles.screen, { backgroundColor: colors.page }]}>
      <View style={[styles.overscroll, skyStyle]} />
      <SkyHeader sky={scene.sky} hasEdge={sceneTop.isExceeded} {...screenProps} />
      <PageBody
        hero={hero}
        contentTop={-CARD_OVERLAP_HEIGHT}
        onScroll={(event) => {
          sceneTop.handleScroll(event);
          sceneBottom.handleScroll(event);
          onScroll?.(event);
        }}
        {...screenProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  // Continues the sky while the user pulls the content down.
  overscroll: { position: 'absolute', top: 0, left: 0, right: 0, height: '50%' },
  banner: { gap: SPACING.md, paddingTop: SPACING.xxs },
});
