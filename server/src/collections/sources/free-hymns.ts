import path from 'node:path';
import { splitNames } from '@stuti/formats/draft/credits';
import type { DraftField } from '@stuti/formats/draft/song-draft';
import { splitLines } from '@stuti/formats/text/split-lines';
import {
  readMatchingFiles,
  type Collection,
  type CollectionSong,
  type Repository,
  type RepositoryFile,
} from '../collection';
import { readStanzas } from '../hymn-draft';
import { DOUBTFUL_RIGHTS_REASON, isRecentCredit } from '../public-domain';

interface Hymn {
  path: string;
  title: string;
  lyrics: string;
  credits: string[];
  terms: string[];
  topics: string[];
  tune: string;
}

const FREE_TERMS_PATTERN = /public domain|not copyrighted/i;

export const freeHymns: Collection = {
  name: 'free-hymns',
  description: 'About 820 English hymns, with key and time',
  repository: 'freehymns/hymns',
  commit: '0a46f24f7d706d822ce400d16b3738f200903043',
  credit: 'The freehymns project',
  rights: 'public-domain',
  rightsNote: 'Public domain; songs with other terms or recent writers are left out',
  async readSongs(repository) {
    const hymns = (await readMatchingFiles(repository, 'en', /^en\/[^/]+\/[^/]+\.txt$/)).map(
      parseHymn,
    );
    const scoresByTune = await readScores(repository, hymns);
    // Not every credit gives dates, so a writer who is recent in one hymn is recent in all.
    const recentWriters = new Set(
      hymns.flatMap(({ credits }) => credits.filter(isRecentCredit).flatMap(splitNames)),
    );
    return hymns.map((hymn) => createSong(hymn, scoresByTune.get(hymn.tune) ?? '', recentWriters));
  },
};

/** A file holds a title, the lyrics, and under "---" its details. "---Name" starts a variant. */
function parseHymn(file: RepositoryFile): Hymn {
  const [song, ...blocks] = splitLines(file.text).join('\n').split(/^---/m);
  const [title, ...lines] = song.trim().split('\n');
  const details = blocks.filter((block) => /^-*\n/.test(block)).join('');
  const findValues = (names: string): string[] =>
    [...details.matchAll(new RegExp(`^(?:${names})[^:\\n]*:(.*)$`, 'gm'))].map((match) =>
      match[1].trim(),
    );
  return {
    path: file.path,
    title,
    lyrics: lines.join('\n'),
    credits: findValues('Author|Translat'),
    terms: findValues('Terms'),
    topics: findValues('Topic'),
    tune: getTuneKey(findValues('Tune')[0] ?? path.parse(file.path).name),
  };
}

function getTuneKey(name: string): string {
  return name.toLowerCase().replace(/[^a-z\d]/g, '');
}

async function readScores(repository: Repository, hymns: Hymn[]): Promise<Map<string, string>> {
  const tunes = new Set(hymns.map(({ tune }) => tune));
  const getTune = (scorePath: string): string => getTuneKey(path.basename(scorePath, '.abc'));
  const scorePaths = await repository.listFiles('music');
  const scores = await repository.readFiles(
    scorePaths.filter((scorePath) => tunes.has(getTune(scorePath))),
  );
  return new Map(scores.map((score) => [getTune(score.path), score.text]));
}

function createSong(hymn: Hymn, abcScore: string, recentWriters: Set<string>): CollectionSong {
  const isDoubtful =
    hymn.credits.some(isRecentCredit) ||
    hymn.credits.flatMap(splitNames).some((name) => recentWriters.has(name)) ||
    hymn.terms.some((terms) => !FREE_TERMS_PATTERN.test(terms));
  const fields: DraftField[] = [
    ['title', hymn.title],
    ['language', 'en'],
    ['authors', hymn.credits.join(';')],
    ['topics', hymn.topics.join(';')],
    ['key', /^K: *(\S+)/m.exec(abcScore)?.[1] ?? ''],
    ['time', /^M: *(\S+)/m.exec(abcScore)?.[1] ?? ''],
  ];
  return {
    path: hymn.path,
    draft: { fields, sections: readStanzas(removeScoreMarks(hymn.lyrics)) },
    exclusionReason: isDoubtful ? DOUBTFUL_RIGHTS_REASON : undefined,
  };
}

/** The lyrics are marked up to be set under the notes of a score. */
function removeScoreMarks(lyrics: string): string {
  return (
    lyrics
      // Stanzas that only the score shows, voice changes, and page breaks.
      .replace(/^_:.*(?:\n.+)*|^=.*:.*\n|^BW\d+(?:>|\n)/gm, '')
      // A refrain that is written again right away, broken up for a second voice.
      .replace(/^(Refrain:.*(?:\n.+)+)\n+Refrain:.*(?:\n.+)+/m, '$1')
      // The measure at which a stanza starts.
      .replace(/:\d*@.*$/gm, ':')

      .replace(/\\n/g, '\n')
      // Syllable breaks, held notes, rests and echoes. A backslash escapes a real hyphen.
      .replace(/\\(-)|\/:|:\/|\$\d|[-_=~*%|˜]/g, '$1')
  );
}
