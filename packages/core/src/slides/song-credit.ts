import type { Song } from '@stuti/types';

const COPYRIGHT_NOTICE_PATTERN = /©|\(c\)|copyright|public domain/i;

function formatRights({ copyright, rights }: Song, publicDomainLabel: string): string {
  if (!copyright) return rights === 'public-domain' ? publicDomainLabel : '';
  return COPYRIGHT_NOTICE_PATTERN.test(copyright) ? copyright : `© ${copyright}`;
}

/** @example formatSongCredit(song, 'Public domain') // 'Morning Light · A. Rao · © 2020 A. Rao' */
export function formatSongCredit(song: Song, publicDomainLabel: string): string {
  const authors = song.songwriters.length > 0 ? song.songwriters : song.artists;
  return [song.title, authors.join(', '), formatRights(song, publicDomainLabel)]
    .filter(Boolean)
    .join(' · ');
}
