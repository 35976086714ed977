import { expect, test } from 'vitest';
import { findCandidateIds } from './find-candidates';

const COMMON_HASHES = [-1, -2, -3, -4, -5];
const fingerprints = new Map(
  Array.from({ length: 1000 }, (_, index) => [`song ${index}`, [...COMMON_HASHES, index]]),
);

test('a song has few candidates however many songs share a line', () => {
  expect(findCandidateIds(fingerprints, new Map()).get('song 999')).toHaveLength(4);
});

test('a duplicate ranks above the songs that only share a common line', () => {
  const withDuplicate = new Map(fingerprints).set('copy', fingerprints.get('song 700'));
  expect(findCandidateIds(withDuplicate, new Map()).get('copy')[0]).toBe('song 700');
});
