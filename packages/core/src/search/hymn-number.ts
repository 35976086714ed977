import { encodeSounds } from './encode-sounds';
import { foldText } from './fold-text';
import { matchText } from './match-text';
import { parseSearchQuery } from './search-query';

const NUMBER_QUERY_PATTERN = /^(\D*?)0*(\d{1,5}(?:[a-z]\b)?)(\D*)$/;
// Words that announce a number without naming a book.
const NUMBER_WORDS = new Set(
  'no number num hymn song गीत भजन संख्या नंबर नं क्रमांक పాట సంఖ్య பாடல் எண் ಹಾಡು'.split(' '),
);

export interface HymnNumberQuery {
  number: string;
  /** Empty when the query names no book. */
  bookText: string;
}

function splitWords(foldedText: string): string[] {
  return foldedText.split(/[\s!-/:-@]+/).filter(Boolean);
}

/** Reads "11", "#११", "zion 11" or "11 christ in song". Returns null unless there is one number. */
export function parseHymnNumberQuery(text: string): HymnNumberQuery | null {
  const match = NUMBER_QUERY_PATTERN.exec(foldText(text));
  if (!match) return null;
  const [, textBefore, number, textAfter] = match;
  const words = splitWords(`${textBefore} ${textAfter}`).filter((word) => !NUMBER_WORDS.has(word));
  return { number, bookText: words.join(' ') };
}

/** Matches a book by words of its name, in any script, or by its initials. */
export function createBookNameMatcher(bookText: string): (name: string) => boolean {
  const query = parseSearchQuery(bookText);
  if (!query) return () => true;
  const compactText = bookText.replace(/ /g, '');
  const results = new Map<string, boolean>();
  return (name) => {
    if (!results.has(name)) {
      const initials = splitWords(foldText(name))
        .map((word) => word[0])
        .join('');
      const isAbbreviation = compactText.length > 1 && initials.startsWith(compactText);
      results.set(name, isAbbreviation || matchText(query, encodeSounds(name)) !== null);
    }
    return results.get(name)!;
  };
}

/** Orders "2" before "11" before "11a", and an entry without a number last. */
export function compareHymnNumbers(left: string, right: string): number {
  const getValue = (number: string): number => parseInt(number, 10) || Number.MAX_SAFE_INTEGER;
  return getValue(left) - getValue(right) || Number(left > right) - Number(left < right);
}
