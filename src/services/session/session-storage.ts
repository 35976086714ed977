import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Profile, User } from '@stuti/types';
import { subscribeToExternalWrites } from '../storage/external-writes';
import { secureStorage } from './secure-storage';

const FORMAT_VERSION = 1;
const IDENTITY_KEY = 'stuti:device:identity';
// expo-secure-store allows no colon in a key.
const TOKENS_KEY = 'stuti.device.tokens';

/** Stored apart from the tokens, so a member who loses those keeps their data and unsent edits. */
export interface Identity {
  /** Includes `pendingProfile`. */
  user: User;
  /** Profile changes that the server has not confirmed. */
  pendingProfile: Partial<Profile> | null;
}

export interface Tokens {
  userId: string;
  /** Null after the server refused `refreshToken`. */
  accessToken: string | null;
  refreshToken: string;
  /** By the device's clock, in milliseconds. */
  receivedAt: number;
}

interface StoredRecord<Value> {
  load(): Promise<Value | null>;
  /** Null removes the record. */
  save(value: Value | null): Promise<void>;
}

function createStoredRecord<Value>(
  storage: typeof secureStorage,
  key: string,
): StoredRecord<Value> {
  return {
    async load() {
      const json = await storage.getItem(key);
      return json ? JSON.parse(json).value : null;
    },
    save: (value) =>
      value
        ? storage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, value }))
        : storage.removeItem(key),
  };
}

export const storedIdentity = createStoredRecord<Identity>(AsyncStorage, IDENTITY_KEY);
export const storedTokens = createStoredRecord<Tokens>(secureStorage, TOKENS_KEY);

export function subscribeToOtherTabs(listener: () => void): void {
  subscribeToExternalWrites([IDENTITY_KEY, TOKENS_KEY], listener);
}
