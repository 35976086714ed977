import { readSectionLabel } from '@stuti/formats/draft/section-label';
import type { DraftSection } from '@stuti/formats/draft/song-draft';
import { splitLines } from '@stuti/formats/text/split-lines';
import {
  readMatchingFiles,
  type Collection,
  type CollectionSong,
  type RepositoryFile,
} from '../collection';
import { createFirstLineTitle } from '../hymn-draft';

const SLIDE_HEADING_PATTERN = /^~([^:~\n]+):?$/m;
/** "Verse1a" is the second slide of "Verse 1". */
const CONTINUATION_PATTERN = /\d[a-z]$/;
const HYMN_NUMBER_PATTERN = / B0*(\d+[a-z]?)\b/;

export const nepaliSongs: Collection = {
  name: 'nepali-songs',
  description: 'About 1,170 Nepali songs, most of them from Khristiya Bhajan',
  repository: 'sujanay/Nepali-christian-songs-slides',
  commit: '9a5ea7dee858901b806a6cbafd3f2c057656b787',
  credit: 'Nepali-christian-songs-slides, by sujanay',
  rights: 'unknown',
  rightsNote: 'Unknown',
  async readSongs(repository) {
    return (
      await readMatchingFiles(repository, 'xitami/nepali', /^xitami\/nepali\/[^/]+\.txt$/)
    ).map(readSong);
  },
};

function readSong({ path, text }: RepositoryFile): CollectionSong {
  const sections = readSlides(text);
  const number = HYMN_NUMBER_PATTERN.exec(path)?.[1];
  return {
    path,
    draft: {
      fields: [
        createFirstLineTitle(sections),
        ['language', 'ne'],
        ['key', /^Key: *([\w#]+)/m.exec(text)?.[1] ?? ''],
        ['time', /^Beat: *(\S+)/m.exec(text)?.[1] ?? ''],
      ],
      books: number ? [{ name: 'Khristiya Bhajan', number }] : [],
      sections,
    },
  };
}

function readSlides(text: string): DraftSection[] {
  // Splitting on a pattern with one group alternates headings and slides.
  const [, ...parts] = splitLines(text).join('\n').split(SLIDE_HEADING_PATTERN);
  const sections: DraftSection[] = [];
  for (let index = 0; index < parts.length; index += 2) {
    const name = readSectionLabel(parts[index]);
    const lines = readNepaliLines(parts[index + 1]);
    if (CONTINUATION_PATTERN.test(parts[index])) sections.at(-1)?.lines.push(...lines);
    else if (name) sections.push({ name, lines });
  }
  return sections;
}

/** Under a rule, a slide repeats its words in Latin letters. */
function readNepaliLines(slide: string): string[] {
  const [nepaliText] = slide.split(/<hr>/i);
  const lines = nepaliText.replace(/<[^<>]*>|~/g, '').split('\n');
  return lines.filter((line) => /\p{Script=Devanagari}/u.test(line));
}
