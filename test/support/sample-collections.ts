import { COLLECTIONS } from '@stuti/server/collections/collections';
import { SAMPLE_FILES } from './song-file-samples';

const createHymn = (title: string, details: string) =>
  `${title}\n\nVerse 1:@a1\nMorn-ing_ light\\-heart-ed\n\n---\n${details}\n`;
const createKannadaBook = (number: number) =>
  JSON.stringify([{ number, title: 'Belaku', kannadaLyrics: `1. ಬೆಳಕು ಬಂತು ${number}` }]);
const createCommonsSong = (name: string, year: number) => ({
  [`songs/en/public-domain/${name}/lyrics.chordpro`]:
    'Verse 1\n[G]Wake and sing\n\nVerse 2\nnd si ak',
  [`songs/en/public-domain/${name}/song.json`]: JSON.stringify({
    title: name,
    writer: 'Ben Das',
    year,
    provenance: { text: 'wc-seed' },
  }),
  [`songs/en/public-domain/${name}/art.webp`]: '',
});

const FILES_BY_COLLECTION: Record<string, Record<string, string>> = {
  'csi-kannada': {
    'hymns_data.json': createKannadaBook(1),
    'keerthane_data.json': '[]',
    'mangalore_hymns_data.json': '[]',
  },
  'christmas-songs': { 'Morning Light.cho': SAMPLE_FILES.chordpro },
  'geethangalum-keerthanaigalum': { 'assets/source/d0.txt': '1. fhiy xsp' },
  'christ-in-song': {
    'content/02.christ-in-song/1/docs.md':
      '## 7. RAIN\n```txt\n1.\nGentle rain\n```\nTitle | Rain |\nKey | undefined |',
  },
  'free-hymns': {
    'en/o/Old.txt': createHymn('Old', 'Author: Ada Old (1850-1920)'),
    'en/r/Recent.txt': createHymn('Recent', 'Author: Ray New (1900-1980)'),
    'en/u/Undated.txt': createHymn('Undated', 'Author: Ray New'),
    'en/r/Reserved.txt': createHymn('Reserved', 'Terms: All rights reserved'),
    'music/o/Old.abc': 'M:3/4\nK:Eb',
    'music/u/Unused.abc': 'K:C',
  },
  'worship-commons': { ...createCommonsSong('Wake', 1880), ...createCommonsSong('Modern', 1970) },
  'songs-of-zion': { 'Hindi_Songs/001.txt': 'v:Psalm 5\nc:सुबह की ज्योति\ns1.नदी का गीत' },
};

/** A few model-written songs, laid out as each collection's repository lays out its own. */
export const SAMPLE_REPOSITORIES = COLLECTIONS.map(({ name, repository, commit }) => ({
  repository,
  commit,
  files: FILES_BY_COLLECTION[name] ?? {},
}));
