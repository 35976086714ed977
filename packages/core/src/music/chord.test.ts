import { expect, test } from 'vitest';
import { isChord, parseChord } from './chord';

test.each([
  ['D/F#', 'D', '', 'F#'],
  ['B♭maj7', 'Bb', 'maj7', null],
  ['C6/9', 'C', '6/9', null],
  ['C6/9/E', 'C', '6/9', 'E'],
  ['F#m7b5', 'F#', 'm7b5', null],
  ['A7sus4', 'A', '7sus4', null],
  ['Gsus', 'G', 'sus', null],
  ['C2', 'C', '2', null],
  ['Em(maj7)', 'E', 'm(maj7)', null],
  ['G7(#9,b13)', 'G', '7(#9,b13)', null],
])('%s has root %s, quality "%s" and bass %s', (symbol, root, quality, bass) => {
  expect(parseChord(symbol)).toEqual({ root, quality, bass });
});

test.each([
  'Chorus',
  'Bridge',
  'Amen',
  'N.C.',
  'Go',
  'Do',
  'Add',
  'C1',
  'G x2',
  'g',
  'C/H',
  'C(9',
  '',
])('"%s" is not a chord', (text) => {
  expect([isChord(text), parseChord(text)]).toEqual([false, null]);
});
