import { DOWNLOAD_PAGE_SIZE } from '@stuti/core/catalog/download-rules';
import { expect, it } from 'vitest';
import { createTestSongRecord } from '../support/test-song';
import { describeContract } from './backends';

describeContract('downloads', (getBackend) => {
  const getDownloads = () => getBackend().guestApi.downloads;

  async function addSongs(language, count) {
    const records = Array.from({ length: count }, () => createTestSongRecord({ language }));
    await getBackend().addSongs(records);
    return records;
  }

  it('lists a language with its size and the cursor that a full download ends on', async () => {
    await addSongs('ne', 3);
    const { cursor } = await getDownloads().getChanges('ne', 0);
    expect((await getDownloads().listLanguages()).items).toContainEqual({
      language: 'ne',
      songCount: 3,
      byteCount: expect.any(Number),
      latestCursor: cursor,
    });
  });

  it("gives a song's capo online and in a download", async () => {
    const record = createTestSongRecord({ language: 'gu', capo: 3 });
    await getBackend().addSongs([record]);
    expect(await getBackend().guestApi.catalog.getSong(record.id)).toMatchObject({ capo: 3 });
    expect((await getDownloads().getChanges('gu', 0)).songs).toMatchObject([{ capo: 3 }]);
  });

  it('pages through every song of a language once', async () => {
    const records = await addSongs('te', DOWNLOAD_PAGE_SIZE + 1);
    const firstPage = await getDownloads().getChanges('te', 0);
    const lastPage = await getDownloads().getChanges('te', firstPage.cursor);
    expect([firstPage.hasMore, lastPage.hasMore]).toEqual([true, false]);
    expect([...firstPage.songs, ...lastPage.songs]).toMatchObject(records);
  });

  it('sends only what changed after a cursor', async () => {
    const [renamed, moved] = await addSongs('hi', 3);
    const { cursor } = await getDownloads().getChanges('hi', 0);
    await getBackend().addSongs([
      { ...renamed, title: 'Renamed' },
      { ...moved, language: 'mr' },
    ]);
    expect(await getDownloads().getChanges('hi', cursor)).toMatchObject({
      songs: [{ title: 'Renamed' }],
      removedIds: expect.arrayContaining([moved.id]),
    });
  });

  it.each([
    ['telugu', 0],
    ['te', -1],
    ['te', 1e30],
  ])('answers 400 for language %s with cursor %d', async (language, cursor) => {
    await expect(getDownloads().getChanges(language, cursor)).rejects.toMatchObject({
      status: 400,
    });
  });
});
