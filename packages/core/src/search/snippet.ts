import type { Snippet, TextRange } from '@stuti/types';
import { encodeSounds } from './encode-sounds';
import { LINE_BREAK, SPACE } from './sound-codes';

// One character of a script without spaces, or a run of anything but spaces and punctuation.
const TOKEN_PATTERN = /[\u3040-\u9fff]|[^\s!-&(-/:-@[-_{-~।॥–—“”…\u3000-\u9fff\uff00-\uff0f]+/g;
const MAX_LINE_COUNT = 3;
const MAX_LEAD_LENGTH = 36;
const MAX_TAIL_LENGTH = 80;
const ELLIPSIS = '…';

/** For each line that a match touches, the indexes of the matching words. */
export type MatchedWords = Map<number, Set<number>>;

/** Converts offsets into sound codes to positions that apply to the original text. */
export function locateWords(sounds: Uint8Array, spans: TextRange[]): MatchedWords {
  const words: MatchedWords = new Map();
  let lineIndex = 0;
  let wordIndex = 0;
  let index = 0;
  for (const { start, end } of spans) {
    for (; index < end; index++) {
      if (sounds[index] === LINE_BREAK) {
        lineIndex++;
        wordIndex = 0;
      } else if (sounds[index] === SPACE) {
        wordIndex++;
      } else if (index >= start) {
        words.set(lineIndex, (words.get(lineIndex) ?? new Set<number>()).add(wordIndex));
      }
    }
  }
  return words;
}

/** Ranges cover whole words, so a highlight never splits a conjunct. Adjacent words share one. */
export function getWordRanges(line: string, wordIndexes: Set<number>): TextRange[] {
  const ranges: TextRange[] = [];
  let wordIndex = 0;
  let isPreviousMatched = false;
  for (const { 0: token, index: start } of line.matchAll(TOKEN_PATTERN)) {
    const sounds = encodeSounds(token);
    if (sounds.length === 0) continue;
    let isMatched = wordIndexes.has(wordIndex++);
    for (const sound of sounds)
      if (sound === SPACE && wordIndexes.has(wordIndex++)) isMatched = true;
    const end = start + token.length;
    if (isMatched && isPreviousMatched) ranges[ranges.length - 1].end = end;
    else if (isMatched) ranges.push({ start, end });
    isPreviousMatched = isMatched;
  }
  return ranges;
}

function shiftRanges(ranges: TextRange[], offset: number): TextRange[] {
  return ranges.map(({ start, end }) => ({ start: start + offset, end: end + offset }));
}

/** Cuts a long snippet between words, so that a narrow row still shows the match. */
function shortenSnippet({ text, ranges }: Snippet): Snippet {
  const tailEnd = text.indexOf(' ', ranges[ranges.length - 1].end + MAX_TAIL_LENGTH);
  const head = tailEnd < 0 ? text : text.slice(0, tailEnd) + ELLIPSIS;
  const leadStart = text.indexOf(' ', ranges[0].start - MAX_LEAD_LENGTH) + 1;
  if (ranges[0].start <= MAX_LEAD_LENGTH || leadStart === 0 || leadStart > ranges[0].start) {
    return { text: head, ranges };
  }
  return {
    text: ELLIPSIS + head.slice(leadStart),
    ranges: shiftRanges(ranges, ELLIPSIS.length - leadStart),
  };
}

/** Joins the matching lines. Returns undefined when `lines` no longer has the matched words. */
export function createSnippet(lines: string[], words: MatchedWords): Snippet | undefined {
  const snippet: Snippet = { text: '', ranges: [] };
  for (const [lineIndex, wordIndexes] of [...words].slice(0, MAX_LINE_COUNT)) {
    if (lineIndex >= lines.length) break;
    if (snippet.text) snippet.text += words.has(lineIndex - 1) ? ' ' : ` ${ELLIPSIS} `;
    snippet.ranges.push(
      ...shiftRanges(getWordRanges(lines[lineIndex], wordIndexes), snippet.text.length),
    );
    snippet.text += lines[lineIndex];
  }
  return snippet.ranges.length > 0 ? shortenSnippet(snippet) : undefined;
}
