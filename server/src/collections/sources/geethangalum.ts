import { convertBamini } from '../bamini';
import {
  readMatchingFiles,
  type Collection,
  type CollectionSong,
  type RepositoryFile,
} from '../collection';
import { createFirstLineTitle, readStanzas } from '../hymn-draft';

/** The files are numbered from 0, and the hymns from 1. */
const HYMN_FILE_PATTERN = /\/d(\d+)\.txt$/;

export const geethangalum: Collection = {
  name: 'geethangalum-keerthanaigalum',
  description: 'Geethangalum Keerthanaigalum, 720 Tamil hymns',
  repository: 'sab221b/geethangalum-keerthanaigalum',
  commit: 'e8c0cad17750d9d56f915809acadec5559e7246d',
  credit: 'geethangalum-keerthanaigalum, by sab221b',
  rights: 'public-domain',
  rightsNote: 'An old hymnal, probably in the public domain',
  async readSongs(repository) {
    return (await readMatchingFiles(repository, 'assets/source', HYMN_FILE_PATTERN)).map(readSong);
  },
};

function readSong({ path, text }: RepositoryFile): CollectionSong {
  const number = String(Number(HYMN_FILE_PATTERN.exec(path)?.[1]) + 1);
  const sections = readStanzas(convertBamini(text));
  return {
    path,
    draft: {
      fields: [createFirstLineTitle(sections), ['language', 'ta']],
      books: [{ name: 'Geethangalum Keerthanaigalum', number }],
      sections,
    },
  };
}
