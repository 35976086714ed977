import assert from 'node:assert/strict';
import { REQUEST_TIMEOUT_MS } from './simulated-network';

// The oracle shares no code with the merge rules. It sees the data as named registers, records
// each write with the true time, and judges the outcome from that record alone.

export const SEARCH_QUERIES = ['grace', 'yeshu', 'psalm 23'];

/** A device learns the server's time only to within one round trip. */
const CLOCK_TOLERANCE_MS = REQUEST_TIMEOUT_MS;

interface Write {
  register: string;
  value: unknown;
  /** The value on the author's screen before the write. */
  replacedValue: unknown;
  author: object;
  time: number;
  /** The device confirmed that it stored the write. Any other write may or may not survive. */
  isStored: boolean;
}

function prefixFields(prefix: string, fields: object) {
  return Object.entries(fields).map(([name, value]) => [`${prefix}/${name}`, value]);
}

/** An absent register stands for false. */
function readRegisters({ setlists, favorites, histories }) {
  const entries = [];
  for (const { id, items, ...fields } of setlists.values()) {
    entries.push([`exists/${id}`, true], ...prefixFields(id, fields));
    for (const item of items)
      entries.push([`exists/${id}/${item.id}`, true], ...prefixFields(item.id, item));
  }
  for (const { songId, isFavorite } of favorites.values())
    entries.push([`flag/${songId}`, isFavorite]);
  for (const { value } of histories.get('search')?.entries ?? [])
    entries.push([`flag/${value}`, true]);
  return new Map<string, unknown>(entries);
}

function listAssignments(change) {
  const { type, setlistId, itemId, fields = {} } = change;
  const fieldAssignments = prefixFields(itemId ?? setlistId, fields);
  const assignmentsByType = {
    createSetlist: [[`exists/${setlistId}`, true], ...fieldAssignments],
    updateSetlist: fieldAssignments,
    deleteSetlist: [[`exists/${setlistId}`, false]],
    addItem: [[`exists/${setlistId}/${itemId}`, true], ...fieldAssignments],
    updateItem: fieldAssignments,
    removeItem: [[`exists/${setlistId}/${itemId}`, false]],
    setFavorite: [[`flag/${change.songId}`, change.isFavorite]],
    recordHistory: [[`flag/${change.value}`, true]],
    removeHistory: [[`flag/${change.value}`, false]],
    clearHistory: SEARCH_QUERIES.map((query) => [`flag/${query}`, false]),
  };
  return assignmentsByType[type];
}

export class Oracle {
  private readonly writes: Write[] = [];
  private readonly lastScreens = new Map<object, Map<string, unknown>>();
  private readonly seenDeletions = new Map<object, Set<string>>();

  /** Returns the function to call once the device has stored `changes`. */
  recordChanges(author: object, data, changes) {
    const screen = readRegisters(data);
    const writes = changes.flatMap(listAssignments).map(([register, value]) => ({
      register,
      value,
      replacedValue: screen.get(register),
      author,
      time: Date.now(),
      isStored: false,
    }));
    this.writes.push(...writes);
    return () => writes.forEach((write) => (write.isStored = true));
  }

  /** A setlist or item that has left a device's screen must never show there again. */
  checkScreen(device: object, data) {
    const screen = readRegisters(data);
    const deletions = this.seenDeletions.get(device) ?? new Set();
    for (const register of this.lastScreens.get(device)?.keys() ?? []) {
      if (!register.startsWith('exists/') || screen.has(register)) continue;
      assert(this.listDeletions(register).length > 0, `${register} vanished without a deletion`);
      deletions.add(register);
    }
    for (const register of deletions)
      assert(!screen.has(register), `${register} returned to a screen`);
    this.seenDeletions.set(device, deletions);
    this.lastScreens.set(device, screen);
  }

  checkOutcome(data) {
    const outcome = readRegisters(data);
    for (const register of new Set(this.writes.map((write) => write.register))) {
      if (register.startsWith('exists/')) this.checkExistence(register, outcome.has(register));
      else if (register.startsWith('flag/'))
        this.checkValue(register, outcome.get(register) ?? false);
      else if (outcome.has(register)) this.checkValue(register, outcome.get(register));
    }
  }

  /** The deletions of a record, and of the setlist that holds it. */
  private listDeletions(register: string) {
    return this.writes.filter((write) => register.startsWith(write.register) && !write.value);
  }

  private checkExistence(register: string, exists: boolean) {
    const deletions = this.listDeletions(register);
    const isCreated = this.writes.some((write) => write.register === register && write.isStored);
    if (deletions.some(({ isStored }) => isStored))
      assert(!exists, `${register} survived deletion`);
    if (isCreated && deletions.length === 0) assert(exists, `${register} was lost`);
  }

  /** The final value must come from a write that no stored write certainly followed. */
  private checkValue(register: string, finalValue: unknown) {
    const writes = this.writes.filter((write) => write.register === register);
    const storedWrites = writes.filter(({ isStored }) => isStored);
    if (storedWrites.length === 0) return;
    const candidates = writes.filter(({ value }) => String(value) === String(finalValue));
    const isCertainlyAfter = (later: Write, earlier: Write) =>
      later.time > earlier.time &&
      (later.author === earlier.author ||
        later.time > earlier.time + CLOCK_TOLERANCE_MS ||
        (candidates.length === 1 && Boolean(finalValue) && later.replacedValue === finalValue));
    assert(
      candidates.some(
        (candidate) => !storedWrites.some((write) => isCertainlyAfter(write, candidate)),
      ),
      `${register} ended as "${finalValue}", so a later edit was lost`,
    );
  }
}
