import { describe, expect, test } from 'vitest';
import { findEasiestCapo } from './capo';
import { createChordDisplay } from './chord-display';

function createDisplay(options) {
  return createChordDisplay({ targetKey: null, preference: null, ...options });
}

describe('capo', () => {
  test('shapes are spelled in their own key', () => {
    const display = createDisplay({ originalKey: 'Eb', capoFret: 1 });
    expect(['Eb', 'Bb/D', 'Cm'].map(display.getLabel)).toEqual(['D', 'A/C#', 'Bm']);
  });

  test('lowers the shapes and leaves the sounding chords alone', () => {
    const display = createDisplay({ originalKey: 'A', capoFret: 2 });
    expect(display).toMatchObject({ soundingKey: 'A', shapeKey: 'G' });
    expect([display.getShapeChord('A'), display.getSoundingChord('A')]).toEqual(['G', 'A']);
  });

  test('stays on its fret when the key changes', () => {
    const display = createDisplay({ originalKey: 'A', targetKey: 'B', capoFret: 2 });
    expect(display).toMatchObject({ soundingKey: 'B', capoFret: 2, shapeKey: 'A' });
  });

  test.each([
    ['G C D Em', 0],
    ['C F G Am C', 0],
    ['D G A Bm D', 0],
    ['Bb Eb F Gm', 3],
    ['Ab Db Eb7 Fm', 1],
    ['Cm Ab Bb', 3],
  ])('the easiest fret for %s is %i', (symbols, expected) => {
    expect(findEasiestCapo(symbols.split(' '))).toBe(expected);
  });
});

describe('target key', () => {
  test('keeps the spelling that a setlist gives it', () => {
    expect(createDisplay({ originalKey: 'G', targetKey: 'Gb' }).getLabel('D')).toBe('Db');
  });

  test('cannot turn a minor song major', () => {
    expect(createDisplay({ originalKey: 'Em', targetKey: 'D' }).soundingKey).toBe('Dm');
  });
});

describe('Nashville numbers', () => {
  test.each([
    ['G', 'G Am C D7/F# F Dsus4', '1 2m 4 5⁷/7 ♭7 5sus4'],
    ['Am', 'Am C E7 G', '1m ♭3 5⁷ ♭7'],
  ])('count from the tonic of %s, whatever the key and capo', (originalKey, symbols, expected) => {
    const display = createDisplay({ originalKey, targetKey: 'B', capoFret: 2, isNashville: true });
    expect(symbols.split(' ').map(display.getLabel).join(' ')).toBe(expected);
  });
});
