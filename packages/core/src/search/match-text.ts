import type { TextRange } from '@stuti/types';
import { alignPattern, type Alignment } from './align-pattern';
import { isDigit, VARIANT_COST } from './edit-costs';
import { findWindows } from './find-windows';
import type { Pattern, Phrase, SearchQuery } from './search-query';
import { createSoundTable, FIRST_INDIC_CODE, isSeparator } from './sound-codes';

const MAX_KEY_EDIT_SHARE = 0.35;
const WORD_ERROR_SHARE = 0.6;
// These limits bound the time of a query that repeats common words.
const MAX_REORDERED_WORD_COUNT = 8;
const MAX_WORD_OCCURRENCE_COUNT = 20;
const MAX_ANCHOR_COUNT = 4;
const REORDERED_WORDS_COST = 4;
const MAX_GAP_COST_PER_WORD = 8;
const SOUNDS_PER_GAP_COST = 3;

export interface TextMatch {
  /** 0 for an exact match. See edit-costs.ts for the scale. */
  cost: number;
  /** Offsets into the sound codes, in text order. */
  spans: TextRange[];
}

const LATIN_FLAG = 1;
const INDIC_FLAG = 2;
const SCRIPT_FLAGS = createSoundTable((code) => {
  if (code >= FIRST_INDIC_CODE) return INDIC_FLAG;
  return isSeparator(code) || isDigit(code) ? 0 : LATIN_FLAG;
});

/** A text has both readings when, for example, a Hindi title has an English alternative. */
function listReadings(text: Uint8Array): (keyof Phrase)[] {
  let flags = 0;
  for (let index = 0; index < text.length; index++) flags |= SCRIPT_FLAGS[text[index]];
  if (!(flags & INDIC_FLAG)) return ['forLatinText'];
  return flags & LATIN_FLAG ? ['forIndicText', 'forLatinText'] : ['forIndicText'];
}

/** Finds the occurrences that have the lowest cost, and stops after `maxCount` exact ones. */
function findOccurrences(
  pattern: Pattern,
  text: Uint8Array,
  costLimit: number,
  maxCount: number,
): Alignment[] {
  if (costLimit < 0) return [];
  let maxCost = Math.min(pattern.maxCost, costLimit);
  const maxKeyDistance = Math.min(
    Math.round(MAX_KEY_EDIT_SHARE * pattern.keyLength),
    Math.ceil(maxCost / VARIANT_COST),
  );
  let occurrences: Alignment[] = [];
  for (const window of findWindows(pattern, text, maxKeyDistance)) {
    for (const alignment of alignPattern(pattern, text, window, maxCost)) {
      if (alignment.cost > maxCost) continue;
      if (alignment.cost < maxCost) occurrences = [];
      maxCost = alignment.cost;
      occurrences.push(alignment);
      if (maxCost === 0 && occurrences.length === maxCount) return occurrences;
    }
  }
  return occurrences.slice(0, maxCount);
}

function isOverlapping(left: TextRange, right: TextRange): boolean {
  return left.start < right.end && right.start < left.end;
}

/** Takes, for each other word, its free occurrence that is nearest to `anchor`. */
function groupOccurrences(anchor: Alignment, otherWords: Alignment[][]): TextMatch | null {
  const getDistance = ({ start }: Alignment): number => Math.abs(start - anchor.start);
  const spans = [anchor];
  for (const occurrences of otherWords) {
    const [nearest] = occurrences
      .filter((occurrence) => !spans.some((span) => isOverlapping(span, occurrence)))
      .sort((left, right) => getDistance(left) - getDistance(right));
    if (!nearest) return null;
    spans.push(nearest);
  }
  spans.sort((left, right) => left.start - right.start);
  const gapLength = spans
    .slice(1)
    .reduce((sum, span, index) => sum + span.start - spans[index].end - 1, 0);
  const gapCost = Math.min(
    MAX_GAP_COST_PER_WORD * spans.length,
    Math.max(0, Math.floor(gapLength / SOUNDS_PER_GAP_COST)),
  );
  const cost = spans.reduce((sum, span) => sum + span.cost, REORDERED_WORDS_COST + gapCost);
  return { cost, spans };
}

function matchWords(words: Pattern[], text: Uint8Array, maxErrorCost: number): TextMatch | null {
  const occurrencesByWord: Alignment[][] = [];
  let remainingCost = maxErrorCost;
  for (const word of words) {
    const occurrences = findOccurrences(word, text, remainingCost, MAX_WORD_OCCURRENCE_COUNT);
    if (occurrences.length === 0) return null;
    remainingCost -= occurrences[0].cost;
    occurrencesByWord.push(occurrences);
  }
  const [anchors, ...otherWords] = occurrencesByWord.sort(
    (left, right) => left.length - right.length,
  );
  const matches = anchors
    .slice(0, MAX_ANCHOR_COUNT)
    .flatMap((anchor) => groupOccurrences(anchor, otherWords) ?? []);
  return matches.sort((left, right) => left.cost - right.cost)[0] ?? null;
}

/** Matches the query as a phrase, or as separate words in any order, whichever costs less. */
function matchReading(
  query: SearchQuery,
  reading: keyof Phrase,
  text: Uint8Array,
  costLimit: number,
): TextMatch | null {
  const pattern = query.phrase[reading];
  const [occurrence] = findOccurrences(pattern, text, costLimit, 1);
  const phraseMatch = occurrence ? { cost: occurrence.cost, spans: [occurrence] } : null;
  if (query.words.length === 1 || query.words.length > MAX_REORDERED_WORD_COUNT) return phraseMatch;
  const wordCostLimit = phraseMatch ? phraseMatch.cost - 1 : costLimit;
  // Words that may be anywhere match by chance more often, so they are allowed fewer errors.
  const maxErrorCost = Math.min(
    wordCostLimit - REORDERED_WORDS_COST,
    WORD_ERROR_SHARE * pattern.maxCost,
  );
  const words = query.words.map((word) => word[reading]);
  const wordMatch = matchWords(words, text, maxErrorCost);
  return wordMatch && wordMatch.cost <= wordCostLimit ? wordMatch : phraseMatch;
}

/** Finds the cheapest match of the query inside `text`, which is the result of `encodeSounds`. */
export function matchText(
  query: SearchQuery,
  text: Uint8Array,
  costLimit = Infinity,
): TextMatch | null {
  let bestMatch: TextMatch | null = null;
  for (const reading of listReadings(text)) {
    bestMatch =
      matchReading(query, reading, text, bestMatch ? bestMatch.cost - 1 : costLimit) ?? bestMatch;
  }
  return bestMatch;
}
