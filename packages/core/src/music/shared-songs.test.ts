import { beforeAll, describe, expect, test } from 'vitest';
import { hasSharedData, readSharedSongs } from '../../../../test/support/shared-data';
import { getChordSymbols } from '../chart/chart-chords';
import { splitIntoWords } from '../chart/line-layout';
import { parseChart } from '../chart/parse-chart';
import { getChordDiagrams } from './chord-diagrams';
import { getOriginalKey } from './chord-display';
import { inferKey } from './key';
import { transposeChart } from './transpose';

describe.skipIf(!hasSharedData)('the shared songs with chords', () => {
  let songs;
  beforeAll(() => {
    songs = readSharedSongs()
      .map((song) => ({ ...song, chart: parseChart(song.body) }))
      .filter(({ chart }) => getChordSymbols(chart).length > 0);
  });

  test.each([0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11])(
    '99 in 100 chord occurrences have both exact diagrams %i semitones up',
    (semitones) => {
      const symbols = songs.flatMap((song) =>
        getChordSymbols(transposeChart(song.chart, getOriginalKey(song, song.chart), semitones)),
      );
      const coveredSymbols = [...new Set(symbols)].filter((symbol) => {
        const { guitarShapes, omittedBass, pianoShape } = getChordDiagrams(symbol);
        return guitarShapes.length > 0 && omittedBass === null && pianoShape !== null;
      });
      const coveredCount = symbols.filter((symbol) => coveredSymbols.includes(symbol)).length;
      expect(coveredCount / symbols.length).toBeGreaterThanOrEqual(0.99);
    },
  );

  test('the key read from the chords is the stated key for nine songs in ten', () => {
    const keyedSongs = songs.filter((song) => song.originalKey);
    const matchingSongs = keyedSongs.filter((song) => inferKey(song.chart) === song.originalKey);
    expect(matchingSongs.length / keyedSongs.length).toBeGreaterThan(0.9);
  });

  test('no chord separates a mark or a conjunct from its letter', () => {
    const lines = songs.flatMap(({ chart }) => chart.sections.flatMap((section) => section.lines));
    const splitWords = lines
      .flatMap(splitIntoWords)
      .map((word) => word.map(({ text }) => text).join('\n'));
    expect(splitWords.filter((word) => /\S\n+\p{M}|्\n+[क-ह]/u.test(word))).toEqual([]);
  });
});
