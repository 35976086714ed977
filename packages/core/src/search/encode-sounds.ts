import { applyRules, foldText } from './fold-text';
import { findIndicLetter, isIndicCodePoint, RESPELLINGS, type IndicLetter } from './indic-letters';
import {
  FINAL_SCHWA,
  getSoundCode,
  isSeparator,
  LINE_BREAK,
  NASAL_M,
  SCHWA,
  SPACE,
} from './sound-codes';

const VOWEL_A = getSoundCode('अ');
const LABIALS = [...'पबम'].map(getSoundCode);
const CONTINUANTS = [...'यरलवशषसह'].map(getSoundCode);
const HEX_CONSONANTS = 'bcdfgjklmnprstvz';
// Scripts written without spaces: Thai, Lao, Myanmar, Khmer, kana and Han.
const UNSPACED_SCRIPT_PATTERN = /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u9fff]/g;
// From Greek to Greek Extended, and from kana to Hangul, less Arabic punctuation.
const OTHER_LETTER_PATTERN = /[\u0370-\u05ff\u0620-\u1fff\u3040-\ud7ff]/;

function isAsciiLetterOrDigit(code: number): boolean {
  return (code >= 0x61 && code <= 0x7a) || (code >= 0x30 && code <= 0x39);
}

function getInherentVowel(consonant: IndicLetter, next: IndicLetter | null): number {
  if (consonant.isSouthern || next?.kind === 'nasal') return VOWEL_A;
  return next ? SCHWA : FINAL_SCHWA;
}

function isPronouncedM(nasal: IndicLetter, next: IndicLetter | null): boolean {
  if (!next) return nasal.isSouthern;
  const [sound] = next.sounds;
  return LABIALS.includes(sound) || (nasal.isSouthern && CONTINUANTS.includes(sound));
}

function appendIndicLetter(sounds: number[], letter: IndicLetter, next: IndicLetter | null): void {
  if (letter.kind === 'nasal' && isPronouncedM(letter, next)) sounds.push(NASAL_M);
  else for (let index = 0; index < letter.sounds.length; index++) sounds.push(letter.sounds[index]);
  if (letter.kind === 'consonant' && next?.kind !== 'vowel-sign') {
    sounds.push(getInherentVowel(letter, next));
  }
}

/** A letter of a script without sound rules becomes four consonants, so it still matches itself. */
function appendOtherLetter(sounds: number[], codePoint: number): void {
  // An odd multiplier permutes the code points, so that neighbours differ in every consonant.
  const scrambled = codePoint * 0x9e37;
  for (let shift = 0; shift < 16; shift += 4) {
    sounds.push(HEX_CONSONANTS.charCodeAt((scrambled >> shift) & 0xf));
  }
}

function removeTrailingSpace(sounds: number[]): void {
  if (sounds.length > 0 && sounds[sounds.length - 1] === SPACE) sounds.pop();
}

/** Encodes text as sound codes, with one SPACE between words and every line break kept. */
export function encodeSounds(text: string): Uint8Array {
  const letters = applyRules(foldText(text).replace(UNSPACED_SCRIPT_PATTERN, ' $& '), RESPELLINGS);
  const sounds: number[] = [];
  for (let index = 0; index < letters.length; index++) {
    const codePoint = letters.charCodeAt(index);
    const indicLetter = findIndicLetter(codePoint);
    if (indicLetter) {
      appendIndicLetter(sounds, indicLetter, findIndicLetter(letters.charCodeAt(index + 1)));
    } else if (isAsciiLetterOrDigit(codePoint)) {
      sounds.push(codePoint);
    } else if (codePoint === LINE_BREAK) {
      removeTrailingSpace(sounds);
      sounds.push(LINE_BREAK);
    } else if (
      codePoint !== SPACE &&
      !isIndicCodePoint(codePoint) &&
      OTHER_LETTER_PATTERN.test(letters[index])
    ) {
      appendOtherLetter(sounds, codePoint);
    } else if (sounds.length > 0 && !isSeparator(sounds[sounds.length - 1])) {
      sounds.push(SPACE);
    }
  }
  removeTrailingSpace(sounds);
  return new Uint8Array(sounds);
}
