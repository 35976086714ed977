import { applyRules } from './fold-text';
import { getSoundCode, PROTHETIC_I } from './sound-codes';

function spellSound(letter: string): string {
  return String.fromCharCode(getSoundCode(letter));
}

// Letter groups that stand for other sounds when an Indian language is typed in Latin letters.
const DIGRAPH_RULES: [RegExp, string][] = [
  [/(^| )i(?=y|ra)/g, `$1${String.fromCharCode(PROTHETIC_I)}`],
  [/\by(ee|ii?)(?=s)/g, 'ye'],
  [/\bmein\b/g, 'men'],
  [/\bhum/g, 'ham'],
  [/aa/g, spellSound('आ')],
  [/ee|ii/g, spellSound('ई')],
  [/oo|uu/g, spellSound('ऊ')],
  [/ae/g, spellSound('ए')],
  [/oa/g, spellSound('ओ')],
  [/chr/g, 'kr'],
  [/dny/g, 'gy'],
  [/nr/g, 'ndr'],
  [/([hst])wo/g, '$1wa'],
  [/lujah/g, 'luyah'],
  [/sh/g, spellSound('श')],
  [/zh/g, spellSound('ऴ')],
  [/f/g, 'ph'],
  [/x/g, 'ks'],
];

/** Reads the Latin letters among `sounds` as the romanization of an Indian language. */
export function readAsRomanized(sounds: Uint8Array): Uint8Array {
  const spelling = applyRules(String.fromCharCode(...sounds), DIGRAPH_RULES);
  return new Uint8Array(spelling.split('').map((character) => character.charCodeAt(0)));
}
