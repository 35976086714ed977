import { zipSync } from 'fflate';
import { createTestHymn, importRecords, previewRecords } from '../../support/test-hymn';
import { createTestSongRecord } from '../../support/test-song';
import { allowEditors, type AccessContext, type AccessRow } from '../access-row';

async function createCurationApi({ createMember }: AccessContext) {
  return (await createMember('editor')).api.curation;
}

async function prepareSong(context: AccessContext) {
  const curation = await createCurationApi(context);
  const { song } = await curation.getSong(await context.createSong());
  const songDraft = { year: 1901 };
  const edited = await curation.editSong(song.id, { baseUpdatedAt: song.updatedAt, songDraft });
  const body = {
    baseUpdatedAt: edited.song.updatedAt,
    revisionUpdatedAt: song.updatedAt,
    songDraft,
  };
  return { params: { id: song.id }, body };
}

async function prepareSongId({ createSong }: AccessContext) {
  return { params: { id: await createSong() } };
}

async function prepareMerge(context: AccessContext) {
  const { lyricVersion, chordVersion } = createTestHymn();
  await importRecords(await createCurationApi(context), [lyricVersion, chordVersion]);
  return { params: { id: lyricVersion.id, duplicateId: chordVersion.id } };
}

async function preparePair(context: AccessContext) {
  const { doubtfulVersions } = createTestHymn();
  const keptSongId = doubtfulVersions[0].id;
  await importRecords(await createCurationApi(context), doubtfulVersions);
  const { rows: pairs } = await context.server.database.query(
    'SELECT id FROM duplicate_pairs WHERE first_song_id = $1',
    [keptSongId],
  );
  return { params: pairs[0], body: { keptSongId } };
}

function preparePreview(body?: unknown) {
  return async (context: AccessContext) => {
    const { id } = await previewRecords(await createCurationApi(context), [createTestSongRecord()]);
    return { params: { id, index: 0 }, body };
  };
}

async function prepareImport(context: AccessContext) {
  const { id } = await importRecords(await createCurationApi(context), [createTestSongRecord()]);
  return { params: { id } };
}

function createRow(route: string, prepare?: AccessRow['prepare'], status = 200): AccessRow {
  return { route, prepare, statuses: allowEditors(status) };
}

export const rows: AccessRow[] = [
  createRow('GET /editor/hidden-songs'),
  createRow('GET /editor/export'),
  createRow('GET /editor/songs/:id', prepareSongId),
  createRow('GET /editor/songs/:id/revisions', prepareSongId),
  createRow('PATCH /editor/songs/:id', prepareSong),
  createRow('POST /editor/songs/:id/hide', prepareSong),
  createRow('POST /editor/songs/:id/restore', prepareSong),
  createRow('POST /editor/songs/:id/revert', prepareSong),
  createRow('DELETE /editor/songs/:id/merges/:duplicateId', prepareMerge),
  createRow('GET /editor/duplicates'),
  createRow('POST /editor/duplicates/:id/merge', preparePair),
  createRow('POST /editor/duplicates/:id/dismiss', preparePair, 204),
  createRow('GET /editor/imports'),
  createRow('POST /editor/imports', () => ({ body: { name: 'Songs' } }), 201),
  createRow('GET /editor/imports/:id', preparePreview()),
  createRow('DELETE /editor/imports/:id', preparePreview(), 204),
  createRow('GET /editor/imports/:id/entries', preparePreview()),
  createRow('GET /editor/imports/:id/entries/:index', preparePreview()),
  createRow('POST /editor/imports/:id/files', preparePreview(zipSync({}))),
  createRow('PUT /editor/imports/:id/language', preparePreview({ entryIndex: 0, language: 'hi' })),
  createRow('POST /editor/imports/:id/import', preparePreview()),
  createRow('POST /editor/imports/:id/undo', prepareImport),
];
