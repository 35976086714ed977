import type { SongRecord } from '@stuti/types';
import { createMemoryApi } from '../../dev/stand-ins/memory-api';
import { MemoryDatabase } from '../../dev/stand-ins/memory-database';
import { addMemorySongs } from '../../dev/stand-ins/memory-songs';
import { findOrCreateMemoryUser } from '../../dev/stand-ins/memory-users';
import { createFixedTokenProvider, createTestEmail } from '../support/sign-in';

/** A member of a new in-memory backend that holds `songs`. */
export function createMemoryMember(songs: SongRecord[]) {
  const database = new MemoryDatabase(() => {});
  addMemorySongs(database, songs);
  const { id: userId } = findOrCreateMemoryUser(database, createTestEmail());
  database.userIdsByAccessToken.set('token', userId);
  return { userId, api: createMemoryApi(database, createFixedTokenProvider('token')).userData };
}
