import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Scene } from '@/components/scene/scene';
import { Card } from '@/components/ui/layout/card';
import { SPACING } from '@/constants/theme';
import type { SceneSpec } from '@/domain/forecast/scene';

/** Of the window's height, so that the card's text stays in view on a short screen. */
const SCENE_HEIGHT_FRACTION = 0.23;

export function SceneCard({
  scene,
  children,
}: {
  scene: SceneSpec;
  children: ReactNode;
}): ReactNode {
  const { height } = useWindowDimensions();

  return (
    <Card isFlush>
      <Scene scene={scene} height={Math.round(height * SCENE_HEIGHT_FRACTION)} />
      <View style={styles.body}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { paddingVertical: SPACING.sm },
});
