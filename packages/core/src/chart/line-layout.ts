import type { ChartLine, ChartSegment } from '@stuti/types';
import { splitSyllables } from './syllables';

/** Segments that wrap as one unit. Each draws its chord or annotation above its own text. */
export type ChartWord = ChartSegment[];

const MAX_JOINED_LENGTH = 12;

/** Groups a line into words, with every chord at the start of a syllable. */
export function splitIntoWords(line: ChartLine): ChartWord[] {
  return joinShortWords(groupByWhitespace(line.segments).map(snapSegments));
}

function groupByWhitespace(segments: ChartSegment[]): ChartWord[] {
  const words: ChartWord[] = [[]];
  for (const segment of segments) {
    const [firstText, ...laterTexts] = segment.text.trim().split(/\s+/);
    // A chord typed before a space belongs to the word after the space.
    if (/^\s/.test(segment.text)) words.push([]);
    words[words.length - 1].push({ ...segment, text: firstText });
    for (const text of laterTexts) words.push([{ text }]);
    if (/\s$/.test(segment.text)) words.push([]);
  }
  return words.filter((word) => word.length > 0);
}

function snapSegments(word: ChartWord): ChartWord {
  if (word.length === 1) return word;
  const wordText = word.map((segment) => segment.text).join('');
  const syllableStarts = getSyllableStarts(wordText);
  let offset = 0;
  const starts = word.map((segment) => {
    const start = syllableStarts[offset] ?? wordText.length;
    offset += segment.text.length;
    return start;
  });
  return word.map((segment, index) => ({
    ...segment,
    text: wordText.slice(starts[index], starts[index + 1]),
  }));
}

/** For each UTF-16 offset of `text`, the offset at which its syllable starts. */
function getSyllableStarts(text: string): number[] {
  const starts: number[] = [];
  for (const syllable of splitSyllables(text)) {
    const start = starts.length;
    while (starts.length < start + syllable.length) starts.push(start);
  }
  return starts;
}

/** Takes fewer views to draw, and lets a long chord extend over the short words after it. */
function joinShortWords(words: ChartWord[]): ChartWord[] {
  const joinedWords: ChartWord[] = [];
  for (const word of words) {
    const previous = joinedWords.at(-1)?.at(-1);
    const [{ chord, annotation, text }] = word;
    const isPlain = word.length === 1 && chord === undefined && annotation === undefined;
    if (previous && isPlain && previous.text.length + text.length < MAX_JOINED_LENGTH) {
      previous.text += ` ${text}`;
    } else {
      joinedWords.push(word);
    }
  }
  return joinedWords;
}
