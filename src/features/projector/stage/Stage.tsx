import type { LyricScript } from '@stuti/types';
import { clsx } from 'clsx';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemeScope } from '@/theme/ThemeScope';
import type { DisplayFrame } from '../display-frame';
import { SlideView } from './SlideView';
import { useAutoHide } from './useAutoHide';

interface StageProps {
  frame: DisplayFrame | null;
  isBlank: boolean;
  script?: LyricScript | null;
  /** Buttons that appear on a tap or a mouse move, and then hide again. */
  controls: ReactNode;
  /** Rendered over the slide and centred. */
  children?: ReactNode;
}

/** The projected screen: one slide on the darkest theme, with no chrome. */
export function Stage({ frame, isBlank, script, controls, children }: StageProps): ReactElement {
  const { t } = useTranslation('projector');
  const { isVisible, showControls } = useAutoHide();
  // The window's size is known during render, so a resize never paints a slide at its old size.
  const { width, height } = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const size = { width: width - left - right, height: height - top - bottom };
  const hasSlide = frame && !isBlank && size.width > 0 && size.height > 0;

  return (
    <ThemeScope
      name="midnight"
      className={clsx('flex-1 overflow-hidden', isBlank ? 'bg-scrim' : 'bg-page')}
    >
      <StatusBar hidden />
      <View
        role="main"
        onPointerMove={(event) => event.nativeEvent.pointerType === 'mouse' && showControls()}
        className="absolute"
        style={{ top, left, ...size }}
      >
        <Pressable
          role="button"
          aria-label={t('display.showControls')}
          onPress={showControls}
          className={clsx(
            'absolute inset-0 web:outline-none',
            isVisible ? 'web:cursor-default' : 'web:cursor-none',
          )}
        />
        <View pointerEvents="none">
          {hasSlide && <SlideView frame={frame} size={size} script={script} />}
        </View>
        <View pointerEvents="box-none" className="absolute inset-0 justify-center">
          {children}
        </View>
        <View
          pointerEvents={isVisible ? 'auto' : 'none'}
          onFocus={showControls}
          className={clsx(
            'absolute right-2 top-2 max-w-[95%] flex-row rounded-full bg-tonal px-1',
            isVisible ? 'opacity-100' : 'opacity-0',
          )}
        >
          {controls}
        </View>
      </View>
    </ThemeScope>
  );
}
