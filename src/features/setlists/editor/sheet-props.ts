import type { Setlist, SetlistItem } from '@stuti/types';

/** The editor mounts each of its sheets only while that sheet is open. */
export interface EditorSheetProps {
  setlist: Setlist;
  onClose: () => void;
}

export interface ItemSheetProps extends EditorSheetProps {
  item: SetlistItem;
}

export type SheetName =
  'details' | 'picker' | 'menu' | 'share' | 'print' | 'delete' | 'item' | 'key';

/** The "item" and "key" sheets need `itemId`. */
export type SheetOpener = (name: SheetName, itemId?: string) => void;
