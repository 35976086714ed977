import { mergeVerseParts } from '@stuti/formats/draft/merge-verse-parts';
import { splitLines } from '@stuti/formats/text/split-lines';
import {
  readMatchingFiles,
  type Collection,
  type CollectionSong,
  type RepositoryFile,
} from '../collection';
import { createFirstLineTitle } from '../hymn-draft';

const SONG_FILE_PATTERN = /^(Hindi|Tamil|Telugu)_Songs\/0*(\d+)\.txt$/;
/** Lines with other prefixes are headings, tunes and the English original. */
const LYRIC_LINE_PATTERN = /^ *(?:s(\d+)\.|(ch?|ec)[:.])(.*)$/;

export const songsOfZion: Collection = {
  name: 'songs-of-zion',
  description: 'Songs of Zion, about 2,600 songs in Hindi, Tamil and Telugu',
  repository: 'ghostEncoder/SongsOfZion',
  commit: '540e24b9460739ced7b9b12899ba4fe627ba3d46',
  credit: 'SongsOfZion, by ghostEncoder',
  rights: 'unknown',
  rightsNote: 'Unknown',
  async readSongs(repository) {
    return (await readMatchingFiles(repository, '', SONG_FILE_PATTERN)).map(readSong);
  },
};

function readSong({ path, text }: RepositoryFile): CollectionSong {
  const [, language, number] = SONG_FILE_PATTERN.exec(path)!;
  const sections = mergeVerseParts(
    splitLines(text).flatMap((line) => {
      const [, verseNumber, chorusPrefix, lyrics] = LYRIC_LINE_PATTERN.exec(line) ?? [];
      if (!lyrics) return [];
      const chorusCode = chorusPrefix === 'ec' ? 'c2' : 'c';
      return { code: verseNumber ? `v${verseNumber}` : chorusCode, lines: [lyrics] };
    }),
  );
  return {
    path,
    draft: {
      fields: [createFirstLineTitle(sections), ['language', language]],
      books: [{ name: `Songs of Zion (${language})`, number }],
      sections,
    },
  };
}
