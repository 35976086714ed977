import type { PianoShape } from '@stuti/types';
import { toChordSymbol, type Chord } from './chord';
import { getChordTones } from './chord-tones';
import { getPitchClass, SEMITONES_PER_OCTAVE, toPitchClass } from './pitch';

export const KEYBOARD_KEY_COUNT = 2 * SEMITONES_PER_OCTAVE;

/** The chord's notes by formula, with a slash bass first. Null for an unknown formula. */
export function createPianoShape(chord: Chord): PianoShape | null {
  const { bass } = chord;
  const toneNames = getChordTones(chord).map((tone) => tone.noteName);
  if (toneNames.length === 0) return null;
  const notes = bass
    ? [bass, ...toneNames.filter((name) => getPitchClass(name) !== getPitchClass(bass))]
    : toneNames;
  return { symbol: toChordSymbol(chord), instrument: 'piano', notes };
}

/** Places notes in ascending order on a keyboard whose key 0 is C. The first note stays lowest. */
export function getKeyIndexes(notes: string[]): number[] {
  let previousIndex = -1;
  return notes.map((noteName) => {
    const index = previousIndex + 1 + toPitchClass(getPitchClass(noteName) - previousIndex - 1);
    previousIndex = index < KEYBOARD_KEY_COUNT ? index : index - SEMITONES_PER_OCTAVE;
    return previousIndex;
  });
}
