import { canRomanize, romanizeText } from '@stuti/core/scripts/romanize';
import type { LyricScript, SongSummary } from '@stuti/types';
import { capitalizeText } from './song-labels';

interface DisplayTitles {
  title: string;
  /** The second line, when both scripts are shown. */
  latinTitle: string | null;
}

export function getDisplayTitles(
  { title, language }: SongSummary,
  script: LyricScript,
): DisplayTitles {
  const romanized =
    script !== 'native' && canRomanize(language) ? romanizeText(title, language) : title;
  if (romanized === title) return { title, latinTitle: null };
  const latinTitle = capitalizeText(romanized);
  return script === 'latin' ? { title: latinTitle, latinTitle: null } : { title, latinTitle };
}
