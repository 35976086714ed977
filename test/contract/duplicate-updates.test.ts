import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { createTestHymn, importRecords } from '../support/test-hymn';
import { describeContract } from './backends';
import { expectUnchanged, getBaseVersion } from './duplicate-support';

describeContract('duplicate updates', (getBackend) => {
  let curation, catalog, hymn, lyricVersion, chordVersion;
  beforeAll(async () => {
    ({ curation, catalog } = (await getBackend().signIn('editor')).api);
  });
  beforeEach(() => {
    hymn = createTestHymn();
    ({ lyricVersion, chordVersion } = hymn);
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
      curation.editSong(lyricVersion.id, {
        ...(await getBaseVersion(curation, lyricVersion)),
        songDraft,
      });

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
      await expectUnchanged(catalog, lyricVersion);
      await expectUnchanged(catalog, longerVersion);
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
});
