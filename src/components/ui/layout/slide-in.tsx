import { useEffect, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { LONG_TRANSITION } from '../transitions';

interface SlideInProps extends ViewProps {
  initialOffsetY: number;
}

/** Moves into position when it mounts. Its content is visible from the first frame. */
export function SlideIn({ initialOffsetY, style, ...viewProps }: SlideInProps): ReactNode {
  const offsetY = useSharedValue(initialOffsetY);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useEffect(() => {
    offsetY.set(withTiming(0, LONG_TRANSITION));
  }, [offsetY]);

  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}
