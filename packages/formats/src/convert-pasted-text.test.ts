import { getLyricLines } from '@stuti/core/chart/lyrics';
import { formatChart } from '@stuti/core/chart/format-chart';
import { parseChart } from '@stuti/core/chart/parse-chart';
import { transposeChart } from '@stuti/core/music/transpose';
import { describe, expect, it } from 'vitest';
import { SAMPLE_BODY } from '../../../test/support/song-file-samples';
import { convertPastedText } from './convert-pasted-text';

const convertBody = (text) => convertPastedText(text).body;
const convertLines = (text) => convertBody(text).split('\n').slice(1);
const listSectionNames = (text) => parseChart(convertBody(text)).sections.map(({ name }) => name);

describe('chords above lyrics', () => {
  it('keeps N.C. in a row of chords', () => {
    expect(convertLines('N.C. G\nCome sing')).toEqual(['[N.C.]Come [G]sing']);
  });

  it('does not take words that start like chords for a row of chords', () => {
    expect(convertLines('Am I a lamp\nA Bright Day')).toEqual(['Am I a lamp', 'A Bright Day']);
  });

  it('puts chords past the end of the words after them', () => {
    expect(convertLines('G       C  D\nSing')).toEqual(['[G]Sing[C][D]']);
  });

  it('counts a tab up to the next eighth column', () => {
    expect(convertLines('G\tC\nMorning light')).toEqual(['[G]Morning [C]light']);
  });

  it('keeps the columns of a line that starts with its verse number', () => {
    expect(convertBody('   G    C\n2. Come sing')).toBe('{verse 2}\n[G]Come [C]sing');
  });

  it('never puts a chord inside a conjunct', () => {
    expect(convertLines('    G\nआनन्द')).toEqual(['आन[G]न्द']);
  });

  it('finds the words under chords that were aligned to Indic syllables by eye', () => {
    expect(convertLines('G  C  D\nस्तुति करो प्रभु')).toEqual(['[G]स्तुति [C]करो [D]प्रभु']);
  });

  it('reads chords after a label as a section without words', () => {
    expect(convertBody('Intro: | G | C | x2\nCome sing')).toBe(
      '{intro}\n[G] [C] [x2]\n\n{verse 1}\nCome sing',
    );
  });

  it('joins chords to their words across a blank line', () => {
    expect(convertLines('G    C\n\nCome sing')).toEqual(['[G]Come [C]sing']);
  });

  it('leaves out tablature', () => {
    expect(convertLines('G\ne|--3--2--|\nB|--0--3--|\nCome sing')).toEqual(['[G]Come sing']);
  });
});

describe('section labels', () => {
  it.each([
    '{comment: Chorus}',
    '{soc}',
    'Chorus:',
    'CHORUS',
    '[Chorus]',
    '(Refrain)',
    '**Chorus**',
    'Final Chorus',
    'பல்லவி',
    'పల్లవి:',
    'ప:',
    'कोरस',
  ])('%s opens a chorus', (label) => {
    expect(convertBody(`${label}\nSing along`)).toBe('{chorus}\nSing along');
  });

  it.each([
    'Verse 2',
    'V2',
    'Verse Two',
    'Verse 2a',
    '2nd verse',
    '2.',
    '२.',
    'చరణం 2',
    'சரணம் - 2',
    '{verse 2}',
  ])('%s opens verse 2', (label) => {
    expect(convertBody(`${label}\nSing along`)).toBe('{verse 2}\nSing along');
  });

  it('keeps the words on the line of a label', () => {
    expect(convertBody('Chorus: Sing along')).toBe('{chorus}\nSing along');
  });

  it.each([
    'Bridge over the water',
    'End',
    '3:16 is the promise',
    'Time: it passes',
    'And 144000 voices',
    '(2)',
  ])('keeps "%s" as a line of the song', (line) => {
    expect(convertLines(`Sing along\n${line}`)).toEqual(['Sing along', line]);
  });

  it('numbers stanzas that have no label', () => {
    expect(listSectionNames('One a\nOne b\n\nTwo a\nTwo b')).toEqual(['verse 1', 'verse 2']);
  });

  it('takes the stanza above the numbered verses for the chorus', () => {
    expect(listSectionNames('Sing\nalong\n\n1. One\n\n2. Two')).toEqual([
      'chorus',
      'verse 1',
      'verse 2',
    ]);
  });

  it('takes a stanza that is written twice for the chorus', () => {
    const text = 'One a\nOne b\n\nSing\nalong\n\nTwo a\nTwo b\n\nSing\nalong';
    expect(listSectionNames(text)).toEqual(['verse 1', 'chorus', 'verse 2', 'chorus']);
  });

  it('reads a label without words as a repeat', () => {
    const { order } = convertPastedText(
      'Chorus\nSing\n\nVerse 1\nOne\n\nChorus x2\n\nTwo a\nTwo b',
    );
    expect(order).toEqual(['chorus', 'verse 1', 'chorus', 'chorus', 'verse 2']);
  });

  it('reads verse numbers without a full stop', () => {
    expect(convertBody('1 One\n\n2 Two')).toBe('{verse 1}\nOne\n\n{verse 2}\nTwo');
  });

  it('sees no repeat in text that has a blank line under every label', () => {
    const text = 'Chorus\n\nSing\nnow\n\nVerse 1\n\nOne a\nOne b\n\nChorus\n\nSing\nagain';
    expect(listSectionNames(text)).toEqual(['chorus', 'verse 1', 'chorus']);
  });

  it('joins a new label to the stanza under a blank line', () => {
    expect(convertBody('Chorus\n\nSing\nalong')).toBe('{chorus}\nSing\nalong');
  });
});

describe('brackets', () => {
  it('leaves a body in the bracket format unchanged', () => {
    expect(convertBody(SAMPLE_BODY)).toBe(SAMPLE_BODY);
  });

  it('transposes only the chords among bracketed words', () => {
    const chart = transposeChart(parseChart(convertBody('[Bridge] [G] [Chorus x2]')), 'G', 2);
    expect(formatChart(chart)).toContain('[Bridge] [A] [Chorus x2]');
  });

  it('leaves chords out of the projected words', () => {
    expect(getLyricLines(convertBody('[D]Morning [A/C#]light'))).toEqual(['Morning light']);
  });

  it('reads chords in any letter case', () => {
    expect(convertLines('[d/f#]Come [GSUS4]and [bb]sing')).toEqual([
      '[D/F#]Come [Gsus4]and [Bb]sing',
    ]);
  });

  it('closes a chord whose bracket was forgotten', () => {
    expect(convertLines('[DCome and [G]sing')).toEqual(['[D]Come and [G]sing']);
  });
});

describe('ChordPro', () => {
  it('returns the metadata beside the body', () => {
    expect(convertPastedText('{t: Dawn}\n{key: Bb}\n{time: 6/8}\n{meta: tempo 72}\nSing')).toEqual({
      title: 'Dawn',
      originalKey: 'Bb',
      timeSignature: '6/8',
      tempoBpm: 72,
      body: '{verse 1}\nSing',
    });
  });

  it('reads directives that share a line', () => {
    expect(convertPastedText('{title: Dawn} {key: G}\n{soc}Sing{eoc}')).toEqual({
      title: 'Dawn',
      originalKey: 'G',
      body: '{chorus}\nSing',
    });
  });

  it('shows a comment to musicians only', () => {
    expect(convertLines('{c: Softly}\nSing')).toEqual(['[Softly]', 'Sing']);
  });

  it.each([
    ['the key of the shapes', '{key: G}'],
    ['the sounding key', '{key: Bb}'],
    ['no key', ''],
  ])('moves capo shapes to the sounding key when the file states %s', (_, key) => {
    expect(convertPastedText(`${key}\n{capo: 3}\n[G]Come [C]and [D]sing [G]now`)).toEqual({
      originalKey: 'Bb',
      capo: 3,
      body: '{verse 1}\n[Bb]Come [Eb]and [F]sing [Bb]now',
    });
  });

  it('applies {transpose} until it is cancelled', () => {
    expect(convertLines('[D]One\n{transpose: 2}\n[D]Two\n{transpose}\n[D]Three')).toEqual([
      '[D]One',
      '[E]Two',
      '[D]Three',
    ]);
  });
});
