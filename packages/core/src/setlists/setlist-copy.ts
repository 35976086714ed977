import type { Setlist, SetlistInput } from '@stuti/types';

/** A private copy for another service, so it has no date. */
export function createCopyInput({ name, notes, items }: Setlist): SetlistInput {
  return {
    name,
    notes,
    items: items.map(({ songId, keyOverride, note, order }) => ({
      songId,
      keyOverride,
      note,
      order,
    })),
  };
}
