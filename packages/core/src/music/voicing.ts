import type { ChordShape } from '@stuti/types';
import type { Chord } from './chord';
import { getChordTones } from './chord-tones';
import { getSoundingPitchClasses } from './fingering';
import { getPitchClass } from './pitch';

/**
 * Returns a test of whether a shape sounds `chord`: no foreign note, no essential tone missing,
 * and a slash bass lowest. Returns null when the chord's formula is unknown.
 */
export function createVoicingCheck(chord: Chord): ((shape: ChordShape) => boolean) | null {
  const tones = getChordTones(chord);
  if (tones.length === 0) return null;
  const bass = chord.bass === null ? null : getPitchClass(chord.bass);
  const allowed = tones.map((tone) => getPitchClass(tone.noteName));
  const required = allowed.filter((_, index) => !tones[index].isOptional);
  return (shape) => {
    const sounded =
      shape.instrument === 'guitar'
        ? getSoundingPitchClasses(shape)
        : shape.notes.map(getPitchClass);
    return (
      (bass === null || sounded[0] === bass) &&
      sounded.every((pitchClass) => pitchClass === bass || allowed.includes(pitchClass)) &&
      required.every((pitchClass) => sounded.includes(pitchClass))
    );
  };
}
