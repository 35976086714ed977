import type { SongFormat } from '@stuti/types';
import { readSectionCode } from '../draft/section-label';
import type { SongDraft } from '../draft/song-draft';
import { assembleDraft } from '../text/assemble-draft';
import { readHeader } from '../text/header';
import { isExportedChordPro, readExportedChordPro } from '../text/read-exported-chordpro';
import { findSongStartIndexes } from '../text/song-boundaries';
import { splitLines } from '../text/split-lines';
import { readTokens } from '../text/read-tokens';
import { createLabelToken, type Token } from '../text/tokenize';
import { markTranscriberNotes } from '../text/transcriber-notes';

export interface FileContent {
  format: SongFormat;
  drafts: SongDraft[];
}

interface TextSong {
  format: SongFormat;
  draft: SongDraft;
}

const ONSONG_LABEL_PATTERN = /^[\w-]+(?: \w+)?:$/;
const ONSONG_STYLE_PATTERN = /^(?:[*/!]|[&>][#\w]+:)+/;
/** ChordPro's plain text output writes its directives as "-- Title: …" and "-- Start of chorus". */
const PRINTED_TITLE_PATTERN = /^-- title:/i;

/** Reads ChordPro, OnSong, chords above lyrics and plain text, which files freely mix. */
export function readText(text: string, fileName = ''): FileContent {
  const lines = text.split(/\r{0,2}\n|\r/);
  const startIndexes = findSongStartIndexes(lines);
  const songs = startIndexes.flatMap((startIndex, songIndex) => {
    const songLines = lines.slice(startIndex, startIndexes[songIndex + 1]);
    const { format, draft } = readSong(songLines, /\.onsong$/i.test(fileName));
    const isEmpty = draft.fields.length === 0 && draft.sections.length === 0;
    return isEmpty ? [] : { format, draft: { ...draft, line: startIndex + 1 } };
  });
  return { format: songs[0]?.format ?? 'plain-text', drafts: songs.map(({ draft }) => draft) };
}

function readSong(rawLines: string[], hasOnSongExtension: boolean): TextSong {
  const text = rawLines.join('\n');
  if (isExportedChordPro(text)) {
    return { format: 'chordpro', draft: readExportedChordPro(rawLines) };
  }
  const lines = restorePrintedDirectives(splitLines(text));
  const tokens = readTokens(lines);
  const format = hasOnSongExtension ? 'onsong' : identifyFormat(tokens);
  const titledTokens = readHeader(tokens, hasOnSongExtension);

  const songTokens = format === 'onsong' ? titledTokens.map(applyOnSongSyntax) : titledTokens;
  return { format, draft: assembleDraft(markTranscriberNotes(songTokens)) };
}

function identifyFormat(tokens: Token[]): SongFormat {
  const types = new Set(tokens.map(({ type }) => type));
  if (types.has('directive')) return 'chordpro';
  if (types.has('field') && types.has('label') && !types.has('tablature')) return 'onsong';
  if (types.has('chords')) return 'chords-over-lyrics';
  const hasBrackets = tokens.some((token) => token.type === 'lyrics' && token.text.includes('['));
  return hasBrackets ? 'chordpro' : 'plain-text';
}

function restorePrintedDirectives(lines: string[]): string[] {
  if (!lines.some((line) => PRINTED_TITLE_PATTERN.test(line))) return lines;
  return lines.map((line) => {
    if (!line.startsWith('-- ')) return line.replace(/ --$/, '');
    const text = line.slice('-- '.length);
    if (/^(?:sub)?title:/i.test(text)) return `{${text}}`;
    const isDirective = /^(?:(?:start|end) of \w+|new page|column break)$/i.test(text);
    return isDirective ? `{${text.replace(/ /g, '_')}}` : `{comment: ${text}}`;
  });
}

/** OnSong takes any short line with a colon as a label, and styles a line by its prefix. */
function applyOnSongSyntax(token: Token, index: number, tokens: Token[]): Token {
  if (token.type !== 'lyrics') return token;
  if (tokens[index - 1]?.type === 'blank' && ONSONG_LABEL_PATTERN.test(token.text)) {
    return createLabelToken(readSectionCode(token.text));
  }
  return {
    ...token,
    text: token.text.replace(ONSONG_STYLE_PATTERN, (style) => ' '.repeat(style.length)),
  };
}
