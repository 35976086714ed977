export type SetlistVisibility = 'private' | 'public';

export interface SetlistItem {
  id: string;
  songId: string;
  position: number;
  keyOverride: string | null;
  note: string;
  /** Section names as sung. Empty means the song's default order. */
  order: string[];
}

export interface Setlist {
  id: string;
  ownerId: string;
  name: string;
  /** Plain "YYYY-MM-DD" date with no time zone. */
  serviceDate: string | null;
  notes: string;
  /** Whether other people see the notes of the setlist and its items. */
  sharesNotes: boolean;
  visibility: SetlistVisibility;
  language: string | null;
  copiedFromId: string | null;
  copyCount: number;
  reportCount: number;
  updatedAt: string;
  items: SetlistItem[];
}

/** The fields that a setlist's owner edits. */
export type SetlistFields = Pick<
  Setlist,
  'name' | 'serviceDate' | 'notes' | 'sharesNotes' | 'visibility'
>;

export type SetlistItemInput = Pick<SetlistItem, 'songId'> &
  Partial<Pick<SetlistItem, 'id' | 'keyOverride' | 'note' | 'order'>>;

/** Body of `PATCH /setlists/:id`. `items` replaces the whole list. */
export interface SetlistPatch extends Partial<SetlistFields> {
  items?: SetlistItemInput[];
}

/** Body of `POST /setlists`. */
export interface SetlistInput extends SetlistPatch {
  id?: string;
  name: string;
}
