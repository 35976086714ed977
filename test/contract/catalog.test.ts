import { randomUUID } from 'node:crypto';
import { findFacet } from '@stuti/core/catalog/facets';
import { beforeAll, expect, it } from 'vitest';
import { createTestSongRecord } from '../support/test-song';
import { describeContract } from './backends';

const LANTERNS = createTestSongRecord({
  title: 'Lanterns',
  body: "{verse 1}\nLight comes o'er the [D]quiet hills",
  originalKey: 'D',
  timeSignature: '3/4',
  year: 1990,
  topics: ['Christmas', 'Joy'],
});
const SONGS = [
  LANTERNS,
  createTestSongRecord({ title: '“Manger”', year: 1850, topics: ['Christmas'] }),
  createTestSongRecord({ title: 'amber sky', originalKey: 'D' }),
  ...Array.from({ length: 35 }, (_, index) =>
    createTestSongRecord({
      language: 'te',
      title: 'కృప',
      books: [{ name: 'Dawn, Volume 1', number: String(index + 1) }],
    }),
  ),
];

describeContract('catalog', (getBackend) => {
  const getCatalog = () => getBackend().guestApi.catalog;
  const listTitles = async (query) =>
    (await getCatalog().listSongs(query)).items.map((song) => song.title);

  beforeAll(() => getBackend().addSongs(SONGS));

  it('gives a song with its body and facets', async () => {
    expect(await getCatalog().getSong(LANTERNS.id)).toEqual({
      ...LANTERNS,
      altTitles: [],
      artists: [],
      songwriters: [],
      books: [],
      order: [],
      variantLines: [],
      tempoBpm: null,
      capo: null,
      source: null,
      copyright: null,
      hasChords: true,
      facets: [findFacet('christmas'), findFacet('joyful')],
      status: 'published',
      updatedAt: expect.stringMatching(/^\d{4}-.*\.\d{3}Z$/),
    });
  });

  it.each([randomUUID(), 'not-an-id'])('answers 404 for an unknown song id (%#)', async (id) => {
    await expect(getCatalog().getSong(id)).rejects.toMatchObject({ status: 404 });
  });

  it('gives a lyric match as text with ranges, and no body', async () => {
    const { items } = await getCatalog().listSongs({ q: 'oer the quiet' });
    expect(items[0].snippet).toEqual({
      text: "Light comes o'er the quiet hills",
      ranges: [{ start: 12, end: 26 }],
    });
    expect(items[0]).not.toHaveProperty('body');
  });

  it.each([
    [{ facet: ['christmas'], key: 'D' }],
    [{ facet: [findFacet('christmas').id, 'joyful'] }],
    [{ time: '3/4', lang: ['en', 'te'] }],
    [{ year: 1990 }],
  ])('lists only songs that pass all of %j', async (query) => {
    expect(await listTitles(query)).toEqual(['Lanterns']);
  });

  it('applies filters to a search', async () => {
    expect(await listTitles({ q: 'lanterns', lang: ['te'] })).toEqual([]);
  });

  it('sorts titles without regard to case or punctuation', async () => {
    expect(await listTitles({ lang: ['en'] })).toEqual(['amber sky', 'Lanterns', '“Manger”']);
  });

  it('sorts by year, with unknown years last', async () => {
    expect(await listTitles({ lang: ['en'], sort: 'year' })).toEqual([
      '“Manger”',
      'Lanterns',
      'amber sky',
    ]);
  });

  it('lists a book by number, 30 songs a page', async () => {
    const page = await getCatalog().listSongs({ book: 'Dawn, Volume 1', sort: 'number', page: 2 });
    expect(page).toMatchObject({ total: 35, page: 2 });
    expect(page.items.map((song) => song.books[0].number)).toEqual(['31', '32', '33', '34', '35']);
  });

  it('pages search results without repeats', async () => {
    const pages = await Promise.all(
      [1, 2].map((page) => getCatalog().listSongs({ q: 'krupa', lang: ['te'], page })),
    );
    expect(new Set(pages.flatMap((page) => page.items.map((song) => song.id))).size).toBe(35);
  });

  it('narrows facet counts by the current filters', async () => {
    const { items, books } = await getCatalog().getFacets({ key: 'D' });
    expect(items).toMatchObject([
      { slug: 'christmas', songCount: 1 },
      { slug: 'joyful', songCount: 1 },
    ]);
    expect(books).toEqual([]);
  });

  it('counts the other keys that the user can switch to', async () => {
    const { keys } = await getCatalog().getFacets({ facet: ['christmas'], key: 'D' });
    expect(keys).toEqual([
      { value: 'D', songCount: 1 },
      { value: 'G', songCount: 1 },
    ]);
  });

  it.each([
    { q: '%' },
    { q: "'" },
    { q: '\\' },
    { facet: ['constructor'] },
    { key: 'H9' },
    { page: 99 },
  ])('gives no songs for %j', async (query) => {
    expect(await listTitles(query)).toEqual([]);
  });

  it.each([
    ['q', { q: 'a\u0000b' }],
    ['q', { q: 'a'.repeat(5000) }],
    ['q', { q: '99', scope: 'year' }],
    ['page', { page: -1 }],
    ['page', { page: 1.5 }],
    ['page', { page: 1e30 }],
    ['year', { year: 99 }],
    ['year', { year: new Date().getFullYear() + 1 }],
    ['scope', { scope: 'chords' }],
    ['lang', { lang: ['english'] }],
  ])('answers 400 and names an invalid %s (%#)', async (name, query) => {
    await expect(getCatalog().listSongs(query)).rejects.toMatchObject({
      status: 400,
      message: expect.stringContaining(name),
    });
  });
});
