import type { Chart } from '@stuti/types';
import { getChordSymbols } from '../chart/chart-chords';
import { getTriadType, parseChord, toAsciiAccidentals, type TriadType } from './chord';
import { getPitchClass, toPitchClass } from './pitch';

/** The usual name of each key, indexed by the pitch class of its tonic. */
const MAJOR_KEYS = ['C', 'Db', 'D', 'Eb', 'E', 'F', 'F#', 'G', 'Ab', 'A', 'Bb', 'B'];
const MINOR_KEYS = ['Cm', 'C#m', 'Dm', 'Ebm', 'Em', 'Fm', 'F#m', 'Gm', 'G#m', 'Am', 'Bbm', 'Bm'];
/** Second spellings that have a key signature of their own. */
const ENHARMONIC_KEYS = ['C#', 'Gb', 'D#m', 'Abm', 'A#m'];

const KEY_PATTERN = /^([a-g])[\s-]?(#|b|sharp|flat)?[\s-]?(m|min|minor|-|maj|major)?$/i;
const TONIC_SHARE_WEIGHT = 0.3;
const KEY_SCORE_BONUS = 0.1;

/** The triads of each mode, by semitones above the tonic. Minor keys also use a major dominant. */
const MAJOR_KEY_TRIADS: Record<TriadType, number[]> = {
  major: [0, 5, 7],
  minor: [2, 4, 9],
  diminished: [11],
};
const MINOR_KEY_TRIADS: Record<TriadType, number[]> = {
  major: [3, 7, 8, 10],
  minor: [0, 5, 7],
  diminished: [2],
};

interface Triad {
  pitchClass: number;
  type: TriadType;
}

export function isMinorKey(key: string): boolean {
  return key.endsWith('m');
}

export function getTonic(key: string): string {
  return isMinorKey(key) ? key.slice(0, -1) : key;
}

export function getKeyName(pitchClass: number, isMinor: boolean): string {
  return (isMinor ? MINOR_KEYS : MAJOR_KEYS)[toPitchClass(pitchClass)];
}

/** Reads a key as people write it: "b♭", "F sharp minor", "A#". Returns null for other text. */
export function normalizeKey(text: string): string | null {
  const match = KEY_PATTERN.exec(toAsciiAccidentals(text.trim()).replace(/-$/, 'm'));
  if (!match) return null;
  const [, letter, accidentalText = '', mode = ''] = match;
  const accidental = accidentalText.toLowerCase().replace('sharp', '#').replace('flat', 'b');
  const tonic = letter.toUpperCase() + accidental;
  const isMinor = mode === 'm' || /^min/i.test(mode);
  const key = isMinor ? `${tonic}m` : tonic;
  return ENHARMONIC_KEYS.includes(key) ? key : getKeyName(getPitchClass(tonic), isMinor);
}

/** @example formatKey('Bbm') // 'B♭m' */
export function formatKey(key: string): string {
  return key.replace(/b/g, '♭').replace(/#/g, '♯');
}

/** The key that best fits the chords, or null for a chart without chords. */
export function inferKey(chart: Chart): string | null {
  const triads = getChordSymbols(chart).flatMap((symbol) => {
    const chord = parseChord(symbol);
    return chord
      ? { pitchClass: getPitchClass(chord.root), type: getTriadType(chord.quality) }
      : [];
  });
  if (triads.length === 0) return null;
  const keys = [...MAJOR_KEYS, ...MINOR_KEYS];
  const scores = keys.map((key) => scoreKey(key, triads));
  return keys[scores.indexOf(Math.max(...scores))];
}

/** The share of chords that belong to `key`, plus bonuses that tell related keys apart. */
function scoreKey(key: string, triads: Triad[]): number {
  const tonic = getPitchClass(getTonic(key));
  const keyTriads = isMinorKey(key) ? MINOR_KEY_TRIADS : MAJOR_KEY_TRIADS;
  const isDiatonic = ({ pitchClass, type }: Triad): boolean =>
    keyTriads[type].includes(toPitchClass(pitchClass - tonic));
  const isTonic = (triad: Triad): boolean => triad.pitchClass === tonic && isDiatonic(triad);
  const diatonicShare = triads.filter(isDiatonic).length / triads.length;
  const tonicShare = triads.filter(isTonic).length / triads.length;
  const openingBonus = isTonic(triads[0]) ? KEY_SCORE_BONUS : 0;
  const closingBonus = isTonic(triads[triads.length - 1]) ? KEY_SCORE_BONUS : 0;
  // Major keys are far more common, and a minor key accepts one more triad.
  const majorBonus = isMinorKey(key) ? 0 : KEY_SCORE_BONUS;
  return diatonicShare + TONIC_SHARE_WEIGHT * tonicShare + openingBonus + closingBonus + majorBonus;
}
