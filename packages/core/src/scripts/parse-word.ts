import { LETTERS } from './letter-table';

export const ANUSVARA = 'ṁ';
export const VISARGA = 'ḥ';

/** One consonant or independent vowel with its signs. Sounds are ISO 15919, and empty if absent. */
export interface Akshara {
  source: string;
  consonant: string;
  vowel: string;
  /** An anusvara, chandrabindu or visarga. */
  coda: string;
}

/** Typists build ो and ौ from two signs that look the same on screen. */
const COMBINED_VOWELS: Record<string, string> = { āē: 'ō', āai: 'au' };

function isBaseLetter(character: string): boolean {
  const kind = LETTERS.get(character)?.kind;
  return kind === 'consonant' || kind === 'vowel' || kind === 'chillu';
}

function parseAkshara(source: string): Akshara {
  const text = source.normalize('NFC');
  const akshara = { source, consonant: '', vowel: '', coda: '' };
  for (const character of text) {
    const letter = LETTERS.get(character);
    if (letter?.kind === 'consonant') {
      const letterWithNukta = LETTERS.get(text.slice(0, 2));
      akshara.consonant = (letterWithNukta?.kind === 'consonant' ? letterWithNukta : letter).sound;
      akshara.vowel = 'a';
    } else if (letter?.kind === 'chillu') {
      akshara.consonant = letter.sound;
    } else if (letter?.kind === 'coda') {
      akshara.coda = letter.sound;
    } else if (letter) {
      akshara.vowel = COMBINED_VOWELS[akshara.vowel + letter.sound] ?? letter.sound;
    }
  }
  return akshara;
}

/** Splits `word` into aksharas whose `source` values concatenate to `word`. */
export function parseWord(word: string): Akshara[] {
  const sources: string[] = [];
  for (const character of word) {
    if (sources.length === 0 || isBaseLetter(character)) sources.push(character);
    else sources[sources.length - 1] += character;
  }
  return sources.map(parseAkshara);
}

export function formatSounds(aksharas: Akshara[]): string {
  return aksharas.map(({ consonant, vowel, coda }) => consonant + vowel + coda).join('');
}

/** The consonants that touch the one at `index` with no vowel between. Empty if there is none. */
export function getClusterNeighbors(
  aksharas: Akshara[],
  index: number,
): { before: string; after: string } {
  const previous = aksharas[index - 1];
  const next = aksharas[index + 1];
  return {
    before: previous && !previous.vowel ? previous.consonant : '',
    after: next && !aksharas[index].vowel ? next.consonant : '',
  };
}
