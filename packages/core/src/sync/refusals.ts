import type { RefusalCode } from '@stuti/types';
import { MAX_ITEM_COUNT } from '../setlists/setlist-limits';

/** How a REST call reports each refusal. */
export const REFUSAL_RESPONSES: Record<RefusalCode, { status: number; message: string }> = {
  invalid_input: { status: 400, message: 'The change is malformed.' },
  song_not_found: { status: 404, message: 'A songId names no song in the catalog.' },
  setlist_deleted: { status: 409, message: 'The id belongs to a deleted setlist.' },
  setlist_id_taken: { status: 409, message: 'The id belongs to another setlist.' },
  setlist_full: { status: 400, message: `A setlist holds at most ${MAX_ITEM_COUNT} items.` },
  setlist_empty: { status: 400, message: 'A public setlist needs at least 1 item.' },
  item_removed: { status: 409, message: 'The item was removed.' },
};
