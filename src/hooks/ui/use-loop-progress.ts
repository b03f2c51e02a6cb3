import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

/**
 * A value on the UI thread whose fractional part runs from 0 to 1 once per `periodMs`.
 * It pauses while `isEnabled` is false, the screen is not focused, or motion is reduced.
 */
export function useLoopProgress(periodMs: number, isEnabled = true): SharedValue<number> {
  const progress = useSharedValue(0);
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const isRunning = isEnabled && isFocused && !isMotionReduced;

  useEffect(() => {
    if (!isRunning) return;
    const cycle = withTiming(progress.get() + 1, { duration: periodMs, easing: Easing.linear });
    progress.set(withRepeat(cycle, -1));
    return () => {
      cancelAnimation(progress);
    };
  }, [isRunning, periodMs, progress]);

  return progress;
}
