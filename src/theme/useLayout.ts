import { LAYOUT } from '@stuti/tokens';
import { useWindowDimensions } from 'react-native';

interface Layout {
  /** True for a desktop too, however short its window is. */
  isTablet: boolean;
  isLandscape: boolean;
  isWide: boolean;
  isDesktop: boolean;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const isDesktop = width >= LAYOUT.desktopMinWidth;
  return {
    isTablet: isDesktop || Math.min(width, height) >= LAYOUT.tabletMinSide,
    isLandscape: width > height,
    isWide: width >= LAYOUT.wideMinWidth,
    isDesktop,
  };
}
