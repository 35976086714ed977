import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { createTestHymn, findPendingPair, importRecords } from '../support/test-hymn';
import { describeContract } from './backends';

describeContract('duplicates', (getBackend) => {
  let curation, catalog, hymn, lyricVersion, chordVersion;
  beforeAll(async () => {
    ({ curation, catalog } = (await getBackend().signIn('editor')).api);
  });
  beforeEach(() => {
    hymn = createTestHymn();
    ({ lyricVersion, chordVersion } = hymn);
  });

  async function expectUnchanged(record) {
    expect(await catalog.getSong(record.id)).toMatchObject({ ...record, variantLines: [] });
  }

  async function getBase({ id }) {
    return { baseUpdatedAt: (await curation.getSong(id)).song.updatedAt };
  }

  const hideSong = async (record) => curation.hideSong(record.id, await getBase(record));
  const restoreSong = async (record, permission?) =>
    curation.restoreSong(record.id, { ...(await getBase(record)), permission });

  test('different songs with one title and one first line stay apart', async () => {
    const other = hymn.createVersion([3, 4]);
    other.body = other.body.replace(hymn.stanzas[3][0], hymn.title);
    await importRecords(curation, [lyricVersion, other]);
    await expectUnchanged(other);
    expect(await findPendingPair(curation, other.id)).toBeUndefined();
  });

  test('words of unknown rights are not merged into a published song', async () => {
    await importRecords(curation, [chordVersion, { ...lyricVersion, rights: 'unknown' }]);
    await expectUnchanged(chordVersion);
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

  describe('restoring a hidden song', () => {
    test('merges it into its published duplicate', async () => {
      await importRecords(curation, [chordVersion, { ...lyricVersion, rights: 'unknown' }]);
      expect(await restoreSong(lyricVersion, 'The publisher')).toMatchObject({
        song: { id: chordVersion.id, body: expect.stringContaining(hymn.stanzas[1][0]) },
        permission: 'The publisher',
        mergedSongs: [{ id: lyricVersion.id }],
      });
    });

    test('queues a doubtful pair', async () => {
      const [first, second] = hymn.doubtfulVersions;
      await importRecords(curation, [first, { ...second, rights: 'unknown' }]);
      await restoreSong(second, 'The publisher');
      expect(await findPendingPair(curation, second.id)).toMatchObject({ reason: 'partial_match' });
    });

    test('does not merge songs that an editor separated', async () => {
      await importRecords(curation, [lyricVersion, chordVersion]);
      await curation.separateSong(lyricVersion.id, chordVersion.id);
      await hideSong(chordVersion);
      await restoreSong(chordVersion);
      await expectUnchanged(chordVersion);
    });
  });

  describe('a song that an editor hid', () => {
    beforeEach(async () => {
      await importRecords(curation, [lyricVersion]);
      await hideSong(lyricVersion);
    });

    test("has another source's copy imported hidden", async () => {
      await importRecords(curation, [chordVersion]);
      const { song } = await curation.getSong(chordVersion.id);
      expect(song).toMatchObject({ ...chordVersion, status: 'hidden' });
    });

    test('is reported as hidden, and so is its copy', async () => {
      const batch = await importRecords(curation, [lyricVersion, chordVersion]);
      expect(batch.outcomeCounts).toEqual({ hidden_by_editor: 2 });
    });

    test('keeps that copy hidden when its file changes', async () => {
      await importRecords(curation, [chordVersion]);
      await importRecords(curation, [{ ...chordVersion, year: 1901 }]);
      await expect(catalog.getSong(chordVersion.id)).rejects.toMatchObject({ status: 404 });
    });

    test('keeps a copy hidden when an import gives it a permission', async () => {
      const copy = { ...chordVersion, rights: 'unknown' };
      await importRecords(curation, [copy]);
      await importRecords(curation, [copy], 'The publisher');
      await expect(catalog.getSong(copy.id)).rejects.toMatchObject({ status: 404 });
    });

    test('does not absorb a copy that an editor restores', async () => {
      await importRecords(curation, [chordVersion]);
      await restoreSong(chordVersion);
      await expectUnchanged(chordVersion);
    });

    test('does not hide a song that shares only a part of its words', async () => {
      const otherSong = hymn.createVersion([0, 3]);
      await importRecords(curation, [otherSong]);
      await expectUnchanged(otherSong);
    });

    test('has its copy removed when that import is undone', async () => {
      const batch = await importRecords(curation, [chordVersion]);
      expect((await curation.runUndoStep(batch.id)).outcomeCounts).toEqual({ undone: 1 });
    });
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
      await hideSong(lyricVersion);
      const batch = await importRecords(curation, [chordVersion]);
      expect(batch.outcomeCounts).toEqual({ hidden_by_editor: 1 });
    });

    test('can be separated into the two songs', async () => {
      await curation.separateSong(lyricVersion.id, chordVersion.id);
      await expectUnchanged(lyricVersion);
      await expectUnchanged(chordVersion);
    });

    test('stays separated when a source is updated', async () => {
      await curation.separateSong(lyricVersion.id, chordVersion.id);
      await importRecords(curation, [{ ...chordVersion, year: 1901 }]);
      await expectUnchanged({ ...chordVersion, year: 1901 });
      expect(await findPendingPair(curation, chordVersion.id)).toBeUndefined();
    });

    test('is separated by going back to the revision before the merge', async () => {
      const [merge, original] = (await curation.listRevisions(lyricVersion.id)).items;
      await curation.revertSong(lyricVersion.id, {
        baseUpdatedAt: merge.song.updatedAt,
        revisionUpdatedAt: original.song.updatedAt,
      });
      await expectUnchanged(lyricVersion);
      await expectUnchanged(chordVersion);
    });

    test('is not published by separating it while it is hidden', async () => {
      await hideSong(lyricVersion);
      await curation.separateSong(lyricVersion.id, chordVersion.id);
      await expect(catalog.getSong(chordVersion.id)).rejects.toMatchObject({ status: 404 });
    });
  });

  describe('a changed file of a merged duplicate', () => {
    let longerVersion;
    beforeEach(async () => {
      const { body } = hymn.createVersion([0, 1, 2, 3], { chords: ['G', 'C', 'D', 'G'] });
      longerVersion = { ...chordVersion, body };
      await importRecords(curation, [lyricVersion, chordVersion]);
    });

    const getKeptSong = () => catalog.getSong(lyricVersion.id);
    const editKeptSong = async (songDraft) =>
      curation.editSong(lyricVersion.id, { ...(await getBase(lyricVersion)), songDraft });

    async function expectConflict(record, conflict) {
      const song = await getKeptSong();
      const { id } = await importRecords(curation, [record]);
      expect((await curation.listEntries(id, { filter: 'conflict' })).items).toMatchObject([
        { title: record.title, outcome: 'conflict', conflict },
      ]);
      expect(await getKeptSong()).toEqual(song);
    }

    test('adds its new verse to the kept song', async () => {
      expect((await importRecords(curation, [longerVersion])).outcomeCounts).toEqual({
        updated: 1,
      });
      expect((await getKeptSong()).body).toBe(longerVersion.body);
    });

    test('replaces what its earlier version added', async () => {
      const books = [{ name: 'Book B', number: '34' }];
      await importRecords(curation, [{ ...chordVersion, books }]);
      expect((await getKeptSong()).books).toEqual([...lyricVersion.books, ...books]);
    });

    test('is unchanged when it is imported again', async () => {
      await importRecords(curation, [longerVersion]);
      const batch = await importRecords(curation, [lyricVersion, longerVersion]);
      expect(batch.outcomeCounts).toEqual({ unchanged: 2 });
    });

    test('is the version that separating the songs publishes', async () => {
      await importRecords(curation, [longerVersion]);
      await curation.separateSong(lyricVersion.id, chordVersion.id);
      await expectUnchanged(lyricVersion);
      await expectUnchanged(longerVersion);
    });

    test('is taken back by an undo, which leaves the songs merged', async () => {
      const song = await getKeptSong();
      const { id } = await importRecords(curation, [longerVersion]);
      expect((await curation.runUndoStep(id)).outcomeCounts).toEqual({ undone: 1 });
      expect(await catalog.getSong(chordVersion.id)).toEqual({
        ...song,
        updatedAt: expect.any(String),
      });
    });

    test('is retained by an undo once an editor has saved the song', async () => {
      const { id } = await importRecords(curation, [longerVersion]);
      await editKeptSong({ year: 1901 });
      expect((await curation.runUndoStep(id)).outcomeCounts).toEqual({ retained: 1 });
    });

    test('fills in a field that an editor left alone', async () => {
      await editKeptSong({ year: 1901 });
      await importRecords(curation, [{ ...chordVersion, tempoBpm: 72 }]);
      expect(await getKeptSong()).toMatchObject({ year: 1901, tempoBpm: 72 });
    });

    test("is reported when it would overwrite an editor's field", async () => {
      await editKeptSong({ year: 1901 });
      await expectConflict({ ...chordVersion, year: 1950 }, 'edited');
    });

    test('is reported when it would change words that an editor saved', async () => {
      await editKeptSong({ year: 1901 });
      await expectConflict(longerVersion, 'edited');
    });

    test('is reported when it no longer matches the kept song', async () => {
      await expectConflict(
        { ...chordVersion, body: hymn.createVersion([4, 5]).body },
        'partial_match',
      );
    });

    test('is reported when its rights have become unknown', async () => {
      await expectConflict({ ...longerVersion, rights: 'unknown' }, 'rights');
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
