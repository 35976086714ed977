export interface Chord {
  /** ASCII note name, such as "F#". */
  root: string;
  /** Everything between the root and the bass, as written: "m7", "sus4", "6/9". */
  quality: string;
  bass: string | null;
}

export type TriadType = 'major' | 'minor' | 'diminished';

const MAX_SYMBOL_LENGTH = 24;

const NOTE = '[A-G][#b♯♭]?';
// "o" and "ma" need a number after them, so that "Go", "Do" and "Ama" stay words.
const TRIAD = '(?:[mM]aj(?:or)?|ma(?=\\d)|min(?:or)?|mi|dim|aug|o(?=7)|[-+mM°øΔ])';
const MAJOR_SEVENTH = '(?:maj|Maj|M|Δ)(?:7|9|11|13)';
const EXTENSION = '(?:6/?9|11|13|[245679])';
const ALTERATION = '[-+#b♯♭](?:11|13|[4569])';
const MODIFIER = `(?:sus2?4?|add[#b]?(?:11|13|[2469])|(?:no|omit)[35]|alt|aug|${ALTERATION}|\\+|/?${MAJOR_SEVENTH})`;
const MODIFIER_GROUP = `\\((?:(?:${MODIFIER}|${EXTENSION}),?)+\\)`;
const QUALITY = `${TRIAD}?${EXTENSION}?(?:${MODIFIER}|${MODIFIER_GROUP})*`;
const CHORD_PATTERN = new RegExp(`^(${NOTE})(${QUALITY})(?:/(${NOTE}))?$`);

/** Whether all of `symbol` is a chord. "Chorus" and "Amen" only start like one. */
export function isChord(symbol: string): boolean {
  return symbol.length <= MAX_SYMBOL_LENGTH && CHORD_PATTERN.test(symbol);
}

/** @example parseChord('D/F#') // { root: 'D', quality: '', bass: 'F#' } */
export function parseChord(symbol: string): Chord | null {
  if (symbol.length > MAX_SYMBOL_LENGTH) return null;
  const match = CHORD_PATTERN.exec(toAsciiAccidentals(symbol));
  return match && { root: match[1], quality: match[2], bass: match[3] ?? null };
}

export function toChordSymbol({ root, quality, bass }: Chord): string {
  return bass ? `${root}${quality}/${bass}` : `${root}${quality}`;
}

export function getTriadType(quality: string): TriadType {
  if (/^(?:dim|[o°ø]|(?:min|mi|m|-)7?\(?[b-]5)/.test(quality)) return 'diminished';
  return /^(?:m(?!a[j\d])|-)/.test(quality) ? 'minor' : 'major';
}

export function toAsciiAccidentals(text: string): string {
  return text.replace(/♯/g, '#').replace(/♭/g, 'b');
}
