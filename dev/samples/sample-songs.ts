import type { SongRecord } from '@stuti/types';
import { ENGLISH_SONGS } from './english-songs';
import { HINDI_SONGS } from './hindi-songs';
import { MARATHI_SONGS } from './marathi-songs';
import { NEPALI_SONGS } from './nepali-songs';
import type { SampleSong } from './sample-song';
import { TAMIL_SONGS } from './tamil-songs';
import { TELUGU_SONGS } from './telugu-songs';

const SONGS_BY_LANGUAGE: Record<string, SampleSong[]> = {
  en: ENGLISH_SONGS,
  hi: HINDI_SONGS,
  mr: MARATHI_SONGS,
  te: TELUGU_SONGS,
  ta: TAMIL_SONGS,
  ne: NEPALI_SONGS,
};

// Fictional values, so that the artist and year searches have something to find.
const ARTISTS = ['Hillside Sample Choir', 'Riverbank Sample Band', 'Daybreak Sample Singers'];
const YEARS = [2021, 2022, 2023, 2024];

function createRecord(sample: SampleSong, language: string): SongRecord & { id: string } {
  const { hymnNumber, ...fields } = sample;
  return {
    ...fields,
    id: `5a3b1e00-0000-4000-8000-${String(hymnNumber).padStart(12, '0')}`,
    language,
    artists: [ARTISTS[hymnNumber % ARTISTS.length]],
    year: YEARS[hymnNumber % YEARS.length],
    songwriters: ['Stuti (model-written sample)'],
    books: [{ name: 'Stuti Sample Hymnal', number: String(hymnNumber) }],
    source: 'Stuti model-written samples',
    rights: 'public-domain',
  };
}

/** Songs that a language model wrote for this project, most of them psalm paraphrases. */
export const SAMPLE_SONGS = Object.entries(SONGS_BY_LANGUAGE).flatMap(([language, samples]) =>
  samples.map((sample) => createRecord(sample, language)),
);
