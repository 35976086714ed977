import { randomUUID } from 'node:crypto';
import type { UserDataApi } from '@/services/api/user-data-api';
import { createSyncEngine } from '@/services/sync/sync-engine';
import { SimulatedStorage } from './simulated-storage';

interface DeviceOptions {
  /** Omit for a guest. */
  account?: { userId: string; api: Pick<UserDataApi, 'sync'> };
  /** Pass the same map for a restart, or for a second browser tab. */
  storedValues?: Map<string, string>;
  clockErrorMs?: number;
}

/** The real sync engine, on simulated storage and a clock that can be wrong. */
export class SimulatedDevice {
  clockErrorMs: number;
  storage: SimulatedStorage;
  engine: ReturnType<typeof createSyncEngine>;

  constructor(private readonly options: DeviceOptions = {}) {
    this.clockErrorMs = options.clockErrorMs ?? 0;
    this.storage = new SimulatedStorage(options.storedValues);
    this.restart();
  }

  get state() {
    return this.engine.store.getState();
  }

  /** Kills the app without warning, and starts it again. */
  restart() {
    const { account } = this.options;
    this.storage.isKilled = true;
    void this.engine?.close();
    const storage = new SimulatedStorage(this.storage.values);
    const accountId = account?.userId ?? 'guest';
    this.storage = storage;
    this.engine = createSyncEngine({
      accountId,
      location: { storage, keyPrefix: accountId },
      member: account ? { api: account.api, guestLocation: { storage, keyPrefix: 'guest' } } : null,
      getDeviceTime: () => Date.now() + this.clockErrorMs,
      createId: randomUUID,
    });
  }
}
