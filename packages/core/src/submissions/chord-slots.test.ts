import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getLyricLines } from '../chart/lyrics';
import { listKeyChords, listSlotSections, listSlotWords, setSlotChord } from './chord-slots';

function listSlots(body, language = 'en') {
  const lines = listSlotSections(body).flatMap((section) => section.lines);
  return lines.flatMap((line) => listSlotWords(body, line, language).flat());
}

test.each([
  ['en', 'Amazing little grace', 'A ma zing lit tle grace'],
  ['hi', 'mere prabhu', 'me re pra bhu'],
  ['ne', 'आनन्द।', 'आ न न्द।'],
  ['te', 'క్రీస్తు', 'క్రీ స్తు'],
  ['ta', 'அன்பே,', 'அன் பே,'],
])('in %s, "%s" has the syllables "%s"', (language, body, expected) => {
  expect(listSlots(body, language).map(({ text }) => text)).toEqual(expected.split(' '));
});

test.each([
  ['goes before its syllable', 'Morning light', 1, 'C', 'Mor[C]ning light'],
  ['replaces the chord of its syllable', 'Sing l[G]oud', 1, 'C', 'Sing [C]loud'],
  ['can be removed', '[G]Sing [D]loud', 1, null, '[G]Sing loud'],
  ['can be changed after the last syllable', 'Sing [G] [D]', 2, 'C', 'Sing [G] [C]'],
  ['keeps an annotation', '[Women]Sing', 0, 'C', '[C][Women]Sing'],
  [
    'keeps markers and spacing as typed',
    '{Verse 1}  Sing\r\n\n  loud ',
    1,
    'C',
    '{Verse 1}  Sing\r\n\n  [C]loud ',
  ],
])('a chord %s', (_name, body, slotIndex, chord, expected) => {
  expect(setSlotChord(body, listSlots(body)[slotIndex], chord)).toBe(expected);
});

test('a placed chord lands on its slot and leaves the lyrics unchanged', () => {
  const part = fc.constantFrom(
    'la',
    'Glory',
    'கிரு',
    'न्द',
    ' ',
    '\n',
    '\n\n',
    '[G]',
    '[x2]',
    '\n{chorus}\n',
  );
  const bodies = fc.array(part).map((parts) => `${parts.join('')} amen`);
  fc.assert(
    fc.property(bodies, fc.nat(), (body, seed) => {
      const slots = listSlots(body);
      const slotIndex = seed % slots.length;
      const editedBody = setSlotChord(body, slots[slotIndex], 'F#m');
      expect(listSlots(editedBody)[slotIndex].chords).toEqual(['F#m']);
      expect(getLyricLines(editedBody)).toEqual(getLyricLines(body));
    }),
  );
});

test.each([
  ['F', 'F Bb C Dm Gm Am C7 F7'],
  ['Bm', 'Bm Em F#m A G D F# F#7'],
])('the chords of %s are spelled for that key', (key, expected) => {
  expect(listKeyChords(key).join(' ')).toBe(expected);
});
