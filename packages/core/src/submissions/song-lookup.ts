import type {
  LookupQuery,
  LookupResult,
  Page,
  SongQuery,
  SongResult,
  SongSummary,
} from '@stuti/types';
import { getSongSummary } from '../catalog/song-results';
import { encodeSounds } from '../search/encode-sounds';
import { matchText, type TextMatch } from '../search/match-text';
import { parseSearchQuery } from '../search/search-query';

const MAX_MATCH_COUNT = 3;
/** Many titles are first lines, of which people type the beginning. A shorter one is too common. */
const MIN_PREFIX_SOUND_COUNT = 10;
const SUBTITLE_SEPARATOR_PATTERN = /[()[\]:|/–—]| - /;
const ARTICLE_PATTERN = /^(?:the|an?) /i;

function findText(text: string, containingText: string): TextMatch | null {
  const query = parseSearchQuery(text);
  return query && matchText(query, encodeSounds(containingText));
}

/** In a title search, the snippet is the alternative title that matched. */
function getMatchedTitle(result: SongResult): string {
  return result.snippet?.text ?? result.title;
}

function splitSubtitles(title: string): string[] {
  return title
    .split(SUBTITLE_SEPARATOR_PATTERN)
    .map((part) => part.trim())
    .filter(Boolean);
}

function isDistinctive(text: string): boolean {
  return encodeSounds(text).length >= MIN_PREFIX_SOUND_COUNT;
}

/** The title as typed, then the shorter forms under which the catalog may hold the song. */
function listTitleVariants(title: string): string[] {
  const [mainTitle = title, subtitle = ''] = splitSubtitles(title);
  const fragments = [subtitle, mainTitle.split(',')[0]].filter(isDistinctive);
  return [...new Set([title, mainTitle, mainTitle.replace(ARTICLE_PATTERN, ''), ...fragments])];
}

function isWholeTitle(title: string, result: SongResult): boolean {
  return findText(getMatchedTitle(result), title) !== null;
}

/** Whether `title` is the result's title without its subtitle or its article. */
function isMainTitle(title: string, result: SongResult): boolean {
  const [mainTitle = ''] = splitSubtitles(getMatchedTitle(result));
  const [typedText, catalogText] = [title, mainTitle].map((text) =>
    text.replace(ARTICLE_PATTERN, ''),
  );
  return findText(catalogText, typedText) !== null && findText(typedText, catalogText) !== null;
}

function isTitlePrefix(title: string, result: SongResult): boolean {
  const spans = findText(title, getMatchedTitle(result))?.spans ?? [];
  return isDistinctive(title) && spans.length === 1 && spans[0].start === 0;
}

function isCreditedTo(artist: string, { artists, songwriters }: SongSummary): boolean {
  return [...artists, ...songwriters].some(
    (name) => findText(artist, name) || findText(name, artist),
  );
}

/** Picks the songs that the query names from the results of a title search for `query.title`. */
function selectMatches({ title, artist }: LookupQuery, results: SongResult[]): SongSummary[] {
  const titleMatches = new Set([
    ...results.filter((result) => isWholeTitle(title, result)),
    ...results.filter((result) => isMainTitle(title, result)),
    ...results.filter((result) => isTitlePrefix(title, result)),
  ]);
  const songs = [...titleMatches].map(getSongSummary);
  const creditedSongs = songs.filter((song) => !artist || isCreditedTo(artist, song));
  // Most songs name no artist, and so contradict none.
  const uncreditedSongs = songs.filter((song) => song.artists.length === 0);
  return [...new Set([...creditedSongs, ...uncreditedSongs])].slice(0, MAX_MATCH_COUNT);
}

/** Answers with the matches of the first variant of `query.title` that has any. */
export async function lookUpTitle(
  query: LookupQuery,
  catalog: { listSongs(query: SongQuery): Page<SongResult> | Promise<Page<SongResult>> },
): Promise<LookupResult> {
  let matches: SongSummary[] = [];
  for (const title of listTitleVariants(query.title)) {
    const { items } = await catalog.listSongs({ q: title, scope: 'title' });
    matches = selectMatches({ ...query, title }, items);
    if (matches.length > 0) break;
  }
  return { artist: matches[0]?.artists[0] ?? null, year: matches[0]?.year ?? null, matches };
}
