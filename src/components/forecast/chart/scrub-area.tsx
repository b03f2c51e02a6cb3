import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { moveCursor, type CursorProps } from './cursor-store';

/** The axis on which a finger first travels this far decides between scrubbing and scrolling. */
const DIRECTION_LOCK_DISTANCE = 7;

interface ScrubAreaProps extends CursorProps {
  children: ReactNode;
}

export function ScrubArea({ children, ...cursorProps }: ScrubAreaProps): ReactNode {
  function moveCursorToTouch({ x }: { x: number }): void {
    moveCursor(cursorProps, cursorProps.layout.getX.invert(x));
  }

  const pan = Gesture.Pan()
    .withTestId('chart-scrub')
    .runOnJS(true)
    .activeOffsetX([-DIRECTION_LOCK_DISTANCE, DIRECTION_LOCK_DISTANCE])
    .failOffsetY([-DIRECTION_LOCK_DISTANCE, DIRECTION_LOCK_DISTANCE])
    .onStart(moveCursorToTouch)
    .onUpdate(moveCursorToTouch);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DIRECTION_LOCK_DISTANCE)
    .onStart(moveCursorToTouch);

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
      <View aria-hidden collapsable={false}>
        {children}
      </View>
    </GestureDetector>
  );
}
