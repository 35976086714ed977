import type { SongRecord } from '@stuti/types';
import type { DraftField } from '../draft/song-draft';
import { FORMAT_VERSION } from '../format-version';

type FieldValue = string | number | null | undefined | string[];

/** One single-line field per value or list item. Empty values have none. */
export function listFields(valuesByName: Record<string, FieldValue>): DraftField[] {
  return Object.entries(valuesByName).flatMap(([name, value]) =>
    [value]
      .flat()
      .filter(Boolean)
      .map((item): DraftField => [name, String(item).replace(/[\r\n\u2028\u2029]+/g, ' ')]),
  );
}

/** The values that neither ChordPro nor OpenLyrics defines a place for. */
export function listCustomFields(song: SongRecord): DraftField[] {
  return listFields({
    stuti_format: FORMAT_VERSION,
    stuti_id: song.id,
    stuti_source: song.source,
    stuti_rights: song.rights,
    stuti_order: song.order,
    stuti_variant: song.variantLines,
    // ChordPro's own {capo} would declare the exported chords to be shapes.
    stuti_capo: song.capo,
  });
}
