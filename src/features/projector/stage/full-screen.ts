import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import { BackHandler } from 'react-native';

/** Turns the screen to landscape. Android's back button calls `onExit`. Returns the undo function. */
export function enterFullScreen(onExit: () => void): () => void {
  lockAsync(OrientationLock.LANDSCAPE).catch(console.warn);
  const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onExit();
    return true;
  });
  return () => {
    backSubscription.remove();
    unlockAsync().catch(console.warn);
  };
}
