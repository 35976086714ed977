import { randomUUID } from 'node:crypto';
import { beforeAll, beforeEach, expect, test } from 'vitest';
import type { UserDataApi } from '@/services/api/user-data-api';
import { createSongRecords } from '../support/user-data-fixtures';
import { describeContract } from './backends';

describeContract('setlists', (getBackend) => {
  const songs = [...createSongRecords(2), ...createSongRecords(2, 'ta')];
  const [first, second, firstTamil, secondTamil] = songs.map(({ id }) => ({ songId: id }));
  const signIn = async () => (await getBackend().signIn()).api.userData;
  let api: UserDataApi;
  let otherApi: UserDataApi;

  beforeAll(async () => {
    await getBackend().addSongs(songs);
    otherApi = await signIn();
  });
  beforeEach(async () => {
    api = await signIn();
  });

  test('a new setlist is private, and is listed with its items', async () => {
    const setlist = await api.createSetlist({
      name: 'Sunday',
      serviceDate: '2027-01-10',
      items: [first, { ...second, keyOverride: 'b♭', note: 'Slow', order: ['chorus'] }],
    });
    expect(setlist).toMatchObject({
      serviceDate: '2027-01-10',
      visibility: 'private',
      items: [
        { ...first, position: 0, keyOverride: null, note: '', order: [] },
        { ...second, position: 1, keyOverride: 'Bb', note: 'Slow', order: ['chorus'] },
      ],
    });
    expect(await api.listSetlists()).toEqual({ items: [setlist], total: 1, page: 1 });
  });

  test('repeating a creation with the same id stores one setlist', async () => {
    const input = { id: randomUUID(), name: 'Sunday', items: [first] };
    await Promise.all([api.createSetlist(input), api.createSetlist(input)]);
    expect(await api.listSetlists()).toMatchObject({ total: 1, items: [{ items: [first] }] });
  });

  test("another member's setlist id is refused, and their setlist is unchanged", async () => {
    const setlist = await otherApi.createSetlist({ name: 'Theirs' });
    await expect(
      api.createSetlist({ id: setlist.id, name: 'Mine', items: [first] }),
    ).rejects.toMatchObject({ status: 409 });
    expect(await otherApi.getSetlist(setlist.id)).toEqual(setlist);
  });

  test('the same song may fill all 50 items', async () => {
    const { items } = await api.createSetlist({ name: 'Vigil', items: Array(50).fill(first) });
    expect(items).toHaveLength(50);
  });

  test.each([
    ['emoji', '🎵'.repeat(80)],
    ['decomposed Tamil vowel signs', 'கொ'.normalize('NFD').repeat(40)],
  ])('a name of 80 code points is accepted: %s', async (_description, name) => {
    expect(await api.createSetlist({ name })).toMatchObject({ name: name.normalize('NFC') });
  });

  test.each([
    ['a blank name', { name: '  ' }],
    ['a name of 81 characters', { name: 'a'.repeat(81) }],
    ['a NUL character', { notes: 'a\u0000b' }],
    ['an unpaired surrogate', { notes: 'a\ud800b' }],
    ['a date that does not exist', { serviceDate: '2027-02-30' }],
    ['an unknown visibility', { visibility: 'everyone' }],
    ['51 items', { items: Array(51).fill(first) }],
    ['a null item', { items: [null] }],
    ['items that are not a list', { items: 'none' }],
    ['an unknown key', { items: [{ ...first, keyOverride: 'H' }] }],
    ['a repeated item id', { items: Array(2).fill({ ...first, id: randomUUID() }) }],
  ])('%s is refused as invalid input', async (_description, fields) => {
    await expect(api.createSetlist({ name: 'Sunday', ...fields })).rejects.toMatchObject({
      status: 400,
      code: 'invalid_input',
    });
  });

  test('an unknown song refuses the whole creation', async () => {
    const items = [first, { songId: randomUUID() }];
    await expect(api.createSetlist({ name: 'Sunday', items })).rejects.toMatchObject({
      code: 'song_not_found',
    });
    expect((await api.listSetlists()).total).toBe(0);
  });

  test('publishing requires an item', async () => {
    const { id } = await api.createSetlist({ name: 'Sunday' });
    await expect(api.updateSetlist(id, { visibility: 'public' })).rejects.toMatchObject({
      status: 400,
      code: 'setlist_empty',
    });
  });

  test('a patch changes only the fields that it names', async () => {
    const setlist = await api.createSetlist({ name: 'Sunday', notes: 'Early', items: [first] });
    await api.updateSetlist(setlist.id, { name: 'Easter' });
    expect(await api.getSetlist(setlist.id)).toEqual({
      ...setlist,
      name: 'Easter',
      updatedAt: expect.any(String),
    });
  });

  test('patched items replace the list, and keep their ids', async () => {
    const { id, items } = await api.createSetlist({
      name: 'Sunday',
      items: [first, second, firstTamil],
    });
    const result = await api.updateSetlist(id, { items: [items[2], secondTamil, items[0]] });
    expect(result.items).toMatchObject([
      { id: items[2].id, position: 0 },
      { ...secondTamil, position: 1 },
      { id: items[0].id, position: 2 },
    ]);
    expect(await api.getSetlist(id)).toEqual(result);
  });

  test('replacing every item keeps a setlist public', async () => {
    const { id } = await api.createSetlist({
      name: 'Sunday',
      visibility: 'public',
      items: [first],
    });
    expect(await api.updateSetlist(id, { items: [second] })).toMatchObject({
      visibility: 'public',
      items: [second],
    });
  });

  test('a setlist has the language of most of its songs', async () => {
    const items = [first, firstTamil, secondTamil];
    expect(await api.createSetlist({ name: 'Sunday', items })).toMatchObject({ language: 'ta' });
  });

  test.each([
    [false, ''],
    [true, 'Pray for Anna'],
  ])('with sharesNotes %s, a guest reads the notes as "%s"', async (sharesNotes, expectedNote) => {
    const note = 'Pray for Anna';
    const { id } = await api.createSetlist({
      name: 'Sunday',
      notes: note,
      sharesNotes,
      visibility: 'public',
      items: [{ ...first, note }],
    });
    expect(await getBackend().guestApi.userData.getSetlist(id)).toMatchObject({
      notes: expectedNote,
      items: [{ note: expectedNote }],
    });
  });

  test('a private setlist does not exist for another member', async () => {
    const { id } = await api.createSetlist({ name: 'Sunday' });
    await expect(otherApi.getSetlist(id)).rejects.toMatchObject({ status: 404 });
  });

  test('a repeated creation does not bring a deleted setlist back', async () => {
    const input = { id: randomUUID(), name: 'Sunday' };
    await api.createSetlist(input);
    await api.deleteSetlist(input.id);
    await expect(api.createSetlist(input)).rejects.toMatchObject({ code: 'setlist_deleted' });
    expect((await api.listSetlists()).total).toBe(0);
  });
});
