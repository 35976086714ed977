import { getLyricLines } from '../chart/lyrics';
import { foldText } from '../search/fold-text';

// ASCII spaces and punctuation, dandas, and the General Punctuation block.
const SEPARATOR_PATTERN = /[\s!-/:-@[-`{-~।॥\u2000-\u206f]+/g;

/** Removes case, accents, spacing and punctuation. */
export function compactText(text: string): string {
  return foldText(text).replace(SEPARATOR_PATTERN, '');
}

/** The distinct `lines` that `body` lacks or words differently. Search reads them too. */
export function findVariantLines(lines: string[], body: string): string[] {
  let knownText = compactText(getLyricLines(body).join('\n'));
  const variantLines: string[] = [];
  for (const line of lines) {
    const text = compactText(line);
    if (knownText.includes(text)) continue;
    knownText += `\n${text}`;
    variantLines.push(line);
  }
  return variantLines;
}
