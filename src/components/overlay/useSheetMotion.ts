import { DURATIONS_MS, EASINGS } from '@stuti/tokens';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import type { AnimatedStyle, SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useEntranceProgress } from './useEntranceProgress';

const DRAG_ACTIVATION_DISTANCE = 8;
const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 800;

interface SheetMotion {
  progress: SharedValue<number>;
  style: AnimatedStyle<ViewStyle>;
  dragGesture: PanGesture;
  /** Slides the sheet out, then calls `onClose`. */
  dismissSheet: () => void;
}

export function useSheetMotion(onClose: () => void): SheetMotion {
  const { height } = useWindowDimensions();
  const progress = useEntranceProgress(DURATIONS_MS.reposition);
  const dragOffset = useSharedValue(0);
  const style = useAnimatedStyle(() => ({
    transform: [{ translateY: dragOffset.get() + (1 - progress.get()) * height }],
  }));

  function finishDismissal(): void {
    onClose();
    // The sheet returns if its owner keeps it open, for example to confirm discarding typed text.
    dragOffset.set(0);
    progress.set(withDelay(DURATIONS_MS.reposition, withTiming(1)));
  }

  function dismissSheet(): void {
    const timing = { duration: DURATIONS_MS.exit, easing: Easing.bezier(...EASINGS.exit) };
    progress.set(
      withTiming(0, timing, (isFinished) => {
        if (isFinished) scheduleOnRN(finishDismissal);
      }),
    );
  }

  const dragGesture = Gesture.Pan()
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(dismissSheet);
      } else {
        dragOffset.set(withTiming(0, { duration: DURATIONS_MS.enter }));
      }
    });

  return { progress, style, dragGesture, dismissSheet };
}
