import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { OPACITIES, RADII, SIZES, SPACING } from '@/constants/theme';
import { ThemeProvider, useTheme } from '@/hooks/ui/use-theme';
import { playSelectionHaptic } from '@/services/haptics';

import { IconCircle } from '../content/icon-circle';
import { getOutlineStyle } from '../surface-styles';
import { SHORT_TRANSITION } from '../transitions';

const THUMB_DIAMETER = 25;
const THUMB_ON_OFFSET = 20;

interface SwitchProps {
  /** What a screen reader announces. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Switch({ label, value, onChange }: SwitchProps): ReactNode {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_ON_OFFSET : 0, SHORT_TRANSITION) }],
  }));

  function toggleValue(): void {
    playSelectionHaptic();
    onChange(!value);
  }

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={toggleValue}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View
        style={[
          styles.track,
          getOutlineStyle(colors),
          { backgroundColor: value ? colors.accent : colors.inset },
        ]}
      >
        <Animated.View style={thumbStyle}>
          <ThemeProvider scheme="light">
            <IconCircle icon={value ? Check : undefined} size={THUMB_DIAMETER} fill="card" />
          </ThemeProvider>
        </Animated.View>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
  track: {
    width: 52,
    height: 32,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xxs,
    borderRadius: RADII.capsule,
  },
  pressed: { opacity: OPACITIES.pressed },
});
