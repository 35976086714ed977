import { expect, test } from 'vitest';
import { getDailySongPosition } from './daily-song';

const songCounts = [
  { value: 'hi', songCount: 45 },
  { value: 'ta', songCount: 45 },
  { value: 'en', songCount: 500 },
];

test('no song repeats until every song of the chosen languages has had a day', () => {
  const positions = Array.from({ length: 90 }, (_, day) =>
    JSON.stringify(getDailySongPosition(songCounts, ['hi', 'ta'], new Date(2026, 0, day))),
  );
  expect(new Set(positions).size).toBe(90);
});

test('there is no song of the day in a language with no songs', () => {
  expect(getDailySongPosition(songCounts, ['ml'], new Date())).toBeNull();
});
