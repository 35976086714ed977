import {
  readMatchingFiles,
  type Collection,
  type CollectionSong,
  type RepositoryFile,
} from '../collection';
import { readStanzas } from '../hymn-draft';

const TABLE_ROW_PATTERN = /^(\w+) *\|([^|\n]*)/gm;

export const christInSong: Collection = {
  name: 'christ-in-song',
  description: 'Christ in Song (1908), about 950 English hymns',
  repository: 'GospelSounders/adventhymnals',
  commit: '9ceabd7c413e6fbeb4555be5b4a9c989a87f6867',
  credit: 'Advent Hymnals, by Gospel Sounders',
  rights: 'public-domain',
  rightsNote: 'Public domain; the transcription is under Apache-2.0',
  async readSongs(repository) {
    const files = await readMatchingFiles(repository, 'content/02.christ-in-song', /\/docs\.md$/);
    return files.map(readSong);
  },
};

/** A page holds the lyrics in a code fence and then a table. The table's year is the book's. */
function readSong({ path, text }: RepositoryFile): CollectionSong {
  const [heading, lyrics = '', table = ''] = text.split(/```(?:txt)?/);
  const values = new Map(
    [...table.matchAll(TABLE_ROW_PATTERN)].map(([, name, value]) => [name, value]),
  );
  const getValue = (name: string): string => values.get(name)?.replace('undefined', '') ?? '';
  const number = /^ *## (\d+)/m.exec(heading)?.[1] ?? '';
  return {
    path,
    draft: {
      fields: [
        ['title', getValue('Title')],
        ['language', 'en'],
        ['author', getValue('Author')],
        ['key', getValue('Key')],
        ['topics', getValue('Subjects').replace(/:/g, ';')],
      ],
      books: [{ name: 'Christ in Song', number }],
      sections: readStanzas(lyrics),
    },
  };
}
