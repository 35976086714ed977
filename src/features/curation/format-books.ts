import type { SongRecord } from '@stuti/types';

export function formatBooks({ books = [] }: Pick<SongRecord, 'books'>): string {
  return books.map(({ name, number }) => `${name} ${number}`.trim()).join(' · ');
}
