import { readText } from '@stuti/formats/readers/read-text';
import { readMatchingFiles, type Collection, type CollectionSong } from '../collection';

export const christmasSongs: Collection = {
  name: 'christmas-songs',
  description: '28 English carols, half of them with chords',
  repository: 'pathawks/Christmas-Songs',
  commit: '263d5ce46d6569b6163b4a516874a203972b2b5b',
  credit: 'Christmas-Songs, by pathawks',
  rights: 'public-domain',
  rightsNote: 'Public domain (CC0)',
  async readSongs(repository) {
    const files = await readMatchingFiles(repository, '', /\.cho$/);
    return files.flatMap(({ path, text }) =>
      readText(text).drafts.map((draft): CollectionSong => ({
        path,
        draft: { ...draft, fields: [...draft.fields, ['language', 'en'], ['topic', 'Christmas']] },
      })),
    );
  },
};
