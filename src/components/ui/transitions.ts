import { Easing, type WithTimingConfig } from 'react-native-reanimated';

import { DURATIONS_MS } from '@/constants/theme';

// Reanimated skips these transitions when the system asks for reduced motion.
export const SHORT_TRANSITION: WithTimingConfig = {
  duration: DURATIONS_MS.short,
  easing: Easing.out(Easing.cubic),
};
export const LONG_TRANSITION: WithTimingConfig = {
  ...SHORT_TRANSITION,
  duration: DURATIONS_MS.long,
};
