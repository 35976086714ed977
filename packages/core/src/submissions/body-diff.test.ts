import { expect, test } from 'vitest';
import { diffBodies } from './body-diff';

test('an inserted line is a hunk at its line number', () => {
  expect(diffBodies('one\nthree', 'one\ntwo\nthree')).toMatchObject([
    { lineNumber: 2, removedLines: [], addedLines: [[{ text: 'two' }]] },
  ]);
});

test('a changed vowel sign marks its whole word', () => {
  const [{ addedLines }] = diffBodies('मेरा दाल गाए', 'मेरा दिल गाए');
  expect(addedLines[0].filter(({ isChanged }) => isChanged)).toMatchObject([{ text: 'दिल' }]);
});

test('bodies with thousands of differences are one hunk', () => {
  expect(diffBodies('a\nb\n'.repeat(5000), 'a\nc\n'.repeat(5000))).toHaveLength(1);
});
