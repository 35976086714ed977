import type { ChordShape, GuitarShape, PianoShape } from '@stuti/types';
import { parseChord } from './chord';
import { isSameChord } from './chord-tones';
import { removeDuplicateShapes } from './fingering';
import { findBundledGuitarShapes } from './guitar-shapes';
import { createPianoShape } from './piano';
import { createVoicingCheck } from './voicing';

interface ChordDiagrams {
  guitarShapes: GuitarShape[];
  /** The slash bass, when no shape has it lowest and `guitarShapes` are those of the plain chord. */
  omittedBass: string | null;
  pianoShape: PianoShape | null;
}

/**
 * Merges the bundled shapes of `symbol` with those among `storedShapes` that name the same chord.
 * A stored shape whose notes contradict the chord's formula is dropped.
 */
export function findChordShapes(symbol: string, storedShapes: ChordShape[] = []): ChordShape[] {
  const chord = parseChord(symbol);
  if (!chord) return [];
  const isVoicing = createVoicingCheck(chord) ?? (() => true);
  const matchingShapes = storedShapes.filter(
    (shape) => isSameChord(shape.symbol, symbol) && isVoicing(shape),
  );
  const guitarShapes = removeDuplicateShapes([
    ...findBundledGuitarShapes(chord),
    ...matchingShapes.filter((shape) => shape.instrument === 'guitar'),
  ]);
  const pianoShape =
    matchingShapes.find((shape) => shape.instrument === 'piano') ?? createPianoShape(chord);
  return pianoShape ? [...guitarShapes, pianoShape] : guitarShapes;
}

/** What each tab of the chord sheet draws. */
export function getChordDiagrams(symbol: string, storedShapes: ChordShape[] = []): ChordDiagrams {
  const shapes = findChordShapes(symbol, storedShapes);
  const guitarShapes = shapes.filter((shape) => shape.instrument === 'guitar');
  const pianoShape = shapes.find((shape) => shape.instrument === 'piano') ?? null;
  const chord = parseChord(symbol);
  if (guitarShapes.length > 0 || !chord?.bass) {
    return { guitarShapes, omittedBass: null, pianoShape };
  }
  const plainShapes = findBundledGuitarShapes({ ...chord, bass: null });
  return { guitarShapes: plainShapes, omittedBass: chord.bass, pianoShape };
}
