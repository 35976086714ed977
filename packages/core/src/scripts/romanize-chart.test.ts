import { describe, expect, test } from 'vitest';
import { hasSharedData, readSharedSongs } from '../../../../test/support/shared-data';
import { getChordSymbols } from '../chart/chart-chords';
import { formatChartLine } from '../chart/format-chart';
import { parseChart } from '../chart/parse-chart';
import { romanizeChart } from './romanize-chart';

const NATIVE_CHARACTER = /[\u0900-\u0dff]/;

function romanizeBody(body, language) {
  const { sections } = romanizeChart(parseChart(body), language);
  return sections.flatMap(({ lines }) => lines.map(formatChartLine)).join('\n');
}

test.each([
  ['hi', '[G]यीशु [C]नाम सब[D]से', '[G]yeeshu [C]naam sab[D]se'],
  ['ta', '[G]கர்த்[C]தர் அன்[D]பு', '[G]kar[C]thar an[D]bu'],
  ['te', 'వం[Am]దనం[G]', 'van[Am]danam[G]'],
])('%s chords stay on their syllables', (language, body, expected) => {
  expect(romanizeBody(body, language)).toBe(expected);
});

test('an annotation in a native script is romanized', () => {
  expect(romanizeBody('गाओ [दो बार]', 'hi')).toBe('gaao [do baar]');
});

describe.skipIf(!hasSharedData)('over the shared songs', () => {
  test('no native letter is left', () => {
    const failedSongs = readSharedSongs().filter(({ body, language }) =>
      NATIVE_CHARACTER.test(romanizeBody(body, language)),
    );
    expect(failedSongs.map(({ title }) => title)).toEqual([]);
  });

  test('every chord is kept, in order', () => {
    for (const { body, language } of readSharedSongs()) {
      const chart = parseChart(body);
      expect(getChordSymbols(romanizeChart(chart, language))).toEqual(getChordSymbols(chart));
    }
  });
});
