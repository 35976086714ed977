import { beforeAll, beforeEach, expect, test } from 'vitest';
import { importRecords } from '../support/test-hymn';
import { createTestSongRecord } from '../support/test-song';
import { sendCorrection } from '../support/test-submission';
import { describeContract } from './backends';

const OPTIONAL_FIELDS = {
  altTitles: ['Bells, Ring'],
  artists: ['Hill Choir'],
  songwriters: ['Ray Field, Jr.'],
  year: 1900,
  originalKey: 'Bb',
  capo: 3,
  timeSignature: '6/8',
  tempoBpm: 72,
  topics: ['Morning and Evening'],
  order: ['verse 1', 'verse 1'],
  books: [{ name: 'Hill Songs', number: '7' }],
  variantLines: ['Bells across the valley'],
  source: 'Hill Chapel',
  copyright: 'Hill Music',
};

describeContract('song editing', (getBackend) => {
  let api, curation, catalog, song, base;
  beforeAll(async () => {
    ({ api } = await getBackend().signIn('editor'));
    ({ curation, catalog } = api);
  });
  beforeEach(() => importSong());

  async function importSong(fields = {}) {
    const record = createTestSongRecord(fields);
    await importRecords(curation, [record]);
    ({ song } = await curation.getSong(record.id));
    base = { baseUpdatedAt: song.updatedAt };
  }

  async function editSong(songDraft) {
    const edited = await curation.editSong(song.id, { ...base, songDraft });
    return { baseUpdatedAt: edited.song.updatedAt };
  }

  test.each([{ year: 1901 }, { originalKey: 'Gm' }, { capo: 1 }, { capo: null }])(
    'the edit %j changes no other field',
    async (songDraft) => {
      await importSong(OPTIONAL_FIELDS);
      await editSong(songDraft);
      expect(await catalog.getSong(song.id)).toEqual({
        ...song,
        ...songDraft,
        updatedAt: expect.any(String),
      });
    },
  );

  test('an approved correction of the body changes no other field', async () => {
    await importSong(OPTIONAL_FIELDS);
    const body = `${song.body}\nAmen`;
    await api.review.approveSubmission((await sendCorrection(api, song, song.body, body)).id);
    expect(await catalog.getSong(song.id)).toEqual({
      ...song,
      body,
      updatedAt: expect.any(String),
    });
  });

  test('a tagged song is listed in its category', async () => {
    await editSong({ topics: ['christmas'] });
    expect((await catalog.listSongs({ facet: ['christmas'] })).items).toMatchObject([
      { id: song.id },
    ]);
  });

  test.each([
    { title: '' },
    { title: null },
    { body: '[G unclosed' },
    { body: '' },
    { language: '' },
  ])('the edit %j is refused', async (songDraft) => {
    await expect(editSong(songDraft)).rejects.toMatchObject({ status: 400 });
  });

  test('of two edits to one version, the second is refused', async () => {
    const results = await Promise.allSettled([editSong({ year: 1901 }), editSong({ year: 1902 })]);
    expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['stale_song']);
  });

  test('revisions hold the song before and after each change, newest first', async () => {
    await editSong({ title: 'Renamed' });
    expect((await curation.listRevisions(song.id)).items).toMatchObject([
      { kind: 'edit', song: { title: 'Renamed' }, previousSong: song },
      { kind: 'import', song, previousSong: null },
    ]);
  });

  test('going back to a revision restores its fields', async () => {
    const newBase = await editSong({ title: 'Renamed', year: 1901 });
    await curation.revertSong(song.id, { ...newBase, revisionUpdatedAt: song.updatedAt });
    expect(await catalog.getSong(song.id)).toMatchObject({ title: song.title, year: null });
  });

  test('going back does not publish a hidden song', async () => {
    const hidden = await curation.hideSong(song.id, base);
    const request = { baseUpdatedAt: hidden.song.updatedAt, revisionUpdatedAt: song.updatedAt };
    expect((await curation.revertSong(song.id, request)).song.status).toBe('hidden');
  });

  test('a hidden song does not open', async () => {
    await curation.hideSong(song.id, base);
    await expect(catalog.getSong(song.id)).rejects.toMatchObject({ status: 404 });
  });

  test('editors find a hidden song by its title', async () => {
    await curation.hideSong(song.id, base);
    expect(await curation.listHiddenSongs({ q: song.title.toUpperCase() })).toMatchObject({
      total: 1,
      items: [{ id: song.id }],
    });
  });

  test('a restored song opens again', async () => {
    const hidden = await curation.hideSong(song.id, base);
    await curation.restoreSong(song.id, { baseUpdatedAt: hidden.song.updatedAt });
    expect(await catalog.getSong(song.id)).toMatchObject({ status: 'published' });
  });

  test('a song of unknown rights is not restored without a permission', async () => {
    await importSong({ rights: 'unknown' });
    await expect(curation.restoreSong(song.id, { ...base, permission: ' ' })).rejects.toMatchObject(
      { code: 'permission_required' },
    );
  });

  test('restoring records the permission', async () => {
    await importSong({ rights: 'unknown' });
    expect(
      await curation.restoreSong(song.id, { ...base, permission: 'The author, in May' }),
    ).toMatchObject({
      song: { status: 'published', rights: 'permission' },
      permission: 'The author, in May',
    });
  });

  test('an export marks a hidden song so that an import hides it too', async () => {
    await curation.hideSong(song.id, base);
    const { songs } = await curation.exportSongs();
    expect(songs.find(({ id }) => id === song.id)).toMatchObject({ rights: 'unknown' });
  });
});
