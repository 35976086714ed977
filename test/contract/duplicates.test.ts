import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { createTestHymn, findPendingPair, importRecords } from '../support/test-hymn';
import { describeContract } from './backends';
import { expectUnchanged, hideSong } from './duplicate-support';

describeContract('duplicates', (getBackend) => {
  let curation, catalog, hymn, lyricVersion, chordVersion;
  beforeAll(async () => {
    ({ curation, catalog } = (await getBackend().signIn('editor')).api);
  });
  beforeEach(() => {
    hymn = createTestHymn();
    ({ lyricVersion, chordVersion } = hymn);
  });

  test('different songs with one title and one first line stay apart', async () => {
    const other = hymn.createVersion([3, 4]);
    other.body = other.body.replace(hymn.stanzas[3][0], hymn.title);
    await importRecords(curation, [lyricVersion, other]);
    await expectUnchanged(catalog, other);
    expect(await findPendingPair(curation, other.id)).toBeUndefined();
  });

  test('words of unknown rights are not merged into a published song', async () => {
    await importRecords(curation, [chordVersion, { ...lyricVersion, rights: 'unknown' }]);
    await expectUnchanged(catalog, chordVersion);
  });

  test('a hidden duplicate is merged once it is imported with a permission', async () => {
    const records = [chordVersion, { ...lyricVersion, rights: 'unknown' }];
    await importRecords(curation, records);
    await importRecords(curation, records, 'The publisher');
    expect(await curation.getSong(lyricVersion.id)).toMatchObject({
      song: { id: chordVersion.id },
      permission: 'The publisher',
    });
  });

  test('an import leaves a merge that would change an edited song to the editor', async () => {
    await importRecords(curation, [lyricVersion]);
    const { updatedAt } = await catalog.getSong(lyricVersion.id);
    await curation.editSong(lyricVersion.id, {
      baseUpdatedAt: updatedAt,
      songDraft: { year: 1901 },
    });
    await importRecords(curation, [chordVersion]);
    expect(await findPendingPair(curation, chordVersion.id)).toMatchObject({ reason: 'edited' });
  });

  test("a phrase in the duplicate's own wording finds the kept song", async () => {
    const line = hymn.stanzas[0][1];
    const body = lyricVersion.body.replace(line, `${line} beyond the shining river`);
    await importRecords(curation, [chordVersion, { ...lyricVersion, body }]);
    expect((await catalog.listSongs({ q: 'beyond the shining river' })).items).toMatchObject([
      { id: chordVersion.id, snippet: { text: expect.stringContaining('shining river') } },
    ]);
  });

  test('a merge that would exceed the limits of a song is refused', async () => {
    const topics = Array.from({ length: 100 }, (_, index) => `Topic ${index}`);
    await importRecords(curation, [
      { ...lyricVersion, topics },
      { ...chordVersion, topics: ['Easter'] },
    ]);
    const pair = await findPendingPair(curation, chordVersion.id);
    expect(pair.reason).toBe('size');
    await expect(curation.mergePair(pair.id, lyricVersion.id)).rejects.toMatchObject({
      code: 'merge_too_large',
    });
  });

  test('removing a verse removes its other wordings too', async () => {
    const line = hymn.stanzas[2][1];
    const body = lyricVersion.body.replace(line, `${line} evermore`);
    await importRecords(curation, [chordVersion, { ...lyricVersion, body }]);
    const { id, updatedAt } = await catalog.getSong(chordVersion.id);
    const songDraft = { body: hymn.createVersion([0, 1]).body };
    const { song } = await curation.editSong(id, { baseUpdatedAt: updatedAt, songDraft });
    expect(song.variantLines).toEqual([]);
  });

  describe('one song from two sources', () => {
    beforeEach(async () => {
      await importRecords(curation, [lyricVersion]);
      await importRecords(curation, [chordVersion]);
    });

    test('opens by its old id, with the chords, every verse and both numbers', async () => {
      expect(await catalog.getSong(chordVersion.id)).toMatchObject({
        id: lyricVersion.id,
        hasChords: true,
        body: expect.stringContaining(hymn.stanzas[1][0]),
        books: [...lyricVersion.books, ...chordVersion.books],
      });
    });

    test('is one search result', async () => {
      expect((await catalog.listSongs({ q: hymn.title })).items).toMatchObject([
        { id: lyricVersion.id },
      ]);
    });

    test('is not changed by importing both sources again', async () => {
      const song = await catalog.getSong(chordVersion.id);
      const batch = await importRecords(curation, [chordVersion, lyricVersion]);
      expect(batch.outcomeCounts).toEqual({ unchanged: 2 });
      expect(await catalog.getSong(chordVersion.id)).toEqual(song);
    });

    test('is reported as hidden under its old id once an editor hides it', async () => {
      await hideSong(curation, lyricVersion);
      const batch = await importRecords(curation, [chordVersion]);
      expect(batch.outcomeCounts).toEqual({ hidden_by_editor: 1 });
    });

    test('can be separated into the two songs', async () => {
      await curation.separateSong(lyricVersion.id, chordVersion.id);
      await expectUnchanged(catalog, lyricVersion);
      await expectUnchanged(catalog, chordVersion);
    });

    test('stays separated when a source is updated', async () => {
      await curation.separateSong(lyricVersion.id, chordVersion.id);
      await importRecords(curation, [{ ...chordVersion, year: 1901 }]);
      await expectUnchanged(catalog, { ...chordVersion, year: 1901 });
      expect(await findPendingPair(curation, chordVersion.id)).toBeUndefined();
    });

    test('is separated by going back to the revision before the merge', async () => {
      const [merge, original] = (await curation.listRevisions(lyricVersion.id)).items;
      await curation.revertSong(lyricVersion.id, {
        baseUpdatedAt: merge.song.updatedAt,
        revisionUpdatedAt: original.song.updatedAt,
      });
      await expectUnchanged(catalog, lyricVersion);
      await expectUnchanged(catalog, chordVersion);
    });

    test('is not published by separating it while it is hidden', async () => {
      await hideSong(curation, lyricVersion);
      await curation.separateSong(lyricVersion.id, chordVersion.id);
      await expect(catalog.getSong(chordVersion.id)).rejects.toMatchObject({ status: 404 });
    });
  });

  describe('a doubtful pair', () => {
    let first, second, pair;
    beforeEach(async () => {
      [first, second] = hymn.doubtfulVersions;
      await importRecords(curation, [first, second]);
      pair = await findPendingPair(curation, second.id);
    });

    test('goes to the editor', () => {
      expect(pair).toMatchObject({ reason: 'partial_match', songs: [first, second] });
    });

    test('is merged into the song that the editor chooses', async () => {
      await curation.mergePair(pair.id, second.id);
      expect(await catalog.getSong(first.id)).toMatchObject({
        id: second.id,
        body: expect.stringContaining(hymn.stanzas[1][0]),
      });
    });

    test('is merged once when two editors choose opposite songs', async () => {
      const results = await Promise.allSettled(
        [first, second].map(({ id }) => curation.mergePair(pair.id, id)),
      );
      expect(results.flatMap(({ reason }) => reason?.status ?? [])).toEqual([404]);
    });

    test('does not return after it is kept apart', async () => {
      await curation.dismissPair(pair.id);
      await importRecords(curation, [{ ...second, year: 1901 }]);
      expect(await findPendingPair(curation, second.id)).toBeUndefined();
    });
  });
});
