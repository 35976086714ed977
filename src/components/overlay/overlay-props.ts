import type { ReactNode } from 'react';

export interface OverlayWindowProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}
