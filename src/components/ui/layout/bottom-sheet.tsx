import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Scene } from '@/components/scene/scene';
import { RADII, SIZES, SPACING } from '@/constants/theme';
import type { SceneSpec } from '@/domain/forecast/scene';
import { useTheme } from '@/hooks/ui/use-theme';

import { Text } from '../content/text';
import { Card } from './card';
import { SlideIn } from './slide-in';

export interface BottomSheetProps {
  isVisible: boolean;
  /** Called for a tap outside the sheet, Android's back button and the iOS escape gesture. */
  onClose: () => void;
  title: string;
  message?: string;
  scene?: SceneSpec;
  children?: ReactNode;
}

export function BottomSheet({
  isVisible,
  onClose,
  title,
  message,
  scene,
  children,
}: BottomSheetProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  // A native modal would cover a screen that opens above this one, such as sign-in after a 401.
  const isScreenFocused = useIsFocused();
  const margins = {
    marginTop: insets.top + SPACING.md,
    marginBottom: Math.max(insets.bottom, SPACING.xl),
  };

  return (
    <Modal
      visible={isVisible && isScreenFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.overlay, { backgroundColor: colors.scrim }]}
      >
        <Pressable
          role="button"
          aria-label={t('ui.dismiss')}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <SlideIn
          initialOffsetY={SIZES.button}
          onAccessibilityEscape={onClose}
          style={[styles.frame, margins]}
        >
          <Card isFlush style={styles.sheet}>
            <ScrollView bounces={false} keyboardShouldPersistTaps="handled">
              {scene && <Scene scene={scene} height={148} />}
              <View style={styles.body}>
                <View style={styles.texts}>
                  <Text role="heading" variant="title">
                    {title}
                  </Text>
                  {message !== undefined && <Text color="textSecondary">{message}</Text>}
                </View>
                {children}
              </View>
            </ScrollView>
          </Card>
        </SlideIn>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  frame: {
    flexShrink: 1,
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    paddingHorizontal: SPACING.md,
  },
  sheet: { flexShrink: 1, borderRadius: RADII.sheet },
  body: { gap: SPACING.xl, padding: 20, paddingTop: SPACING.gutter },
  texts: { gap: SPACING.xs },
});
