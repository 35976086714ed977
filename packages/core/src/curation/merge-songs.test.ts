import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createTestHymn } from '../../../../test/support/test-hymn';
import { createSong } from '../catalog/create-song';
import { getLineText, getLyricLines } from '../chart/lyrics';
import { parseChart } from '../chart/parse-chart';
import { getReadingOrder, resolveSectionOrder } from '../chart/section-order';
import { createSongDraft } from '../submissions/song-draft';
import { adjustArrangement } from './adjust-setlist-item';
import { mergeSongs } from './merge-songs';
import { unmergeSong } from './merge-history';
import { compactText } from './variant-lines';

const { stanzas, createVersion, lyricVersion, chordVersion } = createTestHymn();
const lyricSong = createSong(lyricVersion);
const chordSong = createSong(chordVersion);

test('the merged song has both book numbers', () => {
  expect(mergeSongs(lyricSong, chordSong).books).toEqual([...lyricSong.books, ...chordSong.books]);
});

test('"Unknown" does not count as a songwriter', () => {
  const kept = { ...lyricSong, songwriters: ['Asha Rao'] };
  const duplicate = { ...chordSong, songwriters: ['A. Rao', 'Unknown'] };
  expect(mergeSongs(kept, duplicate).songwriters).toEqual(['Asha Rao']);
});

test('a full name is kept over initials', () => {
  const kept = { ...lyricSong, songwriters: ['A. Rao'] };
  const duplicate = { ...chordSong, songwriters: ['Asha Rao'] };
  expect(mergeSongs(kept, duplicate).songwriters).toEqual(['Asha Rao']);
});

test.each([
  [lyricSong, chordSong],
  [chordSong, lyricSong],
])('a verse that the chart lacks goes between its neighbours', (kept, duplicate) => {
  const [firstVerse, lastVerse] = chordSong.body.split('\n\n');
  const verses = [firstVerse, lyricSong.body.split('\n\n')[1], lastVerse.replace('2', '3')];
  expect(mergeSongs(kept, duplicate).body).toBe(verses.join('\n\n'));
});

test('a line that a verse lacks goes between its neighbours', () => {
  const truncatedSong = createSong({
    ...chordVersion,
    body: chordVersion.body.replace(`[C]${stanzas[0][1]}\n`, ''),
  });
  expect(getLyricLines(mergeSongs(truncatedSong, lyricSong).body)).toEqual(
    getLyricLines(lyricSong.body),
  );
});

test('a verse that differs from the others in one phrase is kept', () => {
  const [first, second] = ['in the morning', 'at the table'].map((phrase) =>
    [`We will praise him ${phrase}`, ...stanzas[0]].join('\n'),
  );
  const kept = createSong({ ...chordVersion, body: `[G]${first}` });
  const duplicate = createSong({ ...lyricVersion, body: `${first}\n\n${second}` });
  expect(mergeSongs(kept, duplicate).body).toContain(`{verse 2}\n${second}`);
});

test('verses that the chart runs together are not added again', () => {
  const kept = createSong({ ...chordVersion, body: `[G]${stanzas.slice(0, 3).flat().join('\n')}` });
  expect(mergeSongs(kept, lyricSong).body).toBe(kept.body);
});

test('chords from the other version are moved to the merged key', () => {
  const otherKeySong = createSong(
    createVersion([0, 3], { chords: ['A', 'D', 'E', 'A'], originalKey: 'A' }),
  );
  expect(mergeSongs(chordSong, otherKeySong).body).toContain(
    `[G]${stanzas[3][0]}\n[C]${stanzas[3][1]}`,
  );
});

test("the merged song takes the other version's capo only in the same key", () => {
  const duplicate = createSong({
    ...createVersion([0, 3], { chords: ['A', 'D', 'E', 'A'], originalKey: 'A' }),
    capo: 2,
  });
  expect(mergeSongs(lyricSong, duplicate).capo).toBe(2);
  expect(mergeSongs(chordSong, duplicate).capo).toBeNull();
});

test('a line that is worded differently is kept as a variant', () => {
  const line = `${stanzas[1][0]} evermore`;
  const variant = createSong({
    ...lyricVersion,
    body: lyricVersion.body.replace(stanzas[1][0], line),
  });
  expect(mergeSongs(lyricSong, variant)).toMatchObject({
    body: lyricSong.body,
    variantLines: [line],
  });
});

test("the duplicate's title becomes an alternative title", () => {
  expect(mergeSongs(lyricSong, { ...chordSong, title: 'Evening Hymn' }).altTitles).toEqual([
    'Evening Hymn',
  ]);
});

test('words used with permission do not become public domain', () => {
  expect(mergeSongs(lyricSong, { ...chordSong, rights: 'permission' }).rights).toBe('permission');
});

test('undoing a merge keeps a later edit', () => {
  const merged = mergeSongs(chordSong, lyricSong);
  const editBody = (body) => body.replace(stanzas[0][0], 'A corrected line');
  const edited = { ...merged, year: 1901, body: editBody(merged.body) };
  expect(
    unmergeSong(edited, { original: chordSong, duplicates: [lyricSong] }, lyricSong.id),
  ).toMatchObject({
    year: 1901,
    body: editBody(chordSong.body),
  });
});

test.each([
  [null, 'G', 'G', null],
  [null, 'A', 'G', 'A'],
  ['Bb', 'A', 'G', 'Bb'],
  [null, 'F#m', 'G', 'A'],
  [null, null, 'G', null],
])(
  'a setlist key %s for a song in %s that merges into %s becomes %s',
  (keyOverride, oldKey, newKey, expected) => {
    const replacement = {
      before: { ...chordSong, originalKey: oldKey },
      after: { ...chordSong, originalKey: newKey },
    };
    expect(adjustArrangement({ keyOverride, order: [] }, replacement).keyOverride).toBe(expected);
  },
);

describe('for any two versions of a hymn', () => {
  const songArbitrary = fc
    .tuple(
      fc.shuffledSubarray([0, 1, 2, 3, 4, 5], { minLength: 1 }),
      fc.constantFrom(undefined, ['G', 'C', 'D', 'G'], ['A', 'D', 'E', 'A']),
      fc.boolean(),
    )
    .map(([indexes, chords, hasOrder]) => {
      const order = hasOrder ? indexes.map((_stanza, index) => `verse ${index + 1}`) : [];
      return createSong(createVersion(indexes, { chords, order }));
    });

  function checkMerges(checkMerge) {
    fc.assert(
      fc.property(songArbitrary, songArbitrary, (kept, duplicate) => {
        checkMerge({ kept, duplicate, merged: mergeSongs(kept, duplicate) });
      }),
    );
  }

  function getSungLines(body, order) {
    const chart = parseChart(body);
    return resolveSectionOrder(chart, order).flatMap((index) =>
      chart.sections[index].lines.map(getLineText),
    );
  }

  test('the merged song has each line once', () => {
    checkMerges(({ kept, duplicate, merged }) => {
      const lines = new Set([kept, duplicate].flatMap(({ body }) => getLyricLines(body)));
      expect(getLyricLines(merged.body).sort()).toEqual([...lines].sort());
    });
  });

  test('every line that had chords still has them', () => {
    const getChordLines = ({ body }) => body.match(/(?<=\]).+/g) ?? [];
    checkMerges(({ kept, duplicate, merged }) => {
      expect(new Set(getChordLines(merged))).toEqual(
        new Set([kept, duplicate].flatMap(getChordLines)),
      );
    });
  });

  test('the sung order shows every section', () => {
    checkMerges(({ merged }) => {
      const chart = parseChart(merged.body);
      expect(getReadingOrder(chart, merged.order).sort()).toEqual([...chart.sections.keys()]);
    });
  });

  test('merging again changes nothing', () => {
    checkMerges(({ duplicate, merged }) => expect(mergeSongs(merged, duplicate)).toEqual(merged));
  });

  test('undoing the merge gives the kept song back', () => {
    checkMerges(({ kept, duplicate, merged }) => {
      const unmerged = unmergeSong(
        merged,
        { original: kept, duplicates: [duplicate] },
        duplicate.id,
      );
      expect(createSongDraft(unmerged)).toEqual(createSongDraft(kept));
    });
  });

  test('a setlist item sings the same words as before', () => {
    checkMerges(({ duplicate, merged }) => {
      const item = { keyOverride: null, order: ['verse 2', 'verse 1', 'verse 1'] };
      const { order } = adjustArrangement(item, { before: duplicate, after: merged });
      expect(getSungLines(merged.body, order)).toEqual(getSungLines(duplicate.body, item.order));
    });
  });
});

test('a merge of any two bodies keeps every line searchable', () => {
  const lineArbitrary = fc.oneof(
    fc.constantFrom(
      '',
      '{chorus}',
      '{verse 1}',
      '{tag}',
      '[G] [C]',
      'Amen',
      'तेरी दया',
      ...stanzas[0],
    ),
    fc.string({ unit: 'grapheme', maxLength: 20 }),
  );
  const songArbitrary = fc
    .array(lineArbitrary, { maxLength: 15 })
    .map((lines) => createSong({ ...lyricVersion, body: lines.join('\n') }));
  fc.assert(
    fc.property(songArbitrary, songArbitrary, (kept, duplicate) => {
      const { body, variantLines } = mergeSongs(kept, duplicate);
      const searchedText = compactText([...getLyricLines(body), ...variantLines].join('\n'));
      for (const line of [kept, duplicate].flatMap((song) => getLyricLines(song.body))) {
        expect(searchedText).toContain(compactText(line));
      }
    }),
  );
});
