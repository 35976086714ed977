import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import type { OverlayWindowProps } from './overlay-props';

/** Not a Modal, because iOS refuses to present one while a sibling is open or closing. */
export function OverlayWindow({ title, onClose, children }: OverlayWindowProps): ReactElement {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      <View aria-label={title} onAccessibilityEscape={onClose} className="flex-1">
        {children}
      </View>
    </FullWindowOverlay>
  );
}
