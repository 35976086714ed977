import { readSectionLabel } from '@stuti/formats/draft/section-label';
import { insertChordsAtOffsets } from '@stuti/formats/text/chord-row';
import { readMatchingFiles, type Collection, type CollectionSong } from '../collection';

interface Line {
  text: string;
  chords?: { chord: string; position: number }[];
}

interface Hymn {
  path: string;
  title: string;
  language: string;
  sections: { label: string; lines: Line[] }[];
}

const SONGS_DIRECTORY = 'worship-song-library-runtime/public/exports/songs';
const CUE_PATTERN = /^[. ]*(?:repeat|chorus:?) *$/i;
const LANGUAGES = ['hindi', 'marathi'];
/** Copies of a song differ in vowel signs, spaces and repeats, but open with the same letters. */
const OPENING_LETTER_COUNT = 20;

export const spiritualHymns: Collection = {
  name: 'spiritual-hymns',
  description: 'About 300 Hindi and Marathi songs, most with chords',
  repository: 'nazarethsamuel36-max/Spiritual-HYMNS-setlist',
  commit: 'c2af5a644ac91d227f992e1b5fa78041cf9c4a90',
  credit: 'Spiritual-HYMNS-setlist, by nazarethsamuel36-max',
  rights: 'unknown',
  rightsNote: 'Unknown',
  async readSongs(repository) {
    const files = await readMatchingFiles(repository, SONGS_DIRECTORY, /\/\d+\.json$/);
    const hymns = files
      .map(({ path, text }): Hymn => ({ ...JSON.parse(text), path }))
      .filter(({ language }) => LANGUAGES.includes(language))
      .sort((left, right) => countChords(left) - countChords(right));
    // Of the copies of a song, the last one stays in the map, and it has the most chords.
    const keptHymns = new Set(new Map(hymns.map((hymn) => [getOpening(hymn), hymn])).values());
    return hymns.map((hymn) => ({
      ...readSong(hymn),
      exclusionReason: keptHymns.has(hymn) ? undefined : 'duplicate',
    }));
  },
};

function listLines({ sections }: Hymn): Line[] {
  return sections.flatMap(({ lines }) => lines);
}

function countChords(hymn: Hymn): number {
  return listLines(hymn).flatMap(({ chords = [] }) => chords).length;
}

function getOpening(hymn: Hymn): string {
  const lyrics = listLines(hymn)
    .map(({ text }) => text)
    .join('');
  return lyrics.normalize('NFD').replace(/\P{L}/gu, '').slice(0, OPENING_LETTER_COUNT);
}

/** The stated key often disagrees with the chords, so the key is left to be read from them. */
function readSong({ path, title, language, sections }: Hymn): CollectionSong {
  return {
    path,
    draft: {
      fields: [
        ['title', title],
        ['language', language],
      ],
      sections: sections.map(({ label, lines }) => ({
        name: readSectionLabel(label),
        lines: lines.filter(({ text }) => !CUE_PATTERN.test(text)).map(formatLine),
      })),
    },
  };
}

function formatLine({ text, chords = [] }: Line): string {
  const positionedChords = chords
    .map(({ chord, position }) => ({ symbol: chord, column: position }))
    .sort((left, right) => left.column - right.column);
  return insertChordsAtOffsets(positionedChords, text);
}
