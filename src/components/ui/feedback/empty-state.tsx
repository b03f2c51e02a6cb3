import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Scene } from '@/components/scene/scene';
import { SPACING } from '@/constants/theme';
import { CALM_SCENE, type SceneSpec } from '@/domain/forecast/scene';

import { Text } from '../content/text';
import { Card } from '../layout/card';

interface EmptyStateProps {
  title: string;
  message: string;
  /** Null omits the picture, for a card that already lies on a `SceneScreen`. */
  scene?: SceneSpec | null;
  /** The next step: buttons or links. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  scene = CALM_SCENE,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <Card isFlush>
      {scene && <Scene scene={scene} />}
      <View style={styles.body}>
        <View style={styles.texts}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
        </View>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.xxl, padding: SPACING.gutter },
  texts: { gap: SPACING.sm },
});
