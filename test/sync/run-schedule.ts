import assert from 'node:assert/strict';
import { setImmediate as flushMicrotasks } from 'node:timers/promises';
import { vi } from 'vitest';
import { createSetlistActions } from '@/services/sync/setlist-actions';
import { Oracle } from './oracle';
import { SimulatedDevice } from './simulated-device';
import { SimulatedNetwork } from './simulated-network';
import { createSystemSteps, createUserSteps } from './steps';

/** Three devices and a second browser tab on one account. A broken guarantee throws. */
class Simulation {
  interruptedWriteCount = 0;
  private readonly oracle = new Oracle();
  private readonly network: SimulatedNetwork;
  private readonly devices: SimulatedDevice[];
  private idCount = 0;

  constructor(
    private readonly account,
    clockErrorsMs: number[],
  ) {
    this.network = new SimulatedNetwork(account.api);
    this.devices = clockErrorsMs.map((clockErrorMs) => this.createDevice({ clockErrorMs }));
    const [{ clockErrorMs, storage }] = this.devices;
    this.devices.push(this.createDevice({ clockErrorMs, storedValues: storage.values }));
  }

  /** The third device is left out, so it starts without ever having reached the server. */
  async shareFirstSetlist() {
    const [phone, tablet, , secondTab] = this.devices;
    const items = this.account.songIds.map((songId) => ({ songId }));
    this.openScreen(phone).actions.createSetlist({ name: 'Sunday', items });
    await this.syncDevices([phone, tablet, secondTab]);
  }

  async runStep({ type, deviceIndex, choice, delayMs }) {
    vi.setSystemTime(Date.now() + delayMs);
    this.network.dropTimedOutExchanges();
    const device = this.devices[deviceIndex];
    const steps = {
      ...createUserSteps(this.openScreen(device), this.account.songIds, choice),
      ...createSystemSteps(device, this.network, choice),
      checkConvergence: () => this.checkConvergence(),
    };
    await steps[type]();
    await flushMicrotasks();
    const killedDevices = this.devices.filter(({ storage }) => storage.isKilled);
    this.interruptedWriteCount += killedDevices.length;
    await this.restartDevices(killedDevices);
    for (const runningDevice of this.devices)
      this.oracle.checkScreen(runningDevice, runningDevice.state.data);
  }

  /** Lets every device sync undisturbed, and compares each with a device that downloads afresh. */
  async checkConvergence() {
    for (const { storage } of this.devices) storage.remainingWriteCount = Infinity;
    const newDevice = this.createDevice({});
    await this.syncDevices([...this.devices, ...this.devices, newDevice]);
    this.oracle.checkOutcome(newDevice.state.data);
    this.assertDevicesHold(newDevice.state.data);
  }

  async checkDurability() {
    const expectedData = this.devices[0].state.data;
    await this.restartDevices(this.devices);
    this.assertDevicesHold(expectedData);
  }

  private assertDevicesHold(expectedData) {
    for (const { state } of this.devices) {
      assert.deepEqual(state.data, expectedData);
      assert.deepEqual(state.pendingEdits, []);
    }
  }

  private createDevice(options) {
    return new SimulatedDevice({
      ...options,
      account: { userId: this.account.userId, api: this.network },
    });
  }

  /** The device's screen, with every edit reported to the oracle. */
  private openScreen(device: SimulatedDevice) {
    const { data } = device.state;
    const submitChanges = (changes) => {
      const markStored = this.oracle.recordChanges(device, data, changes);
      void device.engine.submitChanges(changes).then(markStored);
    };
    // Ids break ties, so they ascend to keep a schedule repeatable.
    const createId = () =>
      this.account.userId.slice(0, -6) + String(this.idCount++).padStart(6, '0');
    const actions = createSetlistActions({ store: device.engine.store, submitChanges }, createId);
    return { data, submitChanges, actions };
  }

  private async syncDevices(devices: SimulatedDevice[]) {
    for (const device of devices) {
      const round = device.engine.syncNow();
      await this.network.deliverAll();
      assert(await round, `sync failed on a working network: ${device.state.syncError}`);
    }
  }

  private async restartDevices(devices: SimulatedDevice[]) {
    for (const device of devices) device.restart();
    await flushMicrotasks();
  }
}

export async function runSchedule({ clockErrorsMs, steps }, account) {
  const simulation = new Simulation(account, clockErrorsMs);
  await simulation.shareFirstSetlist();
  for (const step of steps) await simulation.runStep(step);
  await simulation.checkConvergence();
  await simulation.checkDurability();
  return { interruptedWriteCount: simulation.interruptedWriteCount };
}
