import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { useKeyboardShortcuts } from '@/components/useKeyboardShortcuts';
import { enterFullScreen } from './full-screen';

export interface FullScreenControl {
  isFullScreen: boolean;
  toggleFullScreen(): void;
}

export function useFullScreen(): FullScreenControl {
  const navigation = useNavigation();
  const [isFullScreen, setIsFullScreen] = useState(false);
  const toggleFullScreen = (): void => setIsFullScreen(!isFullScreen);
  useKeyboardShortcuts({
    f: toggleFullScreen,
    F: toggleFullScreen,
    Escape: () => setIsFullScreen(false),
  });

  useEffect(() => {
    navigation.setOptions({
      navigationBarHidden: isFullScreen,
      autoHideHomeIndicator: isFullScreen,
      gestureEnabled: !isFullScreen,
    });
    if (isFullScreen) return enterFullScreen(() => setIsFullScreen(false));
  }, [isFullScreen, navigation]);

  return { isFullScreen, toggleFullScreen };
}
