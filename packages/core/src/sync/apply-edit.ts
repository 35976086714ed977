import type { RefusalCode, SyncEdit } from '@stuti/types';
import { applyFavoriteEdit } from './favorites';
import { applyHistoryEdit } from './history';
import { applySetlistEdit } from './setlist-merge';
import type { UserData } from './user-data';

/** Merges `edit` into `data`. A refused edit changes nothing and returns the reason. */
export function applyEdit(data: UserData, edit: SyncEdit): RefusalCode | null {
  const { change } = edit;
  if ('setlistId' in change) return applySetlistEdit(data, { ...edit, change });
  if (change.type === 'setFavorite') applyFavoriteEdit(data, { ...edit, change });
  else applyHistoryEdit(data, { ...edit, change });
  return null;
}
