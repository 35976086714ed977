import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { createTestHymn, findPendingPair, importRecords } from '../support/test-hymn';
import { describeContract } from './backends';
import { expectUnchanged, hideSong, restoreSong } from './duplicate-support';

describeContract('duplicates of hidden songs', (getBackend) => {
  let curation, catalog, hymn, lyricVersion, chordVersion;
  beforeAll(async () => {
    ({ curation, catalog } = (await getBackend().signIn('editor')).api);
  });
  beforeEach(() => {
    hymn = createTestHymn();
    ({ lyricVersion, chordVersion } = hymn);
  });

  describe('restoring a hidden song', () => {
    test('merges it into its published duplicate', async () => {
      await importRecords(curation, [chordVersion, { ...lyricVersion, rights: 'unknown' }]);
      expect(await restoreSong(curation, lyricVersion, 'The publisher')).toMatchObject({
        song: { id: chordVersion.id, body: expect.stringContaining(hymn.stanzas[1][0]) },
        permission: 'The publisher',
        mergedSongs: [{ id: lyricVersion.id }],
      });
    });

    test('queues a doubtful pair', async () => {
      const [first, second] = hymn.doubtfulVersions;
      await importRecords(curation, [first, { ...second, rights: 'unknown' }]);
      await restoreSong(curation, second, 'The publisher');
      expect(await findPendingPair(curation, second.id)).toMatchObject({ reason: 'partial_match' });
    });

    test('does not merge songs that an editor separated', async () => {
      await importRecords(curation, [lyricVersion, chordVersion]);
      await curation.separateSong(lyricVersion.id, chordVersion.id);
      await hideSong(curation, chordVersion);
      await restoreSong(curation, chordVersion);
      await expectUnchanged(catalog, chordVersion);
    });
  });

  describe('a song that an editor hid', () => {
    beforeEach(async () => {
      await importRecords(curation, [lyricVersion]);
      await hideSong(curation, lyricVersion);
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
      await restoreSong(curation, chordVersion);
      await expectUnchanged(catalog, chordVersion);
    });

    test('does not hide a song that shares only a part of its words', async () => {
      const otherSong = hymn.createVersion([0, 3]);
      await importRecords(curation, [otherSong]);
      await expectUnchanged(catalog, otherSong);
    });

    test('has its copy removed when that import is undone', async () => {
      const batch = await importRecords(curation, [chordVersion]);
      expect((await curation.runUndoStep(batch.id)).outcomeCounts).toEqual({ undone: 1 });
    });
  });
});
