import { randomUUID } from 'node:crypto';
import seedrandom from 'seedrandom';

const random = seedrandom('hymns');
const STANZA_COUNT = 6;

function pickLetter(letters: string) {
  return letters[Math.floor(random() * letters.length)];
}

/** Invented words, so that no two lines resemble each other. */
function createTestLine() {
  const createWord = () => pickLetter('kstpnmlv') + pickLetter('io') + pickLetter('kstpnmlv') + 'a';
  return Array.from({ length: 6 }, createWord).join(' ');
}

export function createTestStanza() {
  return Array.from({ length: 4 }, createTestLine);
}

function formatVerse(lines: string[], index: number, chords?: string[]) {
  const chordLines = lines.map((line, lineIndex) =>
    chords ? `[${chords[lineIndex]}]${line}` : line,
  );
  return [`{verse ${index + 1}}`, ...chordLines].join('\n');
}

/** A hymn of six stanzas, from which each source prints its own selection. */
export function createTestHymn() {
  const stanzas = Array.from({ length: STANZA_COUNT }, createTestStanza);
  const title = stanzas[0][0];

  function createVersion(stanzaIndexes: number[], { chords, ...fields } = {}) {
    const verses = stanzaIndexes.map((stanzaIndex, index) =>
      formatVerse(stanzas[stanzaIndex], index, chords),
    );
    return {
      id: randomUUID(),
      title,
      language: 'en',
      rights: 'public-domain' as const,
      body: verses.join('\n\n'),
      ...fields,
    };
  }

  return {
    title,
    stanzas,
    createVersion,
    /** Three verses without chords. */
    lyricVersion: createVersion([0, 1, 2], { books: [{ name: 'Book A', number: '12' }] }),
    /** The first and the third verse, with chords. */
    chordVersion: createVersion([0, 2], {
      chords: ['G', 'C', 'D', 'G'],
      originalKey: 'G',
      books: [{ name: 'Book B', number: '340' }],
    }),
    /** Two versions that share half of their words. */
    doubtfulVersions: [createVersion([0, 1]), createVersion([0, 3])],
  };
}

export function createTextFile(path: string, text: string) {
  return { path, bytes: Uint8Array.from(Buffer.from(text)) };
}

export async function previewFiles(curation, files) {
  return curation.addFiles((await curation.createBatch('Test files')).id, files);
}

export function previewRecords(curation, records: object[]) {
  const text = records.map((record) => JSON.stringify(record)).join('\n');
  return previewFiles(curation, [createTextFile('songs.jsonl', text)]);
}

/** Imports records as the editor's screen does, and returns the finished batch. */
export async function importRecords(curation, records: object[], permission?: string) {
  let batch = await previewRecords(curation, records);
  while (batch.status !== 'imported') batch = await curation.runImportStep(batch.id, permission);
  return batch;
}

export async function findPendingPair(curation, songId: string) {
  for (let page = 1; ; page++) {
    const { items } = await curation.listPairs(page);
    const pair = items.find(({ songs }) => songs.some(({ id }) => id === songId));
    if (pair || items.length === 0) return pair;
  }
}
