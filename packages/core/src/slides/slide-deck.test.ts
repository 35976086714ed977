import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createSlideSong, TWELVE_TELUGU_LINES } from '../../../../test/support/slide-songs';
import { createSlideDeck, findSlide, MAX_FONT_SCALE } from './slide-deck';
import { formatSongCredit } from './song-credit';

const TELUGU_SONG = createSlideSong(TWELVE_TELUGU_LINES.join('\n'), { language: 'te' });

const createDeck = (song, style = {}) =>
  createSlideDeck(song, { script: 'native', fontScale: 1, ...style });
const getSlideLines = (body: string) =>
  createDeck(createSlideSong(body)).slides.map(({ lines }) => lines);

describe('createSlideDeck', () => {
  it('projects neither chords nor annotations', () => {
    expect(getSlideLines('[N.C.]Come [D]Morning [A/C#]light')).toEqual([['Come Morning light']]);
  });

  it.each(['[G] [C] [D]', '| [G] / / | [C] - | (x2)'])('gives the intro "%s" no slide', (intro) => {
    expect(getSlideLines(`{intro}\n${intro}\n{verse 1}\nCome sing`)).toEqual([['Come sing']]);
  });

  it('shows the title of a song without words', () => {
    expect(getSlideLines('{intro}\n[G] [C]')).toEqual([['♪ Morning Light']]);
  });

  it('splits eight lines into two equal slides', () => {
    const body = Array(8).fill('Come sing').join('\n');
    expect(getSlideLines(body).map((lines) => lines.length)).toEqual([4, 4]);
  });

  it.each([{ fontScale: MAX_FONT_SCALE }, { script: 'both' }])(
    'makes more slides for %o',
    (style) => {
      expect(createDeck(TELUGU_SONG, style).slides.length).toBeGreaterThan(
        createDeck(TELUGU_SONG).slides.length,
      );
    },
  );

  it('keeps every line whole and in order', () => {
    const linesArbitrary = fc.array(fc.lorem({ maxCount: 20 }), { minLength: 1, maxLength: 30 });
    fc.assert(
      fc.property(
        linesArbitrary,
        fc.double({ min: 0.1, max: 10, noNaN: true }),
        (lines, fontScale) => {
          const deck = createDeck(createSlideSong(`{verse}\n${lines.join('\n')}`), { fontScale });
          expect(deck.slides.flatMap((slide) => slide.lines)).toEqual(lines);
        },
      ),
    );
  });
});

describe('findSlide', () => {
  const deck = createDeck(createSlideSong('{intro}\n[G]\n{verse 1}\nCome sing\n{chorus}\nAmen'));

  it('shows the first sung section in place of an intro', () => {
    expect(findSlide(deck, 0, 0).lines).toEqual(['Come sing']);
  });

  it('shows the last slide for indexes past the end', () => {
    expect(findSlide(deck, 9, 9).lines).toEqual(['Amen']);
  });
});

describe('formatSongCredit', () => {
  it.each([
    [
      { songwriters: ['A. Rao'], copyright: '2020 Hill Music' },
      'Morning Light · A. Rao · © 2020 Hill Music',
    ],
    [{ copyright: '© 2020 Hill Music' }, 'Morning Light · © 2020 Hill Music'],
    [{ rights: 'public-domain' }, 'Morning Light · Public domain'],
    [{}, 'Morning Light'],
  ])('credits %o', (fields, expectedCredit) => {
    expect(formatSongCredit(createSlideSong('Amen', fields), 'Public domain')).toBe(expectedCredit);
  });
});
