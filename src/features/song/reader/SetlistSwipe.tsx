import { Stack } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { Direction } from './useSetlistPosition';

const ACTIVATION_DISTANCE = 24;
const VERTICAL_TOLERANCE = 16;
const SWIPE_DISTANCE = 64;
/** The left edge stays free for the system's back gesture. */
const BACK_GESTURE_WIDTH = 32;

interface SetlistSwipeProps {
  onSwipe: (direction: Direction) => void;
  children: ReactNode;
}

export function SetlistSwipe({ onSwipe, children }: SetlistSwipeProps): ReactElement {
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .hitSlop({ left: -BACK_GESTURE_WIDTH })
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-VERTICAL_TOLERANCE, VERTICAL_TOLERANCE])
    .onEnd(({ translationX }, isSuccessful) => {
      if (isSuccessful && Math.abs(translationX) > SWIPE_DISTANCE)
        onSwipe(translationX < 0 ? 1 : -1);
    });
  return (
    <>
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <GestureDetector gesture={gesture} touchAction="pan-y">
        {/* A browser resets touch-action inside a scroll view, so it is set on every descendant. */}
        <View collapsable={false} className="flex-1 web:[&_*]:touch-pan-y">
          {children}
        </View>
      </GestureDetector>
    </>
  );
}
