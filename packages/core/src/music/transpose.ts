import type { AccidentalPreference, Chart } from '@stuti/types';
import { mapChords } from '../chart/chart-chords';
import { parseChord, toChordSymbol } from './chord';
import { getTonic, isMinorKey } from './key';
import {
  countSemitones,
  getNoteName,
  getPitchClass,
  SEMITONES_PER_OCTAVE,
  toPitchClass,
} from './pitch';
import { spellChord, spellKey } from './spelling';

export const MAX_TRANSPOSE_SEMITONES = 11;
const RELATIVE_MAJOR_SEMITONES = 3;

/** @example transposeKey('E', 6, 'sharp') // 'Bb' */
export function transposeKey(
  key: string,
  semitones: number,
  preference: AccidentalPreference | null = null,
): string {
  if (preference === null && toPitchClass(semitones) === 0) return key;
  return spellKey(getPitchClass(getTonic(key)) + semitones, isMinorKey(key), preference);
}

/** The shortest shift between two tonics, from -5 to 6. */
export function getSemitoneOffset(fromKey: string, toKey: string): number {
  const upward = countSemitones(getTonic(fromKey), getTonic(toKey));
  return upward > SEMITONES_PER_OCTAVE / 2 ? upward - SEMITONES_PER_OCTAVE : upward;
}

/** Moves `symbol` from `fromKey` and spells it for `toKey`. Text that is not a chord is kept. */
export function transposeChord(
  symbol: string,
  fromKey: string,
  toKey: string,
  preference: AccidentalPreference | null = null,
): string {
  const chord = parseChord(symbol);
  if (!chord) return symbol;
  const semitones = getSemitoneOffset(fromKey, toKey);
  const shiftNote = (noteName: string): string =>
    getNoteName(getPitchClass(noteName) + semitones, 'sharp');
  const shiftedChord = {
    ...chord,
    root: shiftNote(chord.root),
    bass: chord.bass && shiftNote(chord.bass),
  };
  return toChordSymbol(spellChord(shiftedChord, toKey, preference));
}

/** Shifts a chart written in `key`. Its chords are spelled for `transposeKey(key, semitones)`. */
export function transposeChart(
  chart: Chart,
  key: string,
  semitones: number,
  preference: AccidentalPreference | null = null,
): Chart {
  const targetKey = transposeKey(key, semitones, preference);
  return mapChords(chart, (symbol) => transposeChord(symbol, key, targetKey, preference));
}

/** @example convertToMode('Em', 'C') // 'G', the major key with the same chords */
export function convertToMode(key: string, modeKey: string): string {
  if (isMinorKey(key) === isMinorKey(modeKey)) return key;
  return isMinorKey(key)
    ? transposeKey(key.slice(0, -1), RELATIVE_MAJOR_SEMITONES)
    : transposeKey(`${key}m`, -RELATIVE_MAJOR_SEMITONES);
}

/** The shift from `newKey` that sounds the same as `semitones` from `oldKey`. */
export function rebaseSemitones(semitones: number, oldKey: string, newKey: string): number {
  if (oldKey === newKey) return semitones;
  return getSemitoneOffset(newKey, convertToMode(transposeKey(oldKey, semitones), newKey));
}
