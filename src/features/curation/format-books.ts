import type { SongRecord } from '@stuti/types';
import { joinDetails } from '@/i18n/join-details';

export function formatBooks({ books = [] }: Pick<SongRecord, 'books'>): string {
  return joinDetails(books.map(({ name, number }) => `${name} ${number}`.trim()));
}
