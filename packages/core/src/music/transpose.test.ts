import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parseChart } from '../chart/parse-chart';
import { parseChord } from './chord';
import { getKeyName } from './key';
import { countSemitones, toPitchClass } from './pitch';
import {
  getSemitoneOffset,
  rebaseSemitones,
  transposeChart,
  transposeChord,
  transposeKey,
} from './transpose';

function transposeLine(line, key, semitones, preference) {
  const chart = transposeChart(parseChart(line), key, semitones, preference);
  return chart.sections[0].lines[0].segments
    .map((segment) => segment.chord ?? segment.annotation)
    .join(' ');
}

describe('without a preference', () => {
  test.each([
    ['roots and basses shift together', 'G', '[G][C][D/F#]', 2, 'A', 'A D E/G#'],
    ['the key and its chords agree', 'F', '[F][Bb]', -2, 'Eb', 'Eb Ab'],
    ['borrowed chords are flat', 'C', '[Ab][Bb][C]', 2, 'D', 'Bb C D'],
    ['a bass is spelled as a tone of its chord', 'C', '[E/G#][Fm/Ab]', 5, 'F', 'A/C# Bbm/Db'],
    ['passing diminished chords are sharp', 'C', '[C#dim][Dm]', 5, 'F', 'F#dim Gm'],
    ['a minor key follows its signature', 'Am', '[Am][F][G]', 3, 'Cm', 'Cm Ab Bb'],
    ['qualities are kept as written', 'C', '[C6/9][Fadd9][Gsus]', 2, 'D', 'D6/9 Gadd9 Asus'],
    [
      'other brackets stay as they are',
      'G',
      '[Bridge] [G] [Chorus x2]',
      2,
      'A',
      'Bridge A Chorus x2',
    ],
  ])('%s', (_rule, key, line, semitones, expectedKey, expectedChords) => {
    expect(transposeKey(key, semitones)).toBe(expectedKey);
    expect(transposeLine(line, key, semitones, null)).toBe(expectedChords);
  });
});

describe('with a preference', () => {
  test.each([
    [
      'flat keys ignore a sharp preference',
      'sharp',
      'E',
      '[E][A][B7][C#m]',
      6,
      'Bb',
      'Bb Eb F7 Gm',
    ],
    ['flat minor keys do too', 'sharp', 'Am', '[Am][F]', 5, 'Dm', 'Dm Bb'],
    ['a flat preference covers the bass', 'flat', 'G', '[G/B][D/F#]', -1, 'Gb', 'Gb/Bb Db/F'],
    ['a sharp preference covers borrowed chords', 'sharp', 'C', '[Ab][C]', 2, 'D', 'A# D'],
  ])('%s', (_rule, preference, key, line, semitones, expectedKey, expectedChords) => {
    expect(transposeKey(key, semitones, preference)).toBe(expectedKey);
    expect(transposeLine(line, key, semitones, preference)).toBe(expectedChords);
  });
});

test('the offset between keys is the shortest shift', () => {
  expect(['A', 'F', 'Db'].map((key) => getSemitoneOffset('G', key))).toEqual([2, -2, 6]);
});

test('any chord in any key moves by the offset and keeps its quality', () => {
  const note = fc.stringMatching(/^[A-G][#b]?$/);
  const input = fc.record({
    root: note,
    bass: note,
    quality: fc.constantFrom('', 'm', '7', 'dim', 'sus4', '6/9', 'm7b5'),
    key: fc.tuple(fc.nat(11), fc.boolean()).map((keyParts) => getKeyName(...keyParts)),
    semitones: fc.integer({ min: -11, max: 11 }),
    preference: fc.constantFrom(null, 'sharp', 'flat'),
  });
  const property = fc.property(input, ({ root, bass, quality, key, semitones, preference }) => {
    const targetKey = transposeKey(key, semitones, preference);
    const chord = parseChord(
      transposeChord(`${root}${quality}/${bass}`, key, targetKey, preference),
    );
    expect(chord.quality).toBe(quality);
    expect(countSemitones(root, chord.root)).toBe(toPitchClass(semitones));
    expect(countSemitones(bass, chord.bass)).toBe(toPitchClass(semitones));
  });
  fc.assert(property, { numRuns: 2000 });
});

test.each([
  [9, 'G', 'G', 9],
  [2, 'G', 'D', -5],
  [2, 'G', 'A', 0],
  [2, 'Em', 'G', 2],
])('%i semitones from %s, rebased on %s, are %i', (semitones, oldKey, newKey, expected) => {
  expect(rebaseSemitones(semitones, oldKey, newKey)).toBe(expected);
});
