import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import {
  createTestHymn,
  createTextFile,
  importRecords,
  previewFiles,
  previewRecords,
} from '../support/test-hymn';
import { createTestSongRecord } from '../support/test-song';
import { describeContract } from './backends';

const AMBIGUOUS_FILE = createTextFile(
  'stuti.cho',
  '{title: जय जय}\nजय जय प्रभु जय\nस्तुति महिमा आराधना',
);

describeContract('imports', (getBackend) => {
  let curation, catalog, userData, record;
  beforeAll(async () => {
    ({ curation, catalog, userData } = (await getBackend().signIn('editor')).api);
  });
  beforeEach(() => {
    record = createTestSongRecord();
  });

  const expectMissing = (request) => expect(request).rejects.toMatchObject({ status: 404 });

  test('a preview shows a song without adding it', async () => {
    const batch = await previewRecords(curation, [record]);
    expect(await curation.getEntry(batch.id, 0)).toMatchObject({ record: { body: record.body } });
    await expectMissing(curation.getSong(record.id));
  });

  test('bad files are reported, and the batch goes on', async () => {
    const { id } = await previewFiles(curation, [
      createTextFile('empty.cho', '{title: Only a title}'),
      { path: 'video.mp4', problemCode: 'file_too_large' },
      createTextFile('good.cho', '{title: Lamp}\n[G]Keep the lamp of the evening burning'),
    ]);
    await curation.runImportStep(id, 'The author');
    expect((await curation.listEntries(id)).items).toMatchObject([
      { path: 'empty.cho', problem: { code: 'no_lyrics' } },
      { path: 'video.mp4', problem: { code: 'file_too_large' } },
      { path: 'good.cho', title: 'Lamp', outcome: 'added' },
    ]);
  });

  test('a batch with a song of unclear language is not imported', async () => {
    const { id } = await previewFiles(curation, [AMBIGUOUS_FILE]);
    await expect(curation.runImportStep(id)).rejects.toMatchObject({ code: 'language_required' });
  });

  test('a song gets the language that the editor answers', async () => {
    const { id, languageQuestions } = await previewFiles(curation, [AMBIGUOUS_FILE]);
    await curation.setLanguage(id, { candidates: languageQuestions[0].candidates, language: 'mr' });
    await curation.runImportStep(id, 'The author');
    const { songId } = await curation.getEntry(id, 0);
    expect(await catalog.getSong(songId)).toMatchObject({ language: 'mr' });
  });

  test('one song can be given its own language', async () => {
    const { id } = await previewFiles(curation, [AMBIGUOUS_FILE, AMBIGUOUS_FILE]);
    const { languageQuestions } = await curation.setLanguage(id, { entryIndex: 1, language: 'ne' });
    expect(languageQuestions).toMatchObject([{ songCount: 2, unansweredCount: 1, language: null }]);
  });

  test('without a permission, a song of unknown rights is imported hidden', async () => {
    await importRecords(curation, [{ ...record, rights: undefined }]);
    expect((await curation.getSong(record.id)).song.status).toBe('hidden');
  });

  test('a preview marks the songs of unknown rights', async () => {
    const { id } = await previewRecords(curation, [
      record,
      createTestSongRecord({ rights: undefined }),
    ]);
    expect((await curation.listEntries(id)).items).toMatchObject([
      { hasUnknownRights: false },
      { hasUnknownRights: true },
    ]);
  });

  test('hidden songs are counted apart from published ones', async () => {
    const batch = await importRecords(curation, [
      record,
      createTestSongRecord({ rights: 'unknown' }),
    ]);
    expect(batch.outcomeCounts).toEqual({ added: 1, needs_permission: 1 });
  });

  test('hidden songs can be listed alone', async () => {
    const { id } = await importRecords(curation, [
      record,
      createTestSongRecord({ rights: 'unknown' }),
    ]);
    expect((await curation.listEntries(id, { filter: 'hidden' })).items).toMatchObject([
      { index: 1 },
    ]);
  });

  test('a hidden song is still reported as hidden when its import is repeated', async () => {
    const records = [{ ...record, rights: 'unknown' }];
    await importRecords(curation, records);
    expect((await importRecords(curation, records)).outcomeCounts).toEqual({ needs_permission: 1 });
  });

  test('past batches are listed, newest first', async () => {
    const { id } = await importRecords(curation, [record], 'The author');
    expect((await curation.listBatches()).items[0]).toMatchObject({
      id,
      status: 'imported',
      songCount: 1,
      permission: 'The author',
    });
  });

  test('a preview can be discarded', async () => {
    const { id } = await previewRecords(curation, [record]);
    await curation.deleteBatch(id);
    await expectMissing(curation.getBatch(id));
  });

  test('an imported batch cannot be discarded', async () => {
    const { id } = await importRecords(curation, [record]);
    await expect(curation.deleteBatch(id)).rejects.toMatchObject({ code: 'wrong_import_status' });
  });

  describe('undoing a batch', () => {
    test('removes its songs, merged ones too', async () => {
      const { lyricVersion, chordVersion } = createTestHymn();
      const { id } = await importRecords(curation, [lyricVersion, chordVersion]);
      expect(await curation.runUndoStep(id)).toMatchObject({
        status: 'undone',
        outcomeCounts: { undone: 2 },
      });
      await expectMissing(curation.getSong(lyricVersion.id));
    });

    test('removes a song that it imported hidden', async () => {
      const { id } = await importRecords(curation, [{ ...record, rights: 'unknown' }]);
      await curation.runUndoStep(id);
      await expectMissing(curation.getSong(record.id));
    });

    test('keeps a hidden song that an earlier batch added', async () => {
      const records = [{ ...record, rights: 'unknown' }];
      await importRecords(curation, records);
      await curation.runUndoStep((await importRecords(curation, records)).id);
      expect((await curation.getSong(record.id)).song).toMatchObject(records[0]);
    });

    test('restores a song that it updated', async () => {
      await importRecords(curation, [record]);
      await curation.runUndoStep(
        (await importRecords(curation, [{ ...record, title: 'Renamed' }])).id,
      );
      expect(await catalog.getSong(record.id)).toMatchObject(record);
    });

    test('takes back what it merged into an older song', async () => {
      const { lyricVersion, chordVersion } = createTestHymn();
      await importRecords(curation, [lyricVersion]);
      await curation.runUndoStep((await importRecords(curation, [chordVersion])).id);
      expect(await catalog.getSong(lyricVersion.id)).toMatchObject({
        ...lyricVersion,
        hasChords: false,
      });
    });

    test('takes back its permission', async () => {
      const records = [{ ...record, rights: 'unknown' }];
      await importRecords(curation, records);
      await curation.runUndoStep((await importRecords(curation, records, 'A mistake')).id);
      await importRecords(curation, records);
      await expectMissing(catalog.getSong(record.id));
    });

    test('keeps a song that was edited since', async () => {
      const { id } = await importRecords(curation, [record]);
      const { updatedAt } = await catalog.getSong(record.id);
      await curation.editSong(record.id, { baseUpdatedAt: updatedAt, songDraft: { year: 1901 } });
      await curation.runUndoStep(id);
      expect(await catalog.getSong(record.id)).toMatchObject({ year: 1901 });
    });

    test('keeps a song that a setlist uses', async () => {
      const { id } = await importRecords(curation, [record]);
      await userData.createSetlist({ name: 'Sunday', items: [{ songId: record.id }] });
      expect((await curation.runUndoStep(id)).outcomeCounts).toEqual({ retained: 1 });
      expect(await catalog.getSong(record.id)).toMatchObject(record);
    });
  });
});
