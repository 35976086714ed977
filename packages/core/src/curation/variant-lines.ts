import type { Song } from '@stuti/types';
import { getLyricLines } from '../chart/lyrics';
import { foldText } from '../search/fold-text';
import { createShingles, getCoverage, getTextSymbols, type Shingles } from './shingles';

const MIN_REMAINING_COVERAGE = 0.5;
// ASCII spaces and punctuation, dandas, and the General Punctuation block.
const SEPARATOR_PATTERN = /[\s!-/:-@[-`{-~।॥\u2000-\u206f]+/g;

/** Removes case, accents, spacing and punctuation. */
export function compactText(text: string): string {
  return foldText(text).replace(SEPARATOR_PATTERN, '');
}

/** The distinct `lines` that `body` lacks or words differently. Search reads them too. */
export function findVariantLines(lines: string[], body: string): string[] {
  const bodyLines = getLyricLines(body);
  const otherLines = lines.filter((line) => !bodyLines.includes(line));
  if (otherLines.length === 0) return [];
  let knownText = compactText(bodyLines.join('\n'));
  const variantLines: string[] = [];
  for (const line of new Set(otherLines)) {
    const text = compactText(line);
    if (knownText.includes(text)) continue;
    knownText += `\n${text}`;
    variantLines.push(line);
  }
  return variantLines;
}

function getLyricShingles(body: string): Shingles {
  return createShingles(getTextSymbols(getLyricLines(body).join('\n')));
}

/** Drops the variants of the lines that an edit removed, so that search stops quoting them. */
export function pruneVariantLines({ body, variantLines }: Song, previousBody = body): string[] {
  if (body === previousBody || variantLines.length === 0) return variantLines;
  const [shingles, previousShingles] = [body, previousBody].map(getLyricShingles);
  return variantLines.filter((line) => {
    const lineShingles = getLyricShingles(line);
    const previousCoverage = getCoverage(lineShingles, previousShingles);
    return getCoverage(lineShingles, shingles) >= MIN_REMAINING_COVERAGE * previousCoverage;
  });
}
