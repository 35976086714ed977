import { describe, expect, test } from 'vitest';
import { parseChart } from './parse-chart';
import { getSectionAbbreviation, parseOrderText, resolveSectionOrder } from './section-order';

function createChart(names) {
  return parseChart(names.map((name) => `{${name}}\nwords`).join('\n'));
}

describe('the default order', () => {
  test.each([
    ['verses alone are sung as written', 'V1 V2', 'V1 V2'],
    ['the chorus returns after each verse', 'V1 C V2 V3', 'V1 C V2 C V3 C'],
    ['a chorus printed last follows each verse', 'V1 V2 C', 'V1 C V2 C'],
    ['an opening pallavi returns without its anupallavi', 'C P V1 V2', 'C P V1 C V2 C'],
    ['a pre-chorus returns with its chorus', 'V1 P C V2', 'V1 P C V2 P C'],
    ['a chorus in two parts returns whole', 'V1 C1 C2 V2', 'V1 C1 C2 V2 C1 C2'],
    ['an intro and an ending are sung once', 'I C V1 E', 'I C V1 C E'],
    ['repeats that are written out are kept as written', 'V1 C V2 V3 C', 'V1 C V2 V3 C'],
  ])('%s', (_rule, written, expected) => {
    const chart = createChart(written.split(' '));
    const sections = resolveSectionOrder(chart, []).map((index) => chart.sections[index]);
    expect(sections.map(getSectionAbbreviation).join(' ')).toBe(expected);
  });

  test('a marker without lines repeats the section of that name', () => {
    const chart = parseChart('{chorus}\none\n{verse 1}\ntwo\n{chorus}\n{bridge}');
    expect(resolveSectionOrder(chart, [])).toEqual([0, 1, 0]);
  });
});

describe('a stated order', () => {
  const chart = createChart(['verse 1', 'chorus 1', 'verse 2', 'last time']);

  test('skips names that the song no longer has', () => {
    expect(resolveSectionOrder(chart, ['chorus', 'verse 9', 'verse 2'])).toEqual([1, 2]);
  });

  test('falls back to the default when no name is known', () => {
    expect(resolveSectionOrder(chart, ['bridge'])).toEqual(resolveSectionOrder(chart, []));
  });

  test('takes each copy of a section that is written twice in turn', () => {
    const repeatedChart = createChart(['chorus', 'verse 1', 'chorus']);
    expect(resolveSectionOrder(repeatedChart, ['chorus', 'chorus', 'chorus'])).toEqual([0, 2, 2]);
  });

  test.each(['C V2 LASTTIME', 'c, v2,lasttime', ' Chorus  verse 2 LastTime'])(
    'is read from "%s"',
    (text) => {
      expect(parseOrderText(text, chart).order).toEqual(['chorus 1', 'verse 2', 'last time']);
    },
  );

  test('reports typed words that name no section', () => {
    expect(parseOrderText('V1 V7 B', chart).unknownTokens).toEqual(['V7', 'B']);
  });
});
