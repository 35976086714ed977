import { getLyricLines } from '@stuti/core/chart/lyrics';
import type { DraftField, DraftSection } from '@stuti/formats/draft/song-draft';
import { getFirstLineTitle } from '@stuti/formats/file-report';
import { assembleDraft } from '@stuti/formats/text/assemble-draft';
import { splitLines } from '@stuti/formats/text/split-lines';
import { readTokens } from '@stuti/formats/text/read-tokens';

/** Needless, since the chorus follows each verse by default. */
const CHORUS_CUE_PATTERN = /(?<=\S)[ \t\u00a0]*[[(](?:chorus|refrain)[\])]/gi;

/** Reads plain lyrics with numbered or labelled stanzas. */
export function readStanzas(lyrics: string): DraftSection[] {
  return assembleDraft(readTokens(splitLines(lyrics.replace(CHORUS_CUE_PATTERN, '')))).sections;
}

/** Indian hymn books list a song by its first line. */
export function createFirstLineTitle(sections: DraftSection[]): DraftField {
  const [firstLine = ''] = getLyricLines(sections.flatMap(({ lines }) => lines).join('\n'));
  return ['title', getFirstLineTitle(firstLine)];
}
