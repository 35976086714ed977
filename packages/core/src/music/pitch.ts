import type { AccidentalPreference } from '@stuti/types';
import { chroma } from '@tonaljs/note';

export const SEMITONES_PER_OCTAVE = 12;

const NOTE_NAMES: Record<AccidentalPreference, string[]> = {
  sharp: ['C', 'C#', 'D', 'D#', 'E', 'F', 'F#', 'G', 'G#', 'A', 'A#', 'B'],
  flat: ['C', 'Db', 'D', 'Eb', 'E', 'F', 'Gb', 'G', 'Ab', 'A', 'Bb', 'B'],
};

/** Reduces a semitone count, which may be negative, to the range 0 to 11. */
export function toPitchClass(semitones: number): number {
  return ((semitones % SEMITONES_PER_OCTAVE) + SEMITONES_PER_OCTAVE) % SEMITONES_PER_OCTAVE;
}

/** Semitones above C. */
export function getPitchClass(noteName: string): number {
  return chroma(noteName);
}

export function getNoteName(pitchClass: number, accidental: AccidentalPreference): string {
  return NOTE_NAMES[accidental][toPitchClass(pitchClass)];
}

/** The upward distance between two notes, from 0 to 11. */
export function countSemitones(lowerNote: string, upperNote: string): number {
  return toPitchClass(getPitchClass(upperNote) - getPitchClass(lowerNote));
}
