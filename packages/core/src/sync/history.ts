import type {
  HistoryChange,
  HistoryEntry,
  HistoryEntryInput,
  SyncEdit,
  SyncedHistory,
} from '@stuti/types';
import type { IdGenerator } from '../setlists/setlist-changes';
import type { HistoryRecord, UserData } from './user-data';

export const MAX_HISTORY_LENGTH = 100;
export const MAX_QUERY_LENGTH = 200;
const MAX_TOMBSTONE_COUNT = 2 * MAX_HISTORY_LENGTH;

interface TimedValue {
  value: string;
  updatedAt: number;
}

export function normalizeQuery(text: string): string {
  const singleLine = text.normalize('NFC').replace(/[\s\0]+/g, ' ');
  return Array.from(singleLine).slice(0, MAX_QUERY_LENGTH).join('').trim();
}

/** Two searches that differ only in letter case are one entry. */
export function getHistoryKey(value: string): string {
  return value.toLowerCase();
}

function prependNewest<Entry extends TimedValue>(
  entry: Entry,
  entries: Entry[],
  maxLength: number,
): Entry[] {
  return [entry, ...entries]
    .sort((left, right) => right.updatedAt - left.updatedAt)
    .slice(0, maxLength);
}

function mergeEdit(
  history: HistoryRecord,
  { id, change, updatedAt }: SyncEdit<HistoryChange>,
): HistoryRecord {
  const { tombstones = [], clearedAt = 0 } = history;
  if (updatedAt < clearedAt) return history;
  const isLater = (entry: TimedValue): boolean => entry.updatedAt > updatedAt;
  if (change.type === 'clearHistory') {
    return {
      ...history,
      entries: history.entries.filter(isLater),
      tombstones: tombstones.filter(isLater),
      clearedAt: updatedAt,
    };
  }

  const { value } = change;
  const hasOtherValue = (entry: TimedValue): boolean =>
    getHistoryKey(entry.value) !== getHistoryKey(value);
  if (![...history.entries, ...tombstones].filter(isLater).every(hasOtherValue)) return history;
  const remainder = {
    ...history,
    entries: history.entries.filter(hasOtherValue),
    tombstones: tombstones.filter(hasOtherValue),
  };
  return change.type === 'recordHistory'
    ? {
        ...remainder,
        entries: prependNewest({ id, value, updatedAt }, remainder.entries, MAX_HISTORY_LENGTH),
      }
    : {
        ...remainder,
        tombstones: prependNewest({ value, updatedAt }, remainder.tombstones, MAX_TOMBSTONE_COUNT),
      };
}

export function applyHistoryEdit(data: UserData, edit: SyncEdit<HistoryChange>): void {
  const { kind } = edit.change;
  data.histories.set(kind, mergeEdit(data.histories.get(kind) ?? { kind, entries: [] }, edit));
}

/** The entries of all `histories`, newest first. */
export function getHistoryEntries(histories: SyncedHistory[]): HistoryEntry[] {
  return histories
    .flatMap(({ kind, entries }) => entries.map((entry) => ({ ...entry, kind })))
    .sort((left, right) => right.updatedAt - left.updatedAt)
    .map(({ id, kind, value, updatedAt }) => ({
      id,
      kind,
      refId: kind === 'search' ? null : value,
      query: kind === 'search' ? value : null,
      at: new Date(updatedAt).toISOString(),
    }));
}

export function getHistoryValue({ kind, refId, query }: HistoryEntryInput): string {
  return (kind === 'search' ? query : refId) ?? '';
}

/** Converts the entries of `PUT /history`. A missing or future `at` becomes `now`. */
export function createHistoryEdits(
  entries: HistoryEntryInput[],
  now: number,
  createId: IdGenerator,
): SyncEdit[] {
  return entries.map((entry) => ({
    id: entry.id ?? createId(),
    updatedAt: entry.at ? Math.min(Date.parse(entry.at), now) : now,
    change: { type: 'recordHistory', kind: entry.kind, value: getHistoryValue(entry) },
  }));
}
