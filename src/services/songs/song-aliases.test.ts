import { expect, test } from 'vitest';
import { replaceAliases, resolveSongId } from './song-aliases';

const ALIASES = [{ id: 'duplicate' }];
const RECORDS = replaceAliases({}, 'kept', ALIASES);

test.each(['kept', 'duplicate'])('loading the %s song reveals an undone merge', (songId) => {
  expect(resolveSongId(replaceAliases(RECORDS, songId, []), 'duplicate')).toBe('duplicate');
});

test("another song's aliases leave a merge in place", () => {
  const records = replaceAliases(RECORDS, 'other', [{ id: 'other-duplicate' }]);
  expect(resolveSongId(records, 'duplicate')).toBe('kept');
});

test('unchanged aliases keep the identity of the records', () => {
  expect(replaceAliases(RECORDS, 'kept', ALIASES)).toBe(RECORDS);
});
