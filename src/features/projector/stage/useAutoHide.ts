import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

const HIDE_DELAY_MS = 3500;

/** Browsers do not reveal a screen reader, and React Native for Web always reports one. */
async function hasScreenReader(): Promise<boolean> {
  return Platform.OS !== 'web' && AccessibilityInfo.isScreenReaderEnabled();
}

/** Controls start visible, and hide when `showControls` has not been called for a while. */
export function useAutoHide(): { isVisible: boolean; showControls(): void } {
  const [isVisible, setIsVisible] = useState(true);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  function restartTimer(): void {
    clearTimeout(timer.current);
    // VoiceOver and TalkBack skip transparent views, so the controls stay visible for them.
    timer.current = setTimeout(async () => setIsVisible(await hasScreenReader()), HIDE_DELAY_MS);
  }

  useEffect(() => {
    restartTimer();
    return () => clearTimeout(timer.current);
  }, []);

  return {
    isVisible,
    showControls() {
      setIsVisible(true);
      restartTimer();
    },
  };
}
