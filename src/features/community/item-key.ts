import type { SharedSetlistItem } from '@stuti/types';

/** The key in which the setlist plays an item, or null when it is unknown. */
export function getItemKey({ keyOverride, song }: SharedSetlistItem): string | null {
  return keyOverride ?? song?.originalKey ?? null;
}
