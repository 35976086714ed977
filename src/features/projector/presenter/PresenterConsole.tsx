import { REFERENCE_ASPECT_RATIO } from '@stuti/core/slides/slide-deck';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Screen } from '@/components/Screen';
import { getDisplayTitles } from '@/features/song/song-titles';
import { useLayout } from '@/theme/useLayout';
import { FullScreenButton } from '../stage/FullScreenButton';
import type { FullScreenControl } from '../stage/useFullScreen';
import { CurrentSlide } from './CurrentSlide';
import { EndPresentationButton } from './EndPresentationButton';
import { NextSlide } from './NextSlide';
import { RunningOrder } from './RunningOrder';
import { SessionBanner } from './SessionBanner';
import { SessionCard } from './SessionCard';
import { SlideControls } from './SlideControls';
import { SlideSettings } from './SlideSettings';
import { UnplannedSongButton } from './UnplannedSongButton';
import type { Hosting } from './useHostedSession';
import type { PresentationControl } from './usePresentation';

/** The bars, the slide's label and a row of section chips, which the preview must leave room for. */
const RESERVED_HEIGHT = 240;

interface PresenterConsoleProps {
  control: PresentationControl;
  hosting: Hosting;
  fullScreen: FullScreenControl;
  onEnd: () => Promise<void>;
}

export function PresenterConsole({
  control,
  hosting,
  fullScreen,
  onEnd,
}: PresenterConsoleProps): ReactElement {
  const { t } = useTranslation('projector');
  const { isLandscape, isTablet } = useLayout();
  const { frame } = control;
  const maxPreviewWidth = (useWindowDimensions().height - RESERVED_HEIGHT) * REFERENCE_ASPECT_RATIO;

  return (
    <Screen
      title={frame ? getDisplayTitles(frame.song, frame.state.script).title : t('presenter.title')}
      width={isLandscape ? 'full' : 'content'}
      actions={
        <>
          <UnplannedSongButton onAdd={control.addSong} />
          <FullScreenButton {...fullScreen} />
        </>
      }
      footer={<SlideControls control={control} />}
    >
      <SessionBanner hosting={hosting} />
      <View className={isLandscape ? 'w-full max-w-6xl flex-row gap-6 self-center' : 'gap-2'}>
        <View
          className={clsx(isLandscape && (isTablet ? 'w-3/5' : 'w-2/5'))}
          style={isLandscape && isTablet && { maxWidth: maxPreviewWidth }}
        >
          <CurrentSlide control={control} />
        </View>
        <View className={clsx('gap-4', isLandscape && 'flex-1')}>
          <NextSlide control={control} />
          <SessionCard
            hosting={hosting}
            onProjectCode={(joinCode) => control.updatePresentation({ joinCode, blank: false })}
          />
          <SlideSettings control={control} />
          <RunningOrder control={control} />
          <EndPresentationButton onEnd={onEnd} />
        </View>
      </View>
    </Screen>
  );
}
