import type { ChartWord } from '@stuti/core/chart/line-layout';
import type { ChartSegment } from '@stuti/types';
import { createContext, use, type ReactElement } from 'react';
import { Pressable, Text, View } from 'react-native';
import type { ChartTypography } from './useChartTypography';

/** Keeps the lyric row's height under a chord that has no syllable. */
const ZERO_WIDTH_SPACE = '\u200b';
const WRAP_INDENT = 16;
const CHORD_HIT_SLOP = { left: 12, right: 12 };

/** Maps a written chord to its label. Through a context, transposing updates only the labels. */
export const ChordLabelContext = createContext<((symbol: string) => string) | undefined>(undefined);

interface SharedProps {
  typography: ChartTypography;
  onChordPress?: (symbol: string) => void;
}

function ChordLabel({ symbol }: { symbol: string }): string {
  return use(ChordLabelContext)?.(symbol) ?? symbol;
}

function Segment({
  segment,
  typography,
  onChordPress,
}: SharedProps & { segment: ChartSegment }): ReactElement {
  const { chord, annotation, text } = segment;
  const lyric = (
    <Text className="max-w-full text-ink" allowFontScaling={false} style={typography.lyric}>
      {text || ZERO_WIDTH_SPACE}
    </Text>
  );
  if (chord === undefined && annotation === undefined) return lyric;

  const label = chord ? (
    <Text testID="chord" className="text-chord" allowFontScaling={false} style={typography.chord}>
      <ChordLabel symbol={chord} />
    </Text>
  ) : (
    <Text className="text-muted" allowFontScaling={false} style={typography.annotation}>
      {annotation}
    </Text>
  );
  // The syllable is part of the touch target, because a chord alone is too small for a thumb.
  return chord && onChordPress ? (
    <Pressable
      role="button"
      hitSlop={CHORD_HIT_SLOP}
      onPress={() => onChordPress(chord)}
      className="max-w-full active:opacity-50"
    >
      {label}
      {lyric}
    </Pressable>
  ) : (
    <View className="max-w-full">
      {label}
      {lyric}
    </View>
  );
}

/** Each chord shares a box with its syllable, so it stays above it at any width and text size. */
export function ChordLine({
  words,
  ...shared
}: SharedProps & { words: ChartWord[] }): ReactElement {
  const { wordGap } = shared.typography;
  return (
    <View
      className="flex-row flex-wrap items-end"
      style={{ columnGap: wordGap, paddingLeft: WRAP_INDENT }}
    >
      {/* Pulls the first row back, so that only wrapped rows are indented. */}
      <View style={{ marginLeft: -WRAP_INDENT - wordGap }} />
      {words.map((word, wordIndex) =>
        word.length === 1 ? (
          <Segment key={wordIndex} segment={word[0]} {...shared} />
        ) : (
          <View key={wordIndex} className="max-w-full flex-row flex-wrap items-end">
            {word.map((segment, segmentIndex) => (
              <Segment key={segmentIndex} segment={segment} {...shared} />
            ))}
          </View>
        ),
      )}
    </View>
  );
}
