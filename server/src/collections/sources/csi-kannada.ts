import type { Collection, CollectionSong } from '../collection';
import { createFirstLineTitle, readStanzas } from '../hymn-draft';

interface Hymn {
  number: number;
  /** In Latin letters. */
  title: string;
  kannadaLyrics?: string;
  author?: string;
  category?: string;
}

const BOOKS_BY_PATH: Record<string, string> = {
  'hymns_data.json': 'CSI Kannada Hymns',
  'keerthane_data.json': 'CSI Kannada Keerthane',
  'mangalore_hymns_data.json': 'Mangalore Hymns',
};

export const csiKannada: Collection = {
  name: 'csi-kannada',
  description: 'Three Kannada hymn books, about 1,000 hymns',
  repository: 'Reynold29/csi-hymns-vault',
  commit: '433ce83b7c3aad1e5d523c22a7fca1656c1ece1c',
  credit: 'csi-hymns-vault, by Reynold29',
  rights: 'public-domain',
  rightsNote: 'Old hymnals, probably in the public domain; the transcription is under MIT',
  async readSongs(repository) {
    const files = await repository.readFiles(Object.keys(BOOKS_BY_PATH));
    return files.flatMap(({ path, text }) => {
      const hymns: Hymn[] = JSON.parse(text);
      return hymns.map((hymn, index) => readSong(hymn, BOOKS_BY_PATH[path], `${path}#${index}`));
    });
  },
};

function readSong(hymn: Hymn, bookName: string, path: string): CollectionSong {
  const sections = readStanzas(hymn.kannadaLyrics?.replace(/^\.*end\.* *$/gim, '') ?? '');
  return {
    path,
    draft: {
      fields: [
        createFirstLineTitle(sections),
        ['alternate title', hymn.title],
        ['language', 'kn'],
        ['author', hymn.author ?? ''],
        ['topic', hymn.category?.replace(', etc', '') ?? ''],
      ],
      books: [{ name: bookName, number: String(hymn.number) }],
      sections,
    },
  };
}
