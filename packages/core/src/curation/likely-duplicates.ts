import type { Page, Song, SongQuery, SongSummary } from '@stuti/types';
import { getSongSummary } from '../catalog/song-results';
import { getSimilarity, MIN_DOUBTFUL_SIMILARITY } from './similarity';
import { SongProfile, type SongText } from './song-profile';
import { haveSameTitle } from './titles';

const MAX_DUPLICATE_COUNT = 5;
const RESULTS_PER_QUERY = 5;
const MAX_PHRASE_LENGTH = 80;

export interface CatalogReader {
  listSongs(query: SongQuery): Page<SongSummary> | Promise<Page<SongSummary>>;
  findSong(id: string): Song | null | Promise<Song | null>;
}

function createQueries({ song, lyrics }: SongProfile<SongText>): SongQuery[] {
  const lines = lyrics.split('\n');
  const sampledLines = new Set([0, 0.3, 0.6].map((part) => lines[Math.floor(part * lines.length)]));
  const lyricQueries = [...sampledLines]
    .filter(Boolean)
    .map((line): SongQuery => ({ q: line.slice(0, MAX_PHRASE_LENGTH), scope: 'lyrics' }));
  return [{ q: song.title, scope: 'title' }, ...lyricQueries];
}

/** Finds published songs that share a draft's title or much of its words, likeliest first. */
export async function searchLikelyDuplicates(
  catalog: CatalogReader,
  draft: SongText,
): Promise<SongSummary[]> {
  const profile = new SongProfile(draft);
  const pages = await Promise.all(createQueries(profile).map((query) => catalog.listSongs(query)));
  const results = pages.flatMap(({ items }) => items.slice(0, RESULTS_PER_QUERY));
  const ids = [...new Set(results.map(({ id }) => id))];
  const songs = await Promise.all(ids.map((id) => catalog.findSong(id)));
  return songs
    .filter((song) => song !== null)
    .map((song) => ({ song, similarity: getSimilarity(profile, new SongProfile(song)) }))
    .filter(
      ({ song, similarity }) => similarity >= MIN_DOUBTFUL_SIMILARITY || haveSameTitle(draft, song),
    )
    .sort((left, right) => right.similarity - left.similarity)
    .slice(0, MAX_DUPLICATE_COUNT)
    .map(({ song }) => getSongSummary(song));
}
