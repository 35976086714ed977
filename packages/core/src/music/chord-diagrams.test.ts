import { describe, expect, test } from 'vitest';
import { getChordDiagrams } from './chord-diagrams';
import { formatFrets, getFingerPresses, getSoundingPitchClasses } from './fingering';
import { getKeyIndexes } from './piano';
import { getNoteName, toPitchClass } from './pitch';

const listFrets = (symbol, storedShapes = []) =>
  getChordDiagrams(symbol, storedShapes).guitarShapes.map(formatFrets);

function createStoredShape(symbol, frets) {
  return { symbol, instrument: 'guitar', frets, fingers: [0, 0, 0, 0, 0, 0], baseFret: 1 };
}

describe('guitar', () => {
  test.each([
    ['Am', 'x02210'],
    ['C7', 'x32310'],
    ['Dsus', 'xx0233'],
    ['C2', 'x32030'],
    ['D/F#', '200232'],
    ['C/E', '032010'],
  ])('the first shape of %s is %s', (symbol, expected) => {
    expect(listFrets(symbol)[0]).toBe(expected);
  });

  test('enharmonic chords share their shapes', () => {
    expect(listFrets('Gbmin')).toEqual(listFrets('F#m'));
  });

  test.each([
    ['', [0, 4, 7]],
    ['m', [0, 3, 7]],
    ['7', [0, 4, 7, 10]],
    ['m7', [0, 3, 7, 10]],
    ['maj7', [0, 4, 7, 11]],
    ['dim', [0, 3, 6]],
    ['aug', [0, 4, 8]],
    ['sus4', [0, 5, 7]],
    ['add9', [0, 2, 4, 7]],
    ['5', [0, 7]],
  ])('every root has shapes of quality "%s", with no foreign note', (quality, semitones) => {
    for (let root = 0; root < 12; root += 1) {
      const { guitarShapes } = getChordDiagrams(getNoteName(root, 'sharp') + quality);
      const sounded = guitarShapes
        .flatMap(getSoundingPitchClasses)
        .map((pitchClass) => toPitchClass(pitchClass - root));
      expect(new Set(sounded)).toEqual(new Set(semitones));
    }
  });

  test('a slash chord that the database lacks gets shapes with its bass lowest', () => {
    const { guitarShapes, omittedBass } = getChordDiagrams('Eb/G');
    const bassNotes = guitarShapes.map((shape) =>
      getNoteName(getSoundingPitchClasses(shape)[0], 'flat'),
    );
    expect(new Set(bassNotes)).toEqual(new Set(['G']));
    expect(omittedBass).toBeNull();
  });

  test('a bass that no shape can play is reported', () => {
    expect(getChordDiagrams('Cmaj9/F#').omittedBass).toBe('F#');
    expect(listFrets('Cmaj9/F#')).toEqual(listFrets('Cmaj9'));
  });

  test('one finger across several strings is a barre', () => {
    const [barre] = getFingerPresses(getChordDiagrams('F').guitarShapes[0]);
    expect(barre).toEqual({ finger: 1, fret: 1, firstString: 0, lastString: 5 });
  });
});

describe('piano', () => {
  test.each([
    ['Am', 'A C E'],
    ['Bbmaj7', 'Bb D F A'],
    ['D/F#', 'F# D A'],
    ['C6/9', 'C E G A D'],
    ['G4', 'G C D'],
    ['Bm7-5', 'B D F A'],
  ])('the notes of %s are %s', (symbol, expected) => {
    expect(getChordDiagrams(symbol).pianoShape.notes.join(' ')).toBe(expected);
  });

  test('notes rise from the first and fit two octaves', () => {
    expect(getKeyIndexes(['B', 'D#', 'F#', 'A', 'C#'])).toEqual([11, 15, 18, 21, 13]);
  });

  test('a chord can have piano notes and no guitar shape', () => {
    expect(getChordDiagrams('C7(#9,b13)')).toMatchObject({
      guitarShapes: [],
      pianoShape: { notes: { length: 6 } },
    });
  });
});

describe('stored shapes', () => {
  test('follow the bundled ones, without duplicates', () => {
    const storedShapes = [
      createStoredShape('G', [3, 2, 0, 0, 0, 3]),
      createStoredShape('Gmaj', [3, 2, 0, 0, 3, 3]),
    ];
    expect(listFrets('G', storedShapes)).toEqual([...listFrets('G'), '320033']);
  });

  test('are dropped when they sound another chord', () => {
    expect(listFrets('G', [createStoredShape('G', [0, 2, 2, 0, 0, 0])])).toEqual(listFrets('G'));
  });

  test('take the place of the piano formula', () => {
    const storedShape = { symbol: 'C', instrument: 'piano', notes: ['E', 'G', 'C'] };
    expect(getChordDiagrams('C', [storedShape]).pianoShape).toBe(storedShape);
  });
});
