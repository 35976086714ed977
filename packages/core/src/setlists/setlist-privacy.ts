import type { Setlist } from '@stuti/types';
import { isHiddenByReports } from '../community/community-rules';

/** The setlist as other people see it. */
export function removePrivateNotes(setlist: Setlist): Setlist {
  if (setlist.sharesNotes) return setlist;
  return { ...setlist, notes: '', items: setlist.items.map((item) => ({ ...item, note: '' })) };
}

/** Returns null when `viewerId` may not see `setlist`. A guest's `viewerId` is null. */
export function getVisibleSetlist(setlist: Setlist, viewerId: string | null): Setlist | null {
  if (setlist.ownerId === viewerId) return setlist;
  if (setlist.visibility !== 'public' || isHiddenByReports(setlist)) return null;
  return removePrivateNotes(setlist);
}
