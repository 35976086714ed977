import fc from 'fast-check';
import { expect, test } from 'vitest';
import { splitAtRanges } from './highlight-fragments';

test('fragments at odd indexes are the highlighted ones', () => {
  expect(splitAtRanges('sing a song', [{ start: 0, end: 4 }])).toEqual(['', 'sing', ' a song']);
});

test('unsorted, overlapping or overlong ranges never change the text', () => {
  const ranges = fc.array(
    fc.tuple(fc.nat(15), fc.nat(5)).map(([start, length]) => ({ start, end: start + length })),
  );
  fc.assert(
    fc.property(fc.string(), ranges, (text, textRanges) => {
      expect(splitAtRanges(text, textRanges).join('')).toBe(text);
    }),
  );
});
