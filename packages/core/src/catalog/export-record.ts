import type { Song, SongRecord } from '@stuti/types';
import { mapTopicsToFacets } from './facets';

/** A song file has no status and no facets, so they are expressed as rights and topics. */
export function toExportRecord(song: Song): SongRecord {
  const derivedSlugs = mapTopicsToFacets(song.topics).map(({ slug }) => slug);
  const addedFacets = song.facets.filter(({ slug }) => !derivedSlugs.includes(slug));
  return {
    ...song,
    topics: [...song.topics, ...addedFacets.map(({ name }) => name)],
    rights: song.status === 'hidden' ? 'unknown' : song.rights,
  };
}
