import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createSlideSong, LONG_TAMIL_LINE } from '../../../../test/support/slide-songs';
import { createSlideDeck } from './slide-deck';
import { layOutSlides } from './slide-layout';
import { estimateTextWidth } from './text-width';

const PROJECTOR_SIZE = { width: 1920, height: 1080 };
const PHONE = { width: 390, height: 844 };
const VERSE = Array(4).fill('Morning light is on the quiet hills').join('\n');

function layOutBody(body, screen, { language = 'en', script = 'native', fontScale = 1 } = {}) {
  return layOutSlides(
    createSlideDeck(createSlideSong(body, { language }), { script, fontScale }),
    script,
    screen,
  );
}

const getRows = (slides) => slides.flat().flatMap(({ rows }) => rows);

describe('layOutSlides', () => {
  it('uses one size for a long verse and a short ending', () => {
    const [verse, ending] = layOutBody(`{verse 1}\n${VERSE}\n{ending}\nAmen`, PROJECTOR_SIZE);
    expect(ending[0].fontSize).toBe(verse[0].fontSize);
  });

  it('fills most of the width of a wall', () => {
    const [[{ rows, fontSize }]] = layOutBody(VERSE, PROJECTOR_SIZE);
    expect(estimateTextWidth(rows[0]) * fontSize).toBeGreaterThan(PROJECTOR_SIZE.width * 0.8);
  });

  it('wraps a long line between words', () => {
    const rows = getRows(layOutBody(LONG_TAMIL_LINE, { width: 1024, height: 768 }));
    expect(rows.length).toBeGreaterThan(1);
    expect(rows.join(' ')).toBe(LONG_TAMIL_LINE);
  });

  it('breaks lines alike at 1280×720 and 1920×1080', () => {
    expect(getRows(layOutBody(LONG_TAMIL_LINE, { width: 1280, height: 720 }))).toEqual(
      getRows(layOutBody(LONG_TAMIL_LINE, PROJECTOR_SIZE)),
    );
  });

  it('balances the rows of a wrapped line', () => {
    expect(getRows(layOutBody('Morning light is on the hills', PHONE))).toEqual([
      'Morning light',
      'is on the hills',
    ]);
  });

  it('prefers to break after punctuation', () => {
    const phrases = ['You walk me where the water rests,', 'and every day the same'];
    expect(getRows(layOutBody(phrases.join(' '), PROJECTOR_SIZE))).toEqual(phrases);
  });

  it('wraps a line that has no spaces', () => {
    expect(getRows(layOutBody('光'.repeat(40), PHONE)).length).toBeGreaterThan(2);
  });

  it('grows the text with each step of the font scale', () => {
    const fontSizes = [0.6, 0.8, 1, 1.2, 1.4, 1.6].map(
      (fontScale) => layOutBody(VERSE, PROJECTOR_SIZE, { fontScale })[0][0].fontSize,
    );
    fontSizes
      .slice(1)
      .forEach((fontSize, index) => expect(fontSize).toBeGreaterThan(fontSizes[index]));
  });

  it.each([
    ['native', ['వందనం']],
    ['latin', ['vandanam']],
    ['both', ['వందనం', 'vandanam']],
  ])('shows the script "%s"', (script, expectedRows) => {
    expect(getRows(layOutBody('వందనం', PROJECTOR_SIZE, { language: 'te', script }))).toEqual(
      expectedRows,
    );
  });

  it('does not repeat an English line in both scripts', () => {
    expect(getRows(layOutBody('Amen', PROJECTOR_SIZE, { language: 'te', script: 'both' }))).toEqual(
      ['Amen'],
    );
  });

  it('fits any text on any screen', () => {
    const line = fc.oneof(
      fc.lorem({ maxCount: 40 }),
      fc.string({ unit: 'grapheme', maxLength: 80 }),
    );
    const side = fc.integer({ min: 200, max: 4000 });
    const screenArbitrary = fc.record({ width: side, height: side });
    fc.assert(
      fc.property(
        fc.array(line),
        screenArbitrary,
        fc.constantFrom(0.6, 1, 1.6),
        (lines, screen, fontScale) => {
          for (const paragraphs of layOutBody(lines.join('\n'), screen, { fontScale })) {
            const heights = paragraphs.map(
              ({ rows, lineHeight, marginTop }) => rows.length * lineHeight + marginTop,
            );
            const widths = paragraphs.flatMap(({ rows, fontSize }) =>
              rows.map((row) => estimateTextWidth(row) * fontSize),
            );
            expect(heights.reduce((total, height) => total + height)).toBeLessThan(screen.height);
            expect(Math.max(...widths)).toBeLessThan(screen.width);
          }
        },
      ),
    );
  });
});
