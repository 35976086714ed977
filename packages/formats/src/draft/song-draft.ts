import type { BookEntry } from '@stuti/types';

/** A metadata name as the file spells it, and its value. */
export type DraftField = [name: string, value: string];

export interface DraftSection {
  /** Null for a stanza without a label. */
  name: string | null;
  /** Lines in the bracket format. A section without lines repeats the one of the same name. */
  lines: string[];
}

/** What a reader found in a file, before the rules that all formats share are applied. */
export interface SongDraft {
  fields: DraftField[];
  sections: DraftSection[];
  books?: BookEntry[];
  /** The one-based line at which the song starts. */
  line?: number;
}
