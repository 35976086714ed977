import type { User } from '@stuti/types';
import type { MemoryDatabase } from './memory-database';
import { createMemoryId } from './memory-id';

export function findOrCreateMemoryUser(
  database: MemoryDatabase,
  email: string,
  initialFields: Partial<User> = {},
): User {
  const existingUser = [...database.users.values()].find((user) => user.email === email);
  if (existingUser) return existingUser;
  const user: User = {
    id: createMemoryId(),
    email,
    displayName: '',
    role: 'member',
    uiLanguage: 'en',
    preferredLanguages: [],
    accidentalPref: null,
    createdAt: new Date().toISOString(),
    ...initialFields,
  };
  database.users.set(user.id, user);
  return user;
}
