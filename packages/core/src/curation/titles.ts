import { foldDigits } from '../search/fold-text';
import { FIRST_CONSONANT_SYMBOL, getSoundKey } from '../search/sound-key';
import { getTextSymbols } from './shingles';
import type { SongProfile, SongText } from './song-profile';

const MIN_SUNG_CONSONANT_COUNT = 4;

function getDigits(title: string): string {
  return foldDigits(title).replace(/\D/g, '');
}

function getTitleKey(title: string): string {
  return getSoundKey(title) + getDigits(title) || title;
}

export function listTitles({ title, altTitles }: SongText): string[] {
  return [title, ...altTitles];
}

export function haveSameTitle(left: SongText, right: SongText): boolean {
  if (left.title === right.title) return true;
  const leftKeys = listTitles(left).map(getTitleKey);
  return listTitles(right).some((title) => leftKeys.includes(getTitleKey(title)));
}

/** True for "Psalm 14" and "Psalm 53". */
export function haveDifferentTitleNumbers(left: SongText, right: SongText): boolean {
  const [leftDigits, rightDigits] = [getDigits(left.title), getDigits(right.title)];
  return leftDigits !== '' && rightDigits !== '' && leftDigits !== rightDigits;
}

/** Vowels are left out, so that "ev'ry" equals "every". */
function joinConsonants(symbols: Uint8Array): string {
  return String.fromCharCode(...symbols.filter((symbol) => symbol >= FIRST_CONSONANT_SYMBOL));
}

/** Whether one of the titles of `song` occurs in the lyrics of `profile`. */
export function isTitleSung(song: SongText, profile: SongProfile): boolean {
  const lyrics = joinConsonants(profile.symbols);
  return listTitles(song)
    .map((title) => joinConsonants(getTextSymbols(title)))
    .some((title) => title.length >= MIN_SUNG_CONSONANT_COUNT && lyrics.includes(title));
}
