import { LAYOUT } from '@stuti/tokens';
import { useWindowDimensions } from 'react-native';

interface Layout {
  isTablet: boolean;
  isLandscape: boolean;
  isWide: boolean;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  return {
    isTablet: Math.min(width, height) >= LAYOUT.tabletMinSide,
    isLandscape: width > height,
    isWide: width >= LAYOUT.wideMinWidth,
  };
}
