import { SONG_PAGE_SIZE, type ValueCount } from '@stuti/types';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

const EPOCH = new Date(2000, 0, 1);
/** A prime stride visits every song, and keeps consecutive days far apart in the alphabet. */
const STRIDE = 7919;

/** A position in one language's songs, sorted by title. */
export interface SongPosition {
  language: string;
  page: number;
  index: number;
}

/** Rotates through `languageCodes` by day. Null when none of them has songs. */
export function getDailySongPosition(
  songCounts: ValueCount[],
  languageCodes: string[],
  today: Date,
): SongPosition | null {
  const candidates = songCounts.filter(({ value }) => languageCodes.includes(value));
  if (candidates.length === 0) return null;
  const dayNumber = Math.abs(differenceInCalendarDays(today, EPOCH));
  const { value: language, songCount } = candidates[dayNumber % candidates.length];
  const offset = (Math.floor(dayNumber / candidates.length) * STRIDE) % songCount;
  return {
    language,
    page: Math.floor(offset / SONG_PAGE_SIZE) + 1,
    index: offset % SONG_PAGE_SIZE,
  };
}
