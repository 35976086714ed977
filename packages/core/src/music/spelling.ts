import type { AccidentalPreference } from '@stuti/types';
import { simplify, transpose } from '@tonaljs/note';
import { getTriadType, type Chord, type TriadType } from './chord';
import { getKeyName, getTonic, isMinorKey } from './key';
import { countSemitones, getNoteName, getPitchClass } from './pitch';

/** Keys that are written with flats whatever the user prefers. */
const FLAT_KEYS = ['F', 'Bb', 'Eb', 'Ab', 'Db', 'Dm', 'Gm', 'Cm', 'Fm', 'Bbm'];

const MAJOR_SCALE_SEMITONES = [0, 2, 4, 5, 7, 9, 11];

/**
 * The interval from the tonic of a major key to a chord's root, by semitones. Outside the scale,
 * major chords are borrowed from flatter keys (Ab in C) and diminished ones lead upward (G#dim).
 */
const ROOT_INTERVALS: Record<TriadType, string[]> = {
  major: ['1P', '2m', '2M', '3m', '3M', '4P', '4A', '5P', '6m', '6M', '7m', '7M'],
  minor: ['1P', '1A', '2M', '3m', '3M', '4P', '4A', '5P', '5A', '6M', '7m', '7M'],
  diminished: ['1P', '1A', '2M', '2A', '3M', '4P', '4A', '5P', '5A', '6M', '6A', '7M'],
};

/** The interval from a chord's root to its bass, by semitones. */
const BASS_INTERVALS = ['1P', '2m', '2M', '3m', '3M', '4P', '5d', '5P', '6m', '6M', '7m', '7M'];

export function spellKey(
  pitchClass: number,
  isMinor: boolean,
  preference: AccidentalPreference | null,
): string {
  const usualName = getKeyName(pitchClass, isMinor);
  if (preference === null || FLAT_KEYS.includes(usualName)) return usualName;
  return getNoteName(pitchClass, preference) + (isMinor ? 'm' : '');
}

/** Respells the root and bass of `chord` for display in `key`. The pitches do not change. */
export function spellChord(
  chord: Chord,
  key: string,
  preference: AccidentalPreference | null,
): Chord {
  if (preference === null) return spellChordInKey(chord, key);
  const accidental = FLAT_KEYS.includes(key) ? 'flat' : preference;
  return {
    ...chord,
    root: getNoteName(getPitchClass(chord.root), accidental),
    bass: chord.bass && getNoteName(getPitchClass(chord.bass), accidental),
  };
}

function spellChordInKey(chord: Chord, key: string): Chord {
  // A minor key shares its signature with its relative major.
  const majorTonic = isMinorKey(key) ? transpose(getTonic(key), '3m') : key;
  const rootIntervals = ROOT_INTERVALS[getTriadType(chord.quality)];
  const root =
    spellScaleNote(chord.root, majorTonic) ??
    simplify(transpose(majorTonic, rootIntervals[countSemitones(majorTonic, chord.root)]));
  if (chord.bass === null) return { ...chord, root };
  const bass =
    spellScaleNote(chord.bass, majorTonic) ??
    simplify(transpose(root, BASS_INTERVALS[countSemitones(root, chord.bass)]));
  return { ...chord, root, bass };
}

/** Returns null when `noteName` is outside the major scale of `tonic`. */
function spellScaleNote(noteName: string, tonic: string): string | null {
  const semitones = countSemitones(tonic, noteName);
  if (!MAJOR_SCALE_SEMITONES.includes(semitones)) return null;
  return transpose(tonic, ROOT_INTERVALS.major[semitones]);
}
