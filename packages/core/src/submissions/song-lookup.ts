import type { LookupQuery, LookupResult, SongResult, SongSummary } from '@stuti/types';
import { encodeSounds } from '../search/encode-sounds';
import { matchText, type TextMatch } from '../search/match-text';
import { parseSearchQuery } from '../search/search-query';

const MAX_MATCH_COUNT = 3;
/** Many titles are first lines, of which people type the beginning. A shorter one is too common. */
const MIN_PREFIX_SOUND_COUNT = 10;

function findText(text: string, containingText: string): TextMatch | null {
  const query = parseSearchQuery(text);
  return query && matchText(query, encodeSounds(containingText));
}

/** In a title search, the snippet is the alternative title that matched. */
function getMatchedTitle(result: SongResult): string {
  return result.snippet?.text ?? result.title;
}

function isWholeTitle(title: string, result: SongResult): boolean {
  return findText(getMatchedTitle(result), title) !== null;
}

function isTitlePrefix(title: string, result: SongResult): boolean {
  const isLongEnough = encodeSounds(title).length >= MIN_PREFIX_SOUND_COUNT;
  return isLongEnough && findText(title, getMatchedTitle(result))?.spans[0].start === 0;
}

function isCreditedTo(artist: string, { artists, songwriters }: SongSummary): boolean {
  return [...artists, ...songwriters].some(
    (name) => findText(artist, name) || findText(name, artist),
  );
}

function toSongSummary(result: SongResult): SongSummary {
  const { snippet: _snippet, titleRanges: _ranges, matchedBook: _book, ...summary } = result;
  return summary;
}

/** Picks the songs that the query names from the results of a title search for `query.title`. */
export function createLookupResult(
  { title, artist }: LookupQuery,
  results: SongResult[],
): LookupResult {
  const titleMatches = new Set([
    ...results.filter((result) => isWholeTitle(title, result)),
    ...results.filter((result) => isTitlePrefix(title, result)),
  ]);
  const songs = [...titleMatches].map(toSongSummary);
  const creditedSongs = songs.filter((song) => !artist || isCreditedTo(artist, song));
  // Most songs name no artist, and so contradict none.
  const uncreditedSongs = songs.filter((song) => song.artists.length === 0);
  const matches = [...new Set([...creditedSongs, ...uncreditedSongs])].slice(0, MAX_MATCH_COUNT);
  return { artist: matches[0]?.artists[0] ?? null, year: matches[0]?.year ?? null, matches };
}
