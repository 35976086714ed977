const FORMAT_VERSION = 1;

/** The part of AsyncStorage's interface that sync uses. */
export interface BatchStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

export interface StorageLocation {
  storage: BatchStorage;
  /** The prefix of one account's keys. */
  keyPrefix: string;
}

/**
 * A collection with one storage key per record. That keeps each value far below Android's 2 MB
 * limit, and two browser tabs that add records cannot overwrite each other's.
 */
export interface RecordStorage<Value> {
  /** A record that does not parse maps to undefined. */
  loadAll(): Promise<Map<string, Value | undefined>>;
  save(records: [id: string, value: Value][]): Promise<void>;
  remove(ids: string[]): Promise<void>;
}

function parseRecord<Value>(json: string): Value | undefined {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

export function createRecordStorage<Value>(
  { storage, keyPrefix }: StorageLocation,
  collectionName: string,
): RecordStorage<Value> {
  const prefix = `${keyPrefix}:v${FORMAT_VERSION}:${collectionName}:`;
  // AsyncStorage refuses an empty batch.
  return {
    async loadAll() {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
      const records = new Map<string, Value | undefined>();
      for (const [key, json] of keys.length > 0 ? await storage.multiGet(keys) : []) {
        if (json !== null) records.set(key.slice(prefix.length), parseRecord<Value>(json));
      }
      return records;
    },
    async save(records) {
      if (records.length === 0) return;
      await storage.multiSet(records.map(([id, value]) => [prefix + id, JSON.stringify(value)]));
    },
    async remove(ids) {
      if (ids.length > 0) await storage.multiRemove(ids.map((id) => prefix + id));
    },
  };
}

export async function loadValues<Value>(storage: RecordStorage<Value>): Promise<Value[]> {
  const records = await storage.loadAll();
  return [...records.values()].filter((value) => value !== undefined);
}
