import { getFieldKind } from '../draft/draft-fields';
import { findHeadingIndexes } from './song-headings';

const NEW_SONG_PATTERN = /^\s*\{(?:new_song|ns)\b[^{}]*\}\s*$/i;
const DIRECTIVE_NAME_PATTERN = /^\s*\{\s*(\w+)\s*:/;
const FIELD_NAME_PATTERN = /^\s*(\w[\w ]{2,20}):/;

/** Returns the index of the first line of each song in a text file. */
export function findSongStartIndexes(lines: string[]): number[] {
  const statedIndexes = lines.flatMap((line, index) =>
    NEW_SONG_PATTERN.test(line) ? index + 1 : [],
  );
  if (statedIndexes.length > 0) return [0, ...statedIndexes];
  const titleIndexes = findTitleFieldIndexes(lines);
  return [0, ...(titleIndexes.length > 0 ? titleIndexes.slice(1) : findHeadingIndexes(lines))];
}

/** A title starts a song if it is new and follows lyrics. The fields just above it go with it. */
function findTitleFieldIndexes(lines: string[]): number[] {
  const hasDirectives = lines.some((line) => DIRECTIVE_NAME_PATTERN.test(line));
  const namePattern = hasDirectives ? DIRECTIVE_NAME_PATTERN : FIELD_NAME_PATTERN;
  const indexes: number[] = [];
  let previousTitleLine = '';
  let headerIndex = 0;
  let hasLyrics = false;
  lines.forEach((line, index) => {
    const kind = getFieldKind(namePattern.exec(line)?.[1] ?? '');
    if (!kind) {
      headerIndex = index + 1;
      hasLyrics ||= /^\s*[^\s#{]/.test(line);
    } else if (kind === 'title' && line !== previousTitleLine) {
      if (hasLyrics || indexes.length === 0) indexes.push(headerIndex);
      previousTitleLine = line;
      hasLyrics = false;
    }
  });
  return indexes;
}
