import { canRomanize, romanizeFragments } from '@stuti/core/scripts/romanize';
import type { TextRange } from '@stuti/types';
import type { ReactElement } from 'react';
import { Text, type TextProps } from '@/components/Text';
import { usePreferences } from '@/services/preferences/preferences-store';
import { splitAtRanges } from './highlight-fragments';

export interface SongTextProps extends TextProps {
  text: string;
  language: string;
  /** The parts of `text` to highlight. */
  ranges?: TextRange[];
}

function capitalizeFirstLetter(fragments: string[]): string[] {
  const firstIndex = fragments.findIndex(Boolean);
  return fragments.map((fragment, index) =>
    index === firstIndex ? fragment[0].toUpperCase() + fragment.slice(1) : fragment,
  );
}

function HighlightedText({
  fragments,
  ...textProps
}: TextProps & { fragments: string[] }): ReactElement {
  return (
    <Text {...textProps}>
      {fragments.map((fragment, index) =>
        index % 2 === 0 ? (
          fragment
        ) : (
          <Text key={index} testID="highlight" color="ink" className="bg-highlight">
            {fragment}
          </Text>
        ),
      )}
    </Text>
  );
}

/** A title or lyric line in the preferred script: its own, Latin letters, or one above the other. */
export function SongText({
  text,
  language,
  ranges = [],
  ...textProps
}: SongTextProps): ReactElement {
  const script = usePreferences((preferences) => preferences.lyricScript);
  const fragments = splitAtRanges(text, ranges);
  const nativeText = <HighlightedText {...textProps} fragments={fragments} />;
  if (script === 'native' || !canRomanize(language)) return nativeText;

  const romanized = romanizeFragments(fragments, language);
  if (romanized.join('') === text) return nativeText;

  const latinFragments = capitalizeFirstLetter(romanized);
  if (script === 'latin') return <HighlightedText {...textProps} fragments={latinFragments} />;
  return (
    <>
      {nativeText}
      <HighlightedText
        variant="small"
        face="serifItalic"
        color={textProps.color ?? 'muted'}
        numberOfLines={textProps.numberOfLines}
        fragments={latinFragments}
      />
    </>
  );
}
