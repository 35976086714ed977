import { encodeSounds } from './encode-sounds';
import { readAsRomanized } from './romanized-sounds';
import { getPlainLetter, PROTHETIC_I } from './sound-codes';

// Letters that people interchange share a symbol. "a", "h", digits and spaces have none.
const SYMBOL_LETTERS = ['', 'iey', 'uo', 'kgq', 'scjzx', 'td', 'pbf', 'n', 'm', 'r', 'l', 'vw'];
export const SYMBOL_COUNT = SYMBOL_LETTERS.length;
export const FIRST_CONSONANT_SYMBOL = 3;
const R_SYMBOL = SYMBOL_LETTERS.indexOf('r');

/** A key state holds the latest symbol and two flags. */
export const SYMBOL_MASK = 0x0f;
/** Set when the next sound does not directly follow the state's symbol. */
const INTERRUPTED_FLAG = 0x10;
/** Set when the sound that led to the state adds the state's symbol to the key. */
export const EMIT_FLAG = 0x20;
const STATE_COUNT = 0x40;

function getNextState(state: number, letter: string, symbol: number): number {
  const previousSymbol = state & SYMBOL_MASK;
  const endsWordInR = state === R_SYMBOL && letter.trim() === '';
  if (letter === 'a' || endsWordInR) return state | INTERRUPTED_FLAG;
  if (symbol === 0) return state;
  if (symbol >= FIRST_CONSONANT_SYMBOL) return state === symbol ? state : symbol | EMIT_FLAG;
  // The vowel after "r" is dropped because ऋ is written "ri", "ru" or "r".
  return previousSymbol === symbol || state === R_SYMBOL ? state : symbol | EMIT_FLAG;
}

function createTransitions(): Uint8Array {
  const transitions = new Uint8Array(STATE_COUNT << 8);
  for (let code = 0; code < 256; code++) {
    const letter = code === PROTHETIC_I ? 'a' : getPlainLetter(code);
    const symbol = Math.max(
      0,
      SYMBOL_LETTERS.findIndex((letters) => letters.includes(letter)),
    );
    for (let state = 0; state < STATE_COUNT; state++) {
      transitions[(state << 8) | code] = getNextState(state & ~EMIT_FLAG, letter, symbol);
    }
  }
  return transitions;
}

/** The automaton that reduces sounds to a key: `state = KEY_TRANSITIONS[(state << 8) | sound]`. */
export const KEY_TRANSITIONS = createTransitions();

export function getKeySymbols(sounds: Uint8Array): number[] {
  const symbols: number[] = [];
  let state = 0;
  for (const sound of sounds) {
    state = KEY_TRANSITIONS[(state << 8) | sound];
    if (state & EMIT_FLAG) symbols.push(state & SYMBOL_MASK);
  }
  return symbols;
}

/**
 * Reduces text to an ASCII key that ignores script, spacing, aspiration, voicing, vowel length
 * and doubling.
 * @example getSoundKey('nee krupa') === getSoundKey('నీ కృప') // 'nikrp'
 */
export function getSoundKey(text: string): string {
  const symbols = getKeySymbols(readAsRomanized(encodeSounds(text)));
  return symbols.map((symbol) => SYMBOL_LETTERS[symbol][0]).join('');
}
