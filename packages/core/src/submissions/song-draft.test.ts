import { expect, test } from 'vitest';
import { createSong } from '../catalog/create-song';
import { findFacet } from '../catalog/facets';
import { applySongDraft, toggleFacet } from './song-draft';

const SONG = createSong({
  title: 'Morning',
  language: 'en',
  body: 'Sing',
  year: 1900,
  rights: 'public-domain',
});

test('adding chords to a song gives it a key', () => {
  expect(applySongDraft(SONG, { body: '[D]Sing [A] [D]' })).toMatchObject({
    hasChords: true,
    originalKey: 'D',
  });
});

test.each([2, null])('an edit sets the capo to %s', (capo) => {
  expect(applySongDraft({ ...SONG, capo: 3 }, { capo }).capo).toBe(capo);
});

test('an edit that corrects the key keeps the capo', () => {
  const song = { ...SONG, originalKey: 'Bb', capo: 3 };
  expect(applySongDraft(song, { originalKey: 'Gm' }).capo).toBe(3);
});

test('null clears a field', () => {
  expect(applySongDraft(SONG, { year: null }).year).toBeNull();
});

test('an edited hidden song stays hidden', () => {
  expect(applySongDraft({ ...SONG, status: 'hidden' }, { title: 'Dawn' }).status).toBe('hidden');
});

test('removing a tag keeps the other tags of its topic', () => {
  expect(toggleFacet(['Morning and Evening', 'Zither'], findFacet('morning'))).toEqual([
    'evening',
    'Zither',
  ]);
});
