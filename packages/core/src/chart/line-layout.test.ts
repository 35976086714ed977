import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { formatChartLine } from './format-chart';
import { splitIntoWords } from './line-layout';
import { getLineText } from './lyrics';
import { parseChart, parseChartLine } from './parse-chart';
import { layOutSection } from './section-layout';

function formatWords(words) {
  return words.map((segments) => formatChartLine({ segments }));
}

const splitLine = (line) => formatWords(splitIntoWords(parseChartLine(line)));

describe('words', () => {
  test.each([
    ['आनन्[G]द', 'आन[G]न्द'],
    ['य[G]ीशु', '[G]यीशु'],
    ['క్[D]రీస్తు', '[D]క్రీస్తు'],
    ['க[C]ிருபை', '[C]கிருபை'],
    ['ரக்[C]ஷகர்', 'ர[C]க்ஷகர்'],
    ['ಕ್ರಿಸ್[A]ತ', 'ಕ್ರಿ[A]ಸ್ತ'],
    ['സ്[E]തുതി', '[E]സ്തുതി'],
  ])('a chord inside a syllable moves to its start: %s', (line, expected) => {
    expect(splitLine(line)).toEqual([expected]);
  });

  test('a word with several chords wraps as one unit', () => {
    expect(splitLine('sing [G]halle[C]lujah forever')).toEqual([
      'sing',
      '[G]halle[C]lujah',
      'forever',
    ]);
  });

  test('a chord typed before a space sits on the next word', () => {
    expect(splitLine('sing[G] again')).toEqual(['sing', '[G]again']);
  });

  test('a long chord extends over the short words after it', () => {
    expect(splitLine('[Cmaj7]a new song rises')).toEqual(['[Cmaj7]a new song', 'rises']);
  });

  test('layout keeps every letter, space and chord of any line, in order', () => {
    const unit = fc.constantFrom('[G]', '[Am7]', '[x2]', ' ', 'a', 'क', '्', 'ी', 'ಸ', '್');
    const getLabels = (segments) =>
      segments.flatMap((segment) => segment.chord ?? segment.annotation ?? []);
    const property = fc.property(fc.string({ unit, maxLength: 20, size: 'max' }), (text) => {
      const line = parseChartLine(text);
      const laidOutLine = parseChartLine(formatWords(splitIntoWords(line)).join(' '));
      expect(getLineText(laidOutLine)).toBe(getLineText(line));
      expect(getLabels(laidOutLine.segments)).toEqual(getLabels(line.segments));
    });
    fc.assert(property, { numRuns: 2000 });
  });
});

describe('sections', () => {
  function layOutBody(body, options) {
    const defaults = { showsChords: true, script: 'native', language: 'ta' };
    return layOutSection(parseChart(body).sections[0], { ...defaults, ...options });
  }

  test('lyrics alone leave out chord-only lines and playing marks, and keep bracketed words', () => {
    const lines = layOutBody('[G] [C]\n[N.C.]Come [G]sing[Amen]', { showsChords: false });
    expect(lines).toEqual([{ text: 'Come sing Amen', words: null, latinText: null }]);
  });

  test('chords stay on their syllables in Latin letters', () => {
    const [line] = layOutBody('[G]அன்[C]பு', { script: 'latin' });
    expect(formatWords(line.words)).toEqual(['[G]an[C]bu']);
  });

  test('both scripts add a Latin reading only to lines that need one', () => {
    const lines = layOutBody('அன்பு\nAmen', { script: 'both' });
    expect(lines.map((line) => line.latinText)).toEqual(['anbu', null]);
  });
});
