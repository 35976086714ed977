import { expect, test } from 'vitest';
import { groupSetlists } from './setlist-groups';

test("today's service comes first, and past services come last, latest first", () => {
  const dates = ['2026-12-25', '2027-01-17', null, '2027-01-03', '2027-01-10'];
  const setlists = dates.map((serviceDate) => ({ serviceDate, updatedAt: '2027-01-01T00:00:00Z' }));
  const groups = groupSetlists(setlists, '2027-01-10');
  expect(
    groups.map((group) => [group.name, ...group.setlists.map(({ serviceDate }) => serviceDate)]),
  ).toEqual([
    ['upcoming', '2027-01-10', '2027-01-17'],
    ['undated', null],
    ['past', '2027-01-03', '2026-12-25'],
  ]);
});
