import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppIcon } from '@/components/ui/content/app-icon';
import { Text } from '@/components/ui/content/text';
import { SPACING } from '@/constants/theme';

/** In a shorter window the form needs the icon's room to fit above the keyboard. */
const MIN_WINDOW_HEIGHT_FOR_ICON = 700;

export function StepIntro({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  const { height } = useWindowDimensions();

  return (
    <View style={styles.intro}>
      {height >= MIN_WINDOW_HEIGHT_FOR_ICON && <AppIcon size={88} />}
      <View style={styles.texts}>
        <Text role="heading" variant="display" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {children}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: SPACING.xxl, marginBottom: SPACING.xs },
  texts: { alignSelf: 'stretch', gap: SPACING.xs },
});
