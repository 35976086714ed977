import type { Page, SongResult, SongSummary } from '@stuti/types';
import { SEARCH_FIELDS, type SearchableText } from '../search/search-fields';
import { createSnippet, getWordRanges } from '../search/snippet';
import type { SongHit } from './catalog-index';

/** `body` is read only for a hit in the lyrics. */
export type ResultSource = SongSummary & SearchableText;

export function getSongSummary(song: SongSummary): SongSummary {
  const { id, title, language, artists, songwriters, year, originalKey, books, hasChords } = song;
  return { id, title, language, artists, songwriters, year, originalKey, books, hasChords };
}

function createSongResult({ match, book }: SongHit, song: ResultSource): SongResult {
  const summary = getSongSummary(song);
  if (book) return { ...summary, matchedBook: book };
  if (!match) return summary;
  const titleWords = match.field === 'title' && match.words.get(0);
  if (titleWords) return { ...summary, titleRanges: getWordRanges(song.title, titleWords) };
  return {
    ...summary,
    snippet: createSnippet(SEARCH_FIELDS[match.field].getLines(song), match.words),
  };
}

/** Joins a page of hits with their songs. A hit whose song has just been removed is left out. */
export function createResultPage(hits: Page<SongHit>, songs: ResultSource[]): Page<SongResult> {
  const songsById = new Map(songs.map((song) => [song.id, song]));
  const items = hits.items.flatMap((hit) => {
    const song = songsById.get(hit.id);
    return song ? createSongResult(hit, song) : [];
  });
  return { ...hits, items };
}
