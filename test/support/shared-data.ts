import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { SongRecord } from '@stuti/types';

/** Third-party songs and format files. They are read in place and never committed. */
export const SHARED_DIRECTORY = path.resolve(process.env.SHARED_DIR ?? '../shared');

export const hasSharedData = existsSync(path.join(SHARED_DIRECTORY, 'songs'));

export function readJsonLines<Row>(filePath: string): Row[] {
  const lines = readFileSync(filePath, 'utf8').trim().split('\n');
  return lines.map((line) => JSON.parse(line));
}

export function readSharedSongs(): (SongRecord & { id: string })[] {
  const songsDirectory = path.join(SHARED_DIRECTORY, 'songs');
  return readdirSync(songsDirectory).flatMap((fileName) =>
    readJsonLines(path.join(songsDirectory, fileName)),
  );
}
