import { createSlideDeck, findSlide } from '@stuti/core/slides/slide-deck';
import { layOutSlides, type ParagraphLayout } from '@stuti/core/slides/slide-layout';
import type { Size } from '@stuti/core/slides/slide-metrics';
import type { LyricScript } from '@stuti/types';
import { clsx } from 'clsx';
import { useMemo, type ReactElement } from 'react';
import { Text, View } from 'react-native';
import { useScriptFont } from '@/theme/useScriptFont';
import type { DisplayFrame } from '../display-frame';
import { JoinSlide } from './JoinSlide';
import { SlideCredit } from './SlideCredit';

interface SlideViewProps {
  frame: DisplayFrame;
  size: Size;
  /** Overrides the host's script on this screen. Slides stay split as the host's are. */
  script?: LyricScript | null;
  hasCredit?: boolean;
}

function SlideParagraph({ rows, isSecondary, ...metrics }: ParagraphLayout): ReactElement {
  const text = rows.join('\n');
  const { fontFamily } = useScriptFont(text, 'serif');
  return (
    <Text
      // The text already fills the screen, so the system's text size would push it over the edge.
      allowFontScaling={false}
      className={clsx('text-center', isSecondary ? 'text-primary' : 'text-ink')}
      style={{ fontFamily, ...metrics }}
    >
      {text}
    </Text>
  );
}

export function SlideView({ frame, size, script, hasCredit = true }: SlideViewProps): ReactElement {
  const { song, state } = frame;
  const { width, height } = size;
  const deck = useMemo(
    () => createSlideDeck(song, { script: state.script, fontScale: state.fontScale }),
    [song, state.script, state.fontScale],
  );
  const layouts = useMemo(
    () => layOutSlides(deck, script ?? state.script, { width, height }),
    [deck, script, state.script, width, height],
  );
  const slide = findSlide(deck, state.sectionIndex, state.slideIndex);

  if (state.joinCode) return <JoinSlide code={state.joinCode} size={size} />;
  return (
    <View className="justify-center" style={size}>
      <View testID="slide-lyrics">
        {layouts[deck.slides.indexOf(slide)].map((paragraph, index) => (
          <SlideParagraph key={index} {...paragraph} />
        ))}
      </View>
      {hasCredit && <SlideCredit song={song} size={size} />}
    </View>
  );
}
