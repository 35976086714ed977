import { randomUUID } from 'node:crypto';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import type { UserDataApi } from '@/services/api/user-data-api';
import { createTestHymn, importRecords } from '../support/test-hymn';
import { createSongRecords } from '../support/user-data-fixtures';
import { describeContract } from './backends';

const createSearch = (query: string, minute: number) => ({
  kind: 'search' as const,
  query,
  at: new Date(Date.UTC(2020, 0, 1, 0, minute)).toISOString(),
});

describeContract('favorites and history', (getBackend) => {
  const [song] = createSongRecords(1);
  let api: UserDataApi;
  const listQueries = async () => (await api.listHistory('search')).items.map(({ query }) => query);

  beforeAll(async () => {
    await getBackend().addSongs([song]);
  });
  beforeEach(async () => {
    api = (await getBackend().signIn()).api.userData;
  });

  test('adding a favorite twice stores it once', async () => {
    await api.addFavorite(song.id);
    await api.addFavorite(song.id);
    expect(await api.listFavorites()).toMatchObject({ total: 1, items: [{ songId: song.id }] });
  });

  test('a removed favorite is not listed', async () => {
    await api.addFavorite(song.id);
    await api.removeFavorite(song.id);
    expect((await api.listFavorites()).items).toEqual([]);
  });

  test('an unknown song cannot be a favorite', async () => {
    await expect(api.addFavorite(randomUUID())).rejects.toMatchObject({ status: 404 });
  });

  test('a repeated search moves to the top, whatever its letter case', async () => {
    await api.putHistory([createSearch('grace', 1), createSearch('peace', 2)]);
    await api.putHistory([createSearch('Grace', 3)]);
    expect(await listQueries()).toEqual(['Grace', 'peace']);
  });

  test('history keeps the latest 100 entries of a kind', async () => {
    const searches = Array.from({ length: 101 }, (_, index) =>
      createSearch(`psalm ${index}`, index),
    );
    await api.putHistory(searches);
    expect(await listQueries()).toEqual(
      searches
        .slice(1)
        .map(({ query }) => query)
        .reverse(),
    );
  });

  test('a full history of one kind leaves the other kinds alone', async () => {
    const searches = Array.from({ length: 100 }, (_, index) =>
      createSearch(`psalm ${index}`, index),
    );
    const history = await api.putHistory([
      { kind: 'song', refId: song.id, at: '2019-01-01T00:00:00Z' },
      ...searches,
    ]);
    expect(history.total).toBe(101);
  });

  test('an entry dated in the future is stored as of now', async () => {
    const { items } = await api.putHistory([
      { kind: 'song', refId: song.id, at: '2999-01-01T00:00:00+05:30' },
    ]);
    expect(Date.parse(items[0].at)).toBeLessThanOrEqual(Date.now());
  });

  test.each([
    ['a song without refId', { kind: 'song' }],
    ['a search without query', { kind: 'search', query: ' ' }],
    ['an unknown kind', { kind: 'album', refId: randomUUID() }],
    ['a malformed time', { kind: 'search', query: 'grace', at: '2020-13-45T00:00:00Z' }],
  ])('%s is refused', async (_description, entry) => {
    await expect(api.putHistory([entry])).rejects.toMatchObject({ status: 400 });
  });

  test("a guest gets a merged duplicate as the kept song's alias", async () => {
    const { chordVersion, lyricVersion } = createTestHymn();
    const { curation } = (await getBackend().signIn('editor')).api;
    await importRecords(curation, [chordVersion, lyricVersion]);
    const { items } = await getBackend().guestApi.userData.listSongAliases(chordVersion.id);
    expect(items).toEqual([{ id: lyricVersion.id }]);
  });
});
