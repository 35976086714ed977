import { useRef, type ReactElement, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { playHaptic } from '@/services/device/haptics';
import type { Action } from './action';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

const COMMIT_DISTANCE = 56;
/** Cards in one row of a grid have the same height. */
const FILL_STYLE = { flexGrow: 1 };

interface SwipeRowProps {
  action: Action & { icon: IconName };
  children: ReactNode;
}

/** The row moves with a mouse, so a browser would report the end of the drag as a click on it. */
function suppressClickAfterDrag(): void {
  if (Platform.OS !== 'web') return;
  const controller = new AbortController();
  const options = { capture: true, signal: controller.signal };
  window.addEventListener('click', (event) => event.stopPropagation(), options);
  for (const eventName of ['pointerup', 'pointercancel']) {
    window.addEventListener(eventName, () => setTimeout(() => controller.abort()), options);
  }
}

/** A card whose action runs on a swipe to the left, or from its button for those who cannot swipe. */
export function SwipeRow({ action, children }: SwipeRowProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);

  function commitSwipe(): void {
    playHaptic('warning');
    action.onPress();
    // A list may recycle this row for another item.
    swipeableRef.current?.reset();
  }

  return (
    <View className="grow overflow-hidden rounded-card">
      <Swipeable
        ref={swipeableRef}
        containerStyle={FILL_STYLE}
        childrenContainerStyle={FILL_STYLE}
        rightThreshold={COMMIT_DISTANCE}
        overshootRight={false}
        onSwipeableOpenStartDrag={suppressClickAfterDrag}
        onSwipeableOpen={commitSwipe}
        renderRightActions={() => (
          <View className="w-24 items-center justify-center">
            <View className="h-target w-target items-center justify-center rounded-full bg-error">
              <Icon name={action.icon} color="on-error" />
            </View>
          </View>
        )}
      >
        <View className="grow flex-row items-center rounded-card bg-card">
          <View className="flex-1">{children}</View>
          <IconButton
            icon={action.icon}
            label={action.label}
            color="muted"
            onPress={action.onPress}
          />
        </View>
      </Swipeable>
    </View>
  );
}
