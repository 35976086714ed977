import {
  SONG_DRAFT_FIELDS,
  type Facet,
  type Song,
  type SongDraft,
  type SongDraftField,
} from '@stuti/types';
import { createSong } from '../catalog/create-song';
import { mapTopicsToFacets } from '../catalog/facets';

const EMPTY_DRAFT: SongDraft = {
  title: '',
  altTitles: [],
  language: '',
  artists: [],
  songwriters: [],
  year: null,
  originalKey: null,
  capo: null,
  timeSignature: null,
  tempoBpm: null,
  topics: [],
  order: [],
  copyright: null,
  body: '',
};

/** Picks the draft fields of `source`, and takes the absent ones from `fallback`. */
export function createSongDraft(source: Partial<SongDraft>, fallback = EMPTY_DRAFT): SongDraft {
  const entries = SONG_DRAFT_FIELDS.map((field) => [
    field,
    source[field] === undefined ? fallback[field] : source[field],
  ]);
  return Object.fromEntries(entries) as SongDraft;
}

/** Writes the fields of `changes` over a song. A hidden song stays hidden. */
export function applySongDraft(song: Song, changes: Partial<SongDraft>): Song {
  const editedSong = createSong({ ...song, ...createSongDraft(changes, song) });
  return { ...editedSong, status: song.status };
}

export function listChangedFields(before: SongDraft, after: SongDraft): SongDraftField[] {
  return SONG_DRAFT_FIELDS.filter(
    (field) => JSON.stringify(before[field]) !== JSON.stringify(after[field]),
  );
}

/** Adds or removes one facet. A free-text topic can stand for several, and the others are kept. */
export function toggleFacet(topics: string[], facet: Facet): string[] {
  if (!mapTopicsToFacets(topics).includes(facet)) return [...topics, facet.slug];
  return topics.flatMap((topic) => {
    const facets = mapTopicsToFacets([topic]);
    if (!facets.includes(facet)) return topic;
    return facets.filter((other) => other !== facet).map(({ slug }) => slug);
  });
}
