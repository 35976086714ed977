import { collapseSpaces } from '@stuti/core/chart/chart-syntax';
import type { DraftField } from './song-draft';

/** The names under which song files store each value, lowercase and without separators. */
const FIELD_ALIASES = {
  title: 'title t song songtitle',
  altTitle: 'alttitle alternatetitle originaltitle aka alias subtitle st su',
  artist: 'artist artists a authorartist singer stutiartist',
  songwriter: `author authors writer writers songwriter songwriters composer lyricist words text
    music wordsandmusic wordsby musicby writtenby translator translation translated`,
  year: 'year released',
  key: 'key keys k scale tonality',
  recordedKey: 'originalkey',
  capo: 'capo stuticapo',
  time: 'time timesig timesignature stutitime',
  tempo: 'tempo bpm',
  language: 'language lang',
  topic: 'topic topics theme themes alttheme tag tags keywords subjects category',
  book: 'book books songbook hymnal',
  number: 'number hymnnumber',
  order: 'order flow sequence presentation verseorder',
  copyright: 'copyright footer',
  formatVersion: 'stutiformat',
  id: 'stutiid',
  source: 'stutisource',
  rights: 'stutirights',
  bookEntry: 'stutibook',
  sungSection: 'stutiorder',
  variantLine: 'stutivariant',
  unused: 'ccli album duration notes tuning arranger publisher transposedkey tune date email',
};

export type FieldKind = keyof typeof FIELD_ALIASES;

const KIND_BY_ALIAS = new Map(
  Object.entries(FIELD_ALIASES).flatMap(([kind, aliases]) =>
    aliases.split(/\s+/).map((alias) => [alias, kind as FieldKind] as const),
  ),
);

export function getFieldKind(name: string): FieldKind | undefined {
  return KIND_BY_ALIAS.get(name.toLowerCase().replace(/[\s_/-]/g, ''));
}

/** The non-empty values of each kind of field, in file order. */
export type FieldValues = Partial<Record<FieldKind, string[]>>;

export function groupFields(fields: DraftField[]): FieldValues {
  const values: FieldValues = {};
  const isExport = fields.some(([name]) => getFieldKind(name) === 'formatVersion');
  for (const [name, value] of fields) {
    const kind = getFieldKind(name);
    const text = isExport ? value.trim() : collapseSpaces(value);
    if (kind && text) (values[kind] ??= []).push(text);
  }
  return values;
}
