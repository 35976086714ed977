import type { BatchStorage } from '@/services/sync/record-storage';

/** One process's access to a device's storage. A batch is not atomic: a kill can split it. */
export class SimulatedStorage implements BatchStorage {
  /** The process is killed instead of writing the key after this many. */
  remainingWriteCount = Infinity;
  isKilled = false;
  isFull = false;

  constructor(readonly values = new Map<string, string>()) {}

  async getAllKeys() {
    // Real storage promises no order, so insertion order must not be relied on.
    return [...this.values.keys()].reverse();
  }

  async multiGet(keys: string[]) {
    return keys.map((key) => [key, this.values.get(key) ?? null] as const);
  }

  async multiSet(entries: [string, string][]) {
    if (this.isFull) throw new Error('Storage quota exceeded.');
    for (const [key, value] of entries) {
      await this.beginWrite();
      this.values.set(key, value);
    }
  }

  async multiRemove(keys: string[]) {
    for (const key of keys) {
      await this.beginWrite();
      this.values.delete(key);
    }
  }

  private async beginWrite() {
    this.remainingWriteCount -= 1;
    this.isKilled ||= this.remainingWriteCount < 0;
    if (this.isKilled) await new Promise(() => {});
  }
}
