import { writeSongFile } from '@stuti/formats/write-song-file';
import { EXPORT_FORMATS } from '@stuti/types';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { createTemporaryDirectory } from '../../../../test/support/temporary-directory';
import { createTestHymn, findPendingPair, importRecords } from '../../../../test/support/test-hymn';
import { createTestMember } from '../../../../test/support/test-member';
import { startTestServer } from '../../../../test/support/test-server';
import { importSongPaths } from '../../song-files/import-song-paths';
import { importAndMergeSongs } from './import-and-merge';

let server, api, hymn;
beforeAll(async () => {
  server = await startTestServer();
  ({ api } = await createTestMember(server, 'editor'));
});
afterAll(() => server.close());
beforeEach(() => {
  hymn = createTestHymn();
});

const importVersions = (...records) => importAndMergeSongs(server.database, records);

function exportSongs(records, format) {
  const files = records.map((record) => writeSongFile(record, format));
  return createTemporaryDirectory(
    Object.fromEntries(files.map(({ name, content }) => [name, content])),
  );
}

async function hideSong({ id }) {
  const { updatedAt } = await api.catalog.getSong(id);
  await api.curation.hideSong(id, { baseUpdatedAt: updatedAt });
}

async function createSetlistItem(item) {
  const { id } = await api.userData.createSetlist({ name: 'Sunday', items: [item] });
  return async () => (await api.userData.getSetlist(id)).items[0];
}

test('a merged song is found under both book numbers', async () => {
  await importVersions(hymn.lyricVersion, hymn.chordVersion);
  for (const q of ['12', '340']) {
    expect((await api.catalog.listSongs({ q })).items).toMatchObject([
      { id: hymn.lyricVersion.id },
    ]);
  }
});

test('a setlist item keeps its stanzas when a merge renumbers them', async () => {
  await importVersions(hymn.chordVersion);
  const getItem = await createSetlistItem({
    songId: hymn.chordVersion.id,
    order: ['verse 2', 'verse 1'],
  });
  await importVersions(hymn.lyricVersion);
  expect(await getItem()).toMatchObject({ order: ['verse 3', 'verse 1'], keyOverride: null });
});

test('a setlist item keeps its stanzas when a merge is undone', async () => {
  await importVersions(hymn.lyricVersion, hymn.chordVersion);
  const getItem = await createSetlistItem({ songId: hymn.chordVersion.id, order: ['verse 3'] });
  await api.curation.separateSong(hymn.lyricVersion.id, hymn.chordVersion.id);
  expect((await getItem()).order).toEqual(['verse 2']);
});

test('a setlist item keeps its key when a merge brings a fuller chart in another key', async () => {
  await importVersions(hymn.chordVersion);
  const getItem = await createSetlistItem({ songId: hymn.chordVersion.id });
  await importVersions(hymn.createVersion([0, 1, 2], { chords: ['A', 'D', 'E', 'A'] }));
  expect((await getItem()).keyOverride).toBe('G');
});

test('a kept song follows its updated file, and keeps what its duplicate added', async () => {
  await importVersions(hymn.lyricVersion, hymn.chordVersion);
  await importVersions({ ...hymn.lyricVersion, year: 1901 });
  expect(await api.catalog.getSong(hymn.chordVersion.id)).toMatchObject({
    id: hymn.lyricVersion.id,
    year: 1901,
    hasChords: true,
  });
});

test('a kept song and its duplicate can both change in one import', async () => {
  await importVersions(hymn.lyricVersion, hymn.chordVersion);
  await importVersions(
    { ...hymn.lyricVersion, year: 1901 },
    { ...hymn.chordVersion, tempoBpm: 72 },
  );
  expect(await api.catalog.getSong(hymn.chordVersion.id)).toMatchObject({
    year: 1901,
    tempoBpm: 72,
  });
});

test('an undo takes back the changes of both a kept song and its duplicate', async () => {
  await importVersions(hymn.lyricVersion, hymn.chordVersion);
  const { id } = await importRecords(api.curation, [
    { ...hymn.chordVersion, tempoBpm: 72 },
    { ...hymn.lyricVersion, year: 1901, source: 'Reprint' },
  ]);
  await api.curation.runUndoStep(id);
  expect(await api.catalog.getSong(hymn.chordVersion.id)).toMatchObject({
    id: hymn.lyricVersion.id,
    year: null,
    source: null,
    tempoBpm: null,
  });
});

test("a setlist item keeps its key when a duplicate's file moves to another key", async () => {
  await importVersions(hymn.lyricVersion, hymn.chordVersion);
  const getItem = await createSetlistItem({ songId: hymn.lyricVersion.id });
  const { body } = hymn.createVersion([0, 2], { chords: ['A', 'D', 'E', 'A'] });
  await importVersions({ ...hymn.chordVersion, body, originalKey: 'A' });
  expect((await getItem()).keyOverride).toBe('G');
});

test('a changed duplicate is reported once an editor has merged its kept song into another', async () => {
  const other = hymn.createVersion([0, 3]);
  await importVersions(hymn.lyricVersion, hymn.chordVersion, other);
  await api.curation.mergePair((await findPendingPair(api.curation, other.id)).id, other.id);
  const { conflicts } = await importVersions({ ...hymn.chordVersion, year: 1901 });
  expect(conflicts).toMatchObject([{ id: hymn.chordVersion.id, conflict: 'edited' }]);
});

test('separating one of two duplicates keeps what the other added', async () => {
  const longVersion = hymn.createVersion([0, 1, 2, 3]);
  await importVersions(hymn.lyricVersion, hymn.chordVersion);
  await importVersions(longVersion);
  const { song } = await api.curation.separateSong(hymn.lyricVersion.id, hymn.chordVersion.id);
  expect(song).toMatchObject({ body: longVersion.body, books: hymn.lyricVersion.books });
});

test('the kept song takes over the doubtful pairs of its duplicate', async () => {
  const [first, second, third] = [
    [0, 1],
    [0, 3],
    [4, 3],
  ].map((indexes) => hymn.createVersion(indexes));
  await importVersions(first, second, third);
  await api.curation.mergePair((await findPendingPair(api.curation, first.id)).id, first.id);
  expect((await findPendingPair(api.curation, third.id)).songs[0].id).toBe(first.id);
});

test("importing a merged song's own export changes nothing", async () => {
  await importVersions(hymn.lyricVersion, hymn.chordVersion);
  const song = await api.catalog.getSong(hymn.lyricVersion.id);
  expect(await importVersions(song)).toMatchObject({ unchanged: 1, mergedCount: 0 });
});

test('two imports at once make one song', async () => {
  const counts = await Promise.all([
    importVersions(hymn.lyricVersion),
    importVersions(hymn.chordVersion),
  ]);
  expect(counts[0].mergedCount + counts[1].mergedCount).toBe(1);
});

test.each(EXPORT_FORMATS)('songs that were exported apart as %s stay apart', async (format) => {
  const directory = exportSongs([hymn.lyricVersion, hymn.chordVersion], format);
  expect(await importSongPaths(server.database, [directory])).toMatchObject({
    added: 2,
    mergedCount: 0,
  });
});

test('a song that was exported hidden is merged once it has a permission', async () => {
  const directory = exportSongs(
    [hymn.lyricVersion, { ...hymn.chordVersion, rights: 'unknown' }],
    'jsonl',
  );
  const counts = await importSongPaths(server.database, [directory], { permission: 'Letter' });
  expect(counts.mergedCount).toBe(1);
});

test('an import counts its copies of songs that an editor hid', async () => {
  await importVersions(hymn.lyricVersion);
  await hideSong(hymn.lyricVersion);
  const counts = await importVersions(hymn.chordVersion, hymn.createVersion([0, 1, 2, 3]));
  expect(counts).toMatchObject({ added: 2, hiddenCopyCount: 2 });
});

test('an update does not hide a published song whose duplicate an editor hid', async () => {
  await importSongPaths(server.database, [
    exportSongs([hymn.lyricVersion, hymn.chordVersion], 'jsonl'),
  ]);
  await hideSong(hymn.lyricVersion);
  await importVersions({ ...hymn.chordVersion, year: 1901 });
  expect(await api.catalog.getSong(hymn.chordVersion.id)).toMatchObject({ year: 1901 });
});
