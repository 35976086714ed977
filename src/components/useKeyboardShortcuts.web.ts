import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import type { Shortcuts } from './keyboard/shortcuts';
import { useOverlayStore } from './overlay/overlay-store';

const INPUT_SELECTOR = 'input, textarea, select';
const CONTROL_SELECTOR = 'button, a, [role=tab], [role=switch], [role=radio], [role=checkbox]';

function isKeyReserved(event: KeyboardEvent): boolean {
  const hasModifier = event.ctrlKey || event.metaKey || event.altKey;
  const hasOverlay = useOverlayStore.getState().overlayIds.length > 0;
  if (hasModifier || hasOverlay) return true;
  if (!(event.target instanceof Element)) return false;
  const isActivationKey = event.key === ' ' || event.key === 'Enter';
  return event.target.matches(
    isActivationKey ? `${INPUT_SELECTOR}, ${CONTROL_SELECTOR}` : INPUT_SELECTOR,
  );
}

/** A clicked button keeps the focus, and would take the next space key for itself. */
function blurClickedControl(event: MouseEvent): void {
  const isPointerClick = event.detail > 0;
  if (!isPointerClick || !(event.target instanceof Element)) return;
  event.target.closest<HTMLElement>(`${CONTROL_SELECTOR}, [type=range]`)?.blur();
}

/** Handles keys, except while typing, under an overlay, or behind another screen. */
export function useKeyboardShortcuts(shortcuts: Shortcuts): void {
  const isFocused = useIsFocused();

  const handleKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const handler = shortcuts[event.key];
    if (!handler || isKeyReserved(event)) return;
    event.preventDefault();
    handler();
  });

  useEffect(() => {
    if (!isFocused) return;
    const controller = new AbortController();
    const options = { capture: true, signal: controller.signal };
    window.addEventListener('keydown', (event) => handleKeyDown(event), options);
    window.addEventListener('click', blurClickedControl, options);
    return () => controller.abort();
  }, [isFocused]);
}
