export type Script = 'latin' | 'devanagari' | 'tamil' | 'telugu' | 'kannada' | 'malayalam';

const INDIC_CHARACTER = /[\u0900-\u0d7f]/;

const SCRIPT_PATTERNS: [Script, RegExp][] = [
  ['tamil', /[\u0b80-\u0bff]/],
  ['telugu', /[\u0c00-\u0c7f]/],
  ['kannada', /[\u0c80-\u0cff]/],
  ['malayalam', /[\u0d00-\u0d7f]/],
  // Last, because the other scripts borrow the danda from this block.
  ['devanagari', /[\u0900-\u097f]/],
];

export function listIndicScripts(text: string): Script[] {
  if (!INDIC_CHARACTER.test(text)) return [];
  return SCRIPT_PATTERNS.filter(([, pattern]) => pattern.test(text)).map(([script]) => script);
}

/** An Indic script wins over Latin in mixed text, because the Indic fonts include Latin letters. */
export function detectScript(text: string): Script {
  return listIndicScripts(text)[0] ?? 'latin';
}
