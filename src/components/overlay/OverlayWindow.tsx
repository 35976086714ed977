import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import type { OverlayWindowProps } from './overlay-props';

/** Modal handles Android's back button and, in browsers, Escape and the focus trap. */
export function OverlayWindow({ title, onClose, children }: OverlayWindowProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
