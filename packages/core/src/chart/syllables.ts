import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** Conjuncts that Unicode's grapheme rules split: all of Kannada's, and Tamil க்ஷ and ஸ்ரீ. */
const CONJUNCT_PATTERNS: [clusterEnd: RegExp, nextStart: RegExp][] = [
  [/\u0CCD\u200D?$/, /^[\u0C95-\u0CB9]/],
  [/க்$/, /^ஷ/],
  [/[ஸஶ]்$/, /^ரீ/],
];

/** Splits text into the clusters that a font draws as one unit, so a conjunct stays whole. */
export function splitSyllables(text: string): string[] {
  const syllables: string[] = [];
  for (const grapheme of splitGraphemes(text)) {
    const lastIndex = syllables.length - 1;
    const continuesConjunct =
      lastIndex >= 0 &&
      CONJUNCT_PATTERNS.some(
        ([end, start]) => start.test(grapheme) && end.test(syllables[lastIndex]),
      );
    if (continuesConjunct) syllables[lastIndex] += grapheme;
    else syllables.push(grapheme);
  }
  return syllables;
}
