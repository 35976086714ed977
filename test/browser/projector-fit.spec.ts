import type { Page } from '@playwright/test';
import { createSong } from '@stuti/core/catalog/create-song';
import { getLineText } from '@stuti/core/chart/lyrics';
import { parseChart } from '@stuti/core/chart/parse-chart';
import { createSlideDeck, getSectionSlides, MAX_FONT_SCALE } from '@stuti/core/slides/slide-deck';
import { layOutSlides } from '@stuti/core/slides/slide-layout';
import { hasSharedData, readSharedSongs } from '../support/shared-data';
import { createSlideSong, LONG_TAMIL_LINE, TWELVE_TELUGU_LINES } from '../support/slide-songs';
import { expect, test } from './fixtures';

const VIEWPORTS = [
  { width: 1024, height: 768 },
  { width: 1920, height: 1080 },
  { width: 390, height: 844 },
];
const STYLES = [
  { script: 'native', fontScale: 1 },
  { script: 'both', fontScale: MAX_FONT_SCALE },
] as const;

function findLongestSections(count: number) {
  return readSharedSongs()
    .flatMap((record) =>
      parseChart(record.body).sections.map(({ lines }, sectionIndex) => ({
        record,
        sectionIndex,
        length: lines.map(getLineText).join('\n').length,
      })),
    )
    .sort((left, right) => right.length - left.length)
    .slice(0, count)
    .map(({ record, sectionIndex }) => ({ song: createSong(record), sectionIndex }));
}

function createSlideCases({ song, sectionIndex }, viewport) {
  return STYLES.flatMap((style) => {
    const deck = createSlideDeck(song, style);
    const layouts = layOutSlides(deck, style.script, viewport);
    return getSectionSlides(deck, sectionIndex).map((slide) => ({
      frame: {
        song,
        nextSong: null,
        state: { ...style, blank: false, sectionIndex, slideIndex: slide.slideIndex },
      },
      expectedText: layouts[deck.slides.indexOf(slide)].map(({ rows }) => rows.join('\n')).join(''),
    }));
  });
}

/** Renders each slide on the real display, and returns those whose text leaves the screen or meets the credit. */
async function findOverflowingSlides(page: Page, sections, viewport) {
  await page.setViewportSize(viewport);
  await page.goto('/display/local');
  await expect(page.getByText('Present a song in another window')).toBeVisible();
  const slideCases = sections.flatMap((section) => createSlideCases(section, viewport));
  expect(slideCases.length).toBeGreaterThanOrEqual(sections.length * STYLES.length);

  return page.evaluate(async (json) => {
    const channel = new BroadcastChannel('stuti:projector:v1');
    const findLyrics = () => document.querySelector('[data-testid=slide-lyrics]');
    const overflowingSlides: string[] = [];
    for (const { frame, expectedText } of JSON.parse(json)) {
      channel.postMessage({ type: 'frame', frame });
      while (findLyrics()?.textContent !== expectedText)
        await new Promise((resolve) => setTimeout(resolve));
      await document.fonts.ready;
      const range = document.createRange();
      range.selectNodeContents(findLyrics());
      const { left, top, right, bottom } = range.getBoundingClientRect();
      const creditTop =
        findLyrics().nextElementSibling.firstElementChild.getBoundingClientRect().top;
      if (left < 0 || top < 0 || right > innerWidth || bottom > creditTop)
        overflowingSlides.push(expectedText);
    }
    return overflowingSlides;
  }, JSON.stringify(slideCases));
}

for (const viewport of VIEWPORTS) {
  const sizeName = `${viewport.width}×${viewport.height}`;

  test(`a 120-character Tamil line and a 12-line Telugu verse fit at ${sizeName}`, async ({
    page,
  }) => {
    const sections = [
      { song: createSlideSong(LONG_TAMIL_LINE, { language: 'ta' }), sectionIndex: 0 },
      {
        song: createSlideSong(TWELVE_TELUGU_LINES.join('\n'), { language: 'te' }),
        sectionIndex: 0,
      },
    ];
    expect(await findOverflowingSlides(page, sections, viewport)).toEqual([]);
  });

  test(`the 200 longest real sections fit at ${sizeName}`, async ({ page }) => {
    test.skip(!hasSharedData, 'The shared song files are absent.');
    test.slow();
    expect(await findOverflowingSlides(page, findLongestSections(200), viewport)).toEqual([]);
  });
}
