import type { SongRecord } from '@stuti/types';
import { FORMAT_VERSION } from '../format-version';

/** Every key that is written, in order. The last two are those of a book entry. */
const KEYS = [
  'formatVersion',
  'id',
  'title',
  'altTitles',
  'language',
  'artists',
  'songwriters',
  'year',
  'originalKey',
  'capo',
  'timeSignature',
  'tempoBpm',
  'topics',
  'books',
  'source',
  'rights',
  'copyright',
  'order',
  'body',
  'variantLines',
  'name',
  'number',
];

export function writeJsonLine(song: SongRecord): string {
  return `${JSON.stringify({ ...song, formatVersion: FORMAT_VERSION }, KEYS)}\n`;
}
