import type { HistoryChange, SyncedHistoryEntry } from '@stuti/types';
import { getHistoryKey, MAX_QUERY_LENGTH } from './history';

const TYPING_WINDOW_MS = 60_000;

/** The last search that a search box recorded. */
export interface RecordedSearch {
  query: string;
  recordedAt: number;
  /** The history held `query` before it was typed this time, so it is not only a fragment. */
  isRepeat: boolean;
  /** `query` came from deleting the end of the search before it. */
  isShortened: boolean;
}

export interface SearchRecordPlan {
  changes: HistoryChange[];
  search: RecordedSearch | null;
}

function normalizeQuery(text: string): string {
  const singleLine = text
    .normalize('NFC')
    .replace(/[\s\0]+/g, ' ')
    .trim();
  return Array.from(singleLine).slice(0, MAX_QUERY_LENGTH).join('').trim();
}

function isProperPrefix(prefix: string, query: string): boolean {
  return prefix.length < query.length && getHistoryKey(query).startsWith(getHistoryKey(prefix));
}

/** Records `text`, and removes the `previous` search if it was only typed on the way to `text`. */
export function planSearchRecord(
  text: string,
  previous: RecordedSearch | null,
  entries: SyncedHistoryEntry[],
  now: number,
): SearchRecordPlan {
  const query = normalizeQuery(text);
  if (!query) return { changes: [], search: null };
  const changes: HistoryChange[] = [{ type: 'recordHistory', kind: 'search', value: query }];
  const recent = previous && now - previous.recordedAt <= TYPING_WINDOW_MS ? previous : null;
  const isShortened = recent !== null && isProperPrefix(query, recent.query);
  if (
    recent &&
    !recent.isRepeat &&
    (isProperPrefix(recent.query, query) || (isShortened && recent.isShortened))
  ) {
    // The removal comes first, so a full history does not lose its oldest entry as well.
    changes.unshift({ type: 'removeHistory', kind: 'search', value: recent.query });
  }
  const isRepeat = entries.some(({ value }) => getHistoryKey(value) === getHistoryKey(query));
  return { changes, search: { query, recordedAt: now, isRepeat, isShortened } };
}
