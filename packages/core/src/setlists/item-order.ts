import type { SyncedItem } from '@stuti/types';
import { generateKeyBetween } from 'fractional-indexing';

const SORT_KEY_PATTERN = /^[0-9A-Za-z]{2,1000}$/;

export function isSortKey(text: string): boolean {
  if (!SORT_KEY_PATTERN.test(text)) return false;
  try {
    generateKeyBetween(text, null);
    return true;
  } catch {
    return false;
  }
}

function compareItems(left: SyncedItem, right: SyncedItem): number {
  if (left.sortKey !== right.sortKey) return left.sortKey < right.sortKey ? -1 : 1;
  return left.id < right.id ? -1 : 1;
}

/** Orders `items` by sort key, and renumbers their positions. */
export function sortItems(items: SyncedItem[]): SyncedItem[] {
  return [...items]
    .sort(compareItems)
    .map((item, position) => (item.position === position ? item : { ...item, position }));
}

/**
 * Returns ascending sort keys for a list. A current key is kept wherever it is still in order, so
 * moving one item edits only that item. Pass undefined for a new or moved item.
 */
export function assignSortKeys(currentKeys: (string | undefined)[]): string[] {
  const keys: string[] = [];
  for (const [index, currentKey] of currentKeys.entries()) {
    const previousKey = keys[index - 1] ?? null;
    const isInOrder = (key?: string): key is string =>
      key !== undefined && key > (previousKey ?? '');
    keys.push(
      isInOrder(currentKey)
        ? currentKey
        : generateKeyBetween(previousKey, currentKeys.slice(index + 1).find(isInOrder) ?? null),
    );
  }
  return keys;
}
