import { expect, test } from 'vitest';
import { parseChart } from '../chart/parse-chart';
import { formatKey, inferKey, normalizeKey } from './key';

test.each([
  [' b♭ ', 'Bb'],
  ['F sharp minor', 'F#m'],
  ['E-flat', 'Eb'],
  ['e-', 'Em'],
  ['CM', 'C'],
  ['A#', 'Bb'],
  ['Gb', 'Gb'],
  ['undefined', null],
  ['', null],
])('the key "%s" is read as %s', (text, expected) => {
  expect(normalizeKey(text)).toBe(expected);
});

test('keys are shown with music symbols', () => {
  expect(['Bbm', 'F#', 'B'].map(formatKey)).toEqual(['B♭m', 'F♯', 'B']);
});

test.each([
  ['[G][C][D][G]', 'G'],
  ['[C][D][Em][G][D7][G]', 'G'],
  ['[Am][F][G][E7][Am]', 'Am'],
  ['[Em][D][C][D][Em]', 'Em'],
  ['[A#][D#][F7][A#]', 'Bb'],
  ['no chords [Amen]', null],
])('the key of %s is %s', (body, expected) => {
  expect(inferKey(parseChart(body))).toBe(expected);
});
