import type { SongAlias } from '@stuti/types';

export interface StoredAlias extends SongAlias {
  keptId: string;
}

/** The merges that this device knows of, by the merged song's id. */
export type AliasRecords = Record<string, StoredAlias>;

export function resolveSongId(records: AliasRecords, songId: string): string {
  return records[songId]?.keptId ?? songId;
}

/** Keeps the first of the `items` that name one song. */
export function removeRepeatedSongs<Item>(
  records: AliasRecords,
  items: Item[],
  getSongId: (item: Item) => string,
): Item[] {
  const itemsByKeptId = new Map<string, Item>();
  for (const item of items) {
    const keptId = resolveSongId(records, getSongId(item));
    if (!itemsByKeptId.has(keptId)) itemsByKeptId.set(keptId, item);
  }
  return [...itemsByKeptId.values()];
}

/** Returns `records` itself when nothing changes. A merge that was undone is dropped. */
export function replaceAliases(
  records: AliasRecords,
  keptId: string,
  aliases: SongAlias[],
): AliasRecords {
  const isReplaced = (alias: StoredAlias): boolean =>
    alias.keptId === keptId || alias.id === keptId;
  const oldAliases = Object.values(records).filter(isReplaced);
  const newAliases = aliases.map((alias) => ({ ...alias, keptId }));
  if (JSON.stringify(oldAliases) === JSON.stringify(newAliases)) return records;
  const otherAliases = Object.values(records).filter((alias) => !isReplaced(alias));
  return Object.fromEntries([...otherAliases, ...newAliases].map((alias) => [alias.id, alias]));
}
