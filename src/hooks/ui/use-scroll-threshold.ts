import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

interface ScrollThreshold {
  isExceeded: boolean;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** Re-renders only when the vertical scroll offset crosses `thresholdY`. */
export function useScrollThreshold(thresholdY: number): ScrollThreshold {
  const [isExceeded, setIsExceeded] = useState(false);

  return {
    isExceeded,
    handleScroll: (event) => {
      setIsExceeded(event.nativeEvent.contentOffset.y > thresholdY);
    },
  };
}
