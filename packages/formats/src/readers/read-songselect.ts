import { readSectionCode } from '../draft/section-label';
import type { DraftField, SongDraft } from '../draft/song-draft';
import { splitLines } from '../text/split-lines';
import { readToken } from '../text/tokenize';
import { readText } from './read-text';

const USR_PATTERN = /^\s*\[File\]\s+Type\s?=\s?SongSelect/i;
const SONG_NUMBER_PATTERN = /^CCLI[- \u00a0](?:Song|Lied)[^\d\n]{0,12}\d+/im;
const COPYRIGHT_PATTERN = /^(?:©|\(c\)|copyright|public domain)/i;
const TERMS_PATTERN = /^(?:CCLI|For use solely)|ccli\.com/i;
const MAX_FOOTER_LINE_COUNT = 12;

export function isSongSelect(text: string): boolean {
  if (USR_PATTERN.test(text)) return true;
  const numberIndex = text.search(SONG_NUMBER_PATTERN);
  return numberIndex >= 0 && isFooter(text.slice(numberIndex));
}

/** People also type the number under a title, or after each of several songs. */
function isFooter(text: string): boolean {
  const lines = splitLines(text).filter(Boolean);
  const isMusic = (line: string): boolean =>
    ['label', 'chords'].includes(readToken(line)?.type ?? '');
  return lines.length <= MAX_FOOTER_LINE_COUNT && !lines.some(isMusic);
}

export function readSongSelect(text: string): SongDraft[] {
  const lines = splitLines(text);
  return USR_PATTERN.test(text) ? [readUsrFile(lines)] : readLyricsFile(lines);
}

/** The lyrics download: a title, labelled stanzas, and a footer around the song's CCLI number. */
function readLyricsFile(lines: string[]): SongDraft[] {
  const numberIndex = lines.findIndex((line) => SONG_NUMBER_PATTERN.test(line));
  const credits = lines
    .slice(numberIndex + 1)
    .map((line) => line.trim())
    .filter((line) => line && !TERMS_PATTERN.test(line));
  const songLines = lines.slice(0, numberIndex);
  // Since 2023 the writers are on the line above the number, and before that on the line below.
  const hasWritersBelow = credits.length > 0 && !COPYRIGHT_PATTERN.test(credits[0]);
  const writers = hasWritersBelow ? credits.shift() : takeWritersLine(songLines);
  const footerFields: DraftField[] = [
    ['author', writers ?? ''],
    ['copyright', credits.join('; ')],
  ];
  return readText(songLines.join('\n')).drafts.map((draft) => ({
    ...draft,
    fields: [...draft.fields, ...footerFields],
  }));
}

/** Removes the last line if it stands alone, which the last line of a stanza does not. */
function takeWritersLine(lines: string[]): string | undefined {
  const lastIndex = lines.findLastIndex(Boolean);
  const isWritersLine =
    lastIndex > 0 && lines[lastIndex - 1] === '' && readToken(lines[lastIndex])?.type === 'lyrics';
  return isWritersLine ? lines.splice(lastIndex)[0] : undefined;
}

/** The older .usr and .bin download: "Name=value" lines, with "/t" and "/n" as separators. */
function readUsrFile(lines: string[]): SongDraft {
  const fields = lines.flatMap((line): DraftField[] => {
    const [, name, value] = /^ *(\w+) *=(.*)$/.exec(line) ?? [];
    return name ? [[name.toLowerCase(), value.trim()]] : [];
  });
  const valuesByName = new Map(fields);
  const labels = valuesByName.get('fields')?.split('/t') ?? [];
  const stanzas = valuesByName.get('words')?.split('/t') ?? [];
  return {
    fields: fields
      .filter(([name]) => name !== 'words')
      .flatMap(([name, value]) => value.split('/t').map((item): DraftField => [name, item])),
    sections: stanzas.map((stanza, index) => ({
      name: labels[index] ? readSectionCode(labels[index]) : null,
      lines: stanza.split('/n'),
    })),
  };
}
