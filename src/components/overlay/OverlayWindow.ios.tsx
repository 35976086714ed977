import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { subscribeToSystemDialogs } from '@/services/device/system-dialog';
import type { OverlayWindowProps } from './overlay-props';

/** Not a Modal, because iOS refuses to present one while a sibling is open or closing. */
export function OverlayWindow({ title, onClose, children }: OverlayWindowProps): ReactElement {
  // FullWindowOverlay stays in front of everything in the window, the share sheet included.
  useEffect(() => subscribeToSystemDialogs(onClose), [onClose]);

  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      <View
        collapsable={false}
        aria-label={title}
        onAccessibilityEscape={onClose}
        className="flex-1"
      >
        {children}
      </View>
    </FullWindowOverlay>
  );
}
