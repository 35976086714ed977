import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { getChordSymbols } from './chart-chords';
import { formatChart } from './format-chart';
import { getLineText, getLyricLines } from './lyrics';
import { containsChords, parseChart, parseChartLine } from './parse-chart';
import { parseSectionName } from './section-name';

const BODY_TOKENS = ['[G]', '[ D/F# ]', '[N.C.]', '{chorus}', '{Verse 2}', '{tag}', 'sing', 'స్తుతి'];
const SYNTAX_CHARACTERS = ['[', ']', '{', '}', ' ', '\t', '\u00a0', '\n', '\n\n', '\r\n'];
const bodyArbitrary = fc.string({
  unit: fc.constantFrom(...BODY_TOKENS, ...SYNTAX_CHARACTERS),
  maxLength: 30,
  size: 'max',
});

const getSectionNames = (body) => parseChart(body).sections.map((section) => section.name);

describe('lines', () => {
  test('a chord travels with the lyric text after it', () => {
    expect(parseChartLine('Oh, [G]morning [D/F#]light').segments).toEqual([
      { text: 'Oh, ' },
      { chord: 'G', text: 'morning ' },
      { chord: 'D/F#', text: 'light' },
    ]);
  });

  test('a bracket that is not a chord is an annotation', () => {
    expect(parseChartLine('[N.C.]Come').segments).toEqual([{ annotation: 'N.C.', text: 'Come' }]);
  });

  test('an unclosed or empty bracket stays in the lyric', () => {
    expect(parseChartLine('one [] two [G').segments).toEqual([{ text: 'one [] two [G' }]);
  });
});

describe('sections', () => {
  test('a marked section runs to the next marker, across blank lines', () => {
    const { sections } = parseChart('{Verse  1}\none\n\ntwo\n{chorus}\nthree');
    expect(sections).toMatchObject([
      { name: 'verse 1', kind: 'verse', number: 1, lines: { length: 2 } },
      { name: 'chorus', kind: 'chorus', number: null, lines: { length: 1 } },
    ]);
  });

  test('paragraphs without markers become numbered verses', () => {
    expect(getSectionNames('one\ntwo\n\n\nthree')).toEqual(['verse 1', 'verse 2']);
  });

  test('lyrics may follow a marker on the same line', () => {
    expect(parseChart('{chorus} [G]Sing')).toEqual(parseChart('{chorus}\n[G]Sing'));
  });

  test('braces around repeated words are lyrics', () => {
    expect(getLyricLines('{sing again} 2')).toEqual(['{sing again} 2']);
  });

  test('a byte order mark, CRLF and indentation do not change the chart', () => {
    expect(parseChart('\ufeff{chorus} \r\n\t[G]Sing\r\n')).toEqual(parseChart('{chorus}\n[G]Sing'));
  });

  test.each([
    ['Pre Chorus', 'pre-chorus', null],
    ['V2', 'verse', 2],
    ['Refrain:', 'chorus', null],
    ['பல்லவி', 'chorus', null],
    ['చరణం ౨', 'verse', 2],
    ['अंतरा १२', 'verse', 12],
    ['women only', 'other', null],
  ])('the name "%s" is a %s numbered %s', (name, kind, number) => {
    expect(parseSectionName(name)).toEqual({ kind, number });
  });
});

describe('lyrics', () => {
  test('lyric lines hold no chords, annotations, markers or chord-only lines', () => {
    const body = '{intro}\n[G] [C]\n{verse 1}\n[N.C.]Morn[D]ing [A/C#] light';
    expect(getLyricLines(body)).toEqual(['Morning light']);
  });

  test('getLyricLines agrees with the parsed chart for any body', () => {
    const property = fc.property(bodyArbitrary, (body) => {
      const lines = parseChart(body).sections.flatMap((section) => section.lines);
      expect(getLyricLines(body)).toEqual(lines.map(getLineText).filter(Boolean));
    });
    fc.assert(property, { numRuns: 2000 });
  });
});

test('containsChords agrees with the parsed chart for any body', () => {
  const property = fc.property(bodyArbitrary, (body) => {
    expect(containsChords(body)).toBe(getChordSymbols(parseChart(body)).length > 0);
  });
  fc.assert(property, { numRuns: 2000 });
});

test('writing a chart and reading it back gives the same chart', () => {
  const property = fc.property(bodyArbitrary, (body) => {
    const chart = parseChart(body);
    expect(parseChart(formatChart(chart))).toEqual(chart);
  });
  fc.assert(property, { numRuns: 2000 });
});

test.each(['[', '[ ', '{', '[C7(', 'a '])('a line of 200,000 times "%s" is read whole', (unit) => {
  const line = unit.repeat(200_000).trim();
  expect(parseChart(line).sections[0].lines.map(getLineText)).toEqual([line]);
});
