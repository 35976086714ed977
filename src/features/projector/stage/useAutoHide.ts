import { useEffect, useRef, useState } from 'react';

const HIDE_DELAY_MS = 3500;

/** Controls start visible, and hide when `showControls` has not been called for a while. */
export function useAutoHide(): { isVisible: boolean; showControls(): void } {
  const [isVisible, setIsVisible] = useState(true);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  function restartTimer(): void {
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setIsVisible(false), HIDE_DELAY_MS);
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
