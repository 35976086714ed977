import type { DraftField, DraftSection } from '@stuti/formats/draft/song-draft';
import {
  readMatchingFiles,
  type Collection,
  type CollectionSong,
  type RepositoryFile,
} from '../collection';
import { readStanzas } from '../hymn-draft';
import { DOUBTFUL_RIGHTS_REASON, LAST_PUBLICATION_YEAR } from '../public-domain';

interface SongDetails {
  title: string;
  writer: string;
  year: number | null;
  themes: string | null;
  key: string | null;
  bpm: number | null;
  timeSignature: string | null;
  provenance: { text: string };
}

const SONG_FILE_PATTERN = /^songs\/\w+\/public-domain\/[^/]+\/(?:song\.json|lyrics\.chordpro)$/;
/** The collection takes recent texts from this source only when their writers released them. */
const DEDICATED_TEXT_SOURCE = 'cyber-hymnal';
/** Anonymous songs whose stated year looks too early. */
const DOUBTFUL_TITLES = ['Give Me Oil in My Lamp'];
/** Undecodable bytes, or PostScript from a score. */
const GARBLED_NAME_PATTERN = /[\ufffd{]/;
const MALAYALAM_SYLLABLE_BREAK_PATTERN = /(?<=[\u0d00-\u0d7f\u200d])-(?: ?-)*(?=[\u0d00-\u0d7f])/g;

export const worshipCommons: Collection = {
  name: 'worship-commons',
  description: 'About 1,400 hymns in English, Malayalam and European languages, many with chords',
  repository: 'ChurchApps/WorshipCommonsContent',
  commit: '15165bde2588a42448b3b6e7113dd69dce5ad672',
  credit:
    'WorshipCommons, with texts from The Cyber Hymnal, the Open Hymnal Project and Hymnary.org',
  rights: 'public-domain',
  rightsNote: 'Public domain, as the collection states',
  async readSongs(repository) {
    const files = await readMatchingFiles(repository, 'songs', SONG_FILE_PATTERN);
    const textsByPath = new Map(files.map(({ path, text }) => [path, text]));
    return files
      .filter(({ path }) => path.endsWith('.chordpro'))
      .map((file) =>
        readSong(
          file,
          JSON.parse(textsByPath.get(file.path.replace('lyrics.chordpro', 'song.json'))!),
        ),
      );
  },
};

function readSong({ path, text }: RepositoryFile, details: SongDetails): CollectionSong {
  const sections = readStanzas(text.replace(MALAYALAM_SYLLABLE_BREAK_PATTERN, ''));
  const isChart = sections.some(hasChords);
  // A text without chords has placeholders for its key, time and tempo.
  const musicFields: DraftField[] = [
    ['key', details.key ?? ''],
    ['time', details.timeSignature ?? ''],
    ['tempo', String(details.bpm ?? '')],
  ];
  const legibleWriters = details.writer
    .split('·')
    .filter((name) => !GARBLED_NAME_PATTERN.test(name));
  const fields: DraftField[] = [
    ['title', details.title],
    ['language', path.split('/')[1]],
    ['writer', legibleWriters.join(';')],
    ['year', String(details.year ?? '')],
    ['themes', details.themes ?? ''],
    ...(isChart ? musicFields : []),
  ];
  return {
    path,
    draft: {
      fields,
      sections: isChart ? sections.filter((section) => !isAppendedVerse(section)) : sections,
    },
    exclusionReason: isDoubtful(details) ? DOUBTFUL_RIGHTS_REASON : undefined,
  };
}

function hasChords({ lines }: DraftSection): boolean {
  return lines.some((line) => line.includes('['));
}

/** A chart's chordless verses were extracted from scores, and many of them are garbled. */
function isAppendedVerse(section: DraftSection): boolean {
  return section.name !== 'chorus' && !hasChords(section);
}

function isDoubtful({ title, year, provenance }: SongDetails): boolean {
  const isRecent = (year ?? 0) > LAST_PUBLICATION_YEAR;
  return (isRecent && provenance.text !== DEDICATED_TEXT_SOURCE) || DOUBTFUL_TITLES.includes(title);
}
