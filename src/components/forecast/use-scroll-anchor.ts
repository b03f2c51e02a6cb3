import { useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

interface ScrollAnchor {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  /** For the view whose height changes. */
  handleLayout: (event: LayoutChangeEvent) => void;
  /** Keeps the content below that view still on the screen through its next change of height. */
  holdPosition: () => void;
  scrollToStart: () => void;
}

export function useScrollAnchor(): ScrollAnchor {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const positionRef = useRef({ offsetY: 0, height: 0, isHeld: false });
  const isMotionReduced = useReducedMotion();

  return {
    scrollRef,
    handleScroll: ({ nativeEvent }) => {
      positionRef.current = {
        ...positionRef.current,
        offsetY: nativeEvent.contentOffset.y,
        isHeld: false,
      };
    },
    handleLayout: ({ nativeEvent: { layout } }) => {
      const { offsetY, height, isHeld } = positionRef.current;
      positionRef.current = { offsetY, height: layout.height, isHeld: false };
      if (isHeld)
        scrollRef.current?.scrollTo({
          y: Math.max(0, offsetY + layout.height - height),
          animated: false,
        });
    },
    holdPosition: () => {
      positionRef.current.isHeld = true;
    },
    scrollToStart: () => {
      positionRef.current.isHeld = false;
      scrollRef.current?.scrollTo({ y: 0, animated: !isMotionReduced });
    },
  };
}
