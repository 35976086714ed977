import AxeBuilder from '@axe-core/playwright';
import { isChord } from '@stuti/core/music/chord';
import { LAYOUT } from '@stuti/tokens';
import { SAMPLE_SONGS } from '../../dev/samples/sample-songs';
import { expect, test } from './fixtures';
import { signInBrowser } from './sign-in';

const songId = SAMPLE_SONGS[0].id;
const PATHS = [
  '/',
  '/account',
  '/browse',
  '/browse/songs?facet=christmas',
  '/community',
  '/contribute',
  `/contribute?song=${songId}&mode=chords`,
  '/credits',
  '/downloads',
  '/editor/import',
  `/editor/song/${songId}`,
  '/favorites',
  '/history',
  '/join',
  '/library',
  '/nowhere',
  `/present?song=${songId}`,
  '/privacy',
  '/review',
  '/search?q=shepherd',
  '/setlists',
  `/song/${songId}`,
  '/submissions',
  '/suggest',
  '/sync',
  '/welcome',
];

/** Opens each screen, and expects `findFaults` to return an empty list for it. */
async function checkEveryScreen(page, stack, findFaults) {
  async function checkScreen(path) {
    await page.goto(path);
    await expect(page.getByRole('heading').first()).toBeVisible();
    await expect(page.locator('[role=progressbar]:not([aria-valuenow])')).toHaveCount(0);
    await page.evaluate(() => document.fonts.ready);
    expect.soft(await findFaults(page), path).toEqual([]);
  }

  test.slow();
  await checkScreen('/sign-in');
  const { api } = await signInBrowser(page, stack, { role: 'editor' });
  const setlist = await api.userData.createSetlist({
    name: 'Sunday',
    visibility: 'public',
    items: [{ songId }],
  });
  for (const path of [...PATHS, `/setlist/${setlist.id}`, `/community/${setlist.id}`])
    await checkScreen(path);
}

async function findAxeFaults(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

/** Chords are exempt, as WCAG exempts targets inside a line of text. */
async function findSmallTargets(page) {
  const controls = page.locator('button, input, [role=tab], [role=radio], [role=checkbox]');
  const names = await controls
    .filter({ visible: true })
    .evaluateAll(
      (elements, minimumSize) =>
        elements
          .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minimumSize)
          .map((element) => element.ariaLabel ?? element.innerText),
      LAYOUT.touchTarget,
    );
  return names.filter((name) => !isChord(name.split('\n')[0]));
}

/** Finds text that runs off the side of the window, except in a row that scrolls sideways. */
function findOverflowingText(page) {
  return page.locator('[dir=auto]').evaluateAll((elements) => {
    const isInScrollingRow = (element) =>
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' || isInScrollingRow(element.parentElement));
    return elements
      .filter((element) => element.getBoundingClientRect().right > innerWidth + 1)
      .filter((element) => !isInScrollingRow(element))
      .map((element) => element.textContent);
  });
}

for (const [colorScheme, width] of [
  ['light', 768],
  ['dark', 1280],
] as const) {
  test.describe(`in the ${colorScheme} theme at ${width} pixels`, () => {
    test.use({ colorScheme, viewport: { width, height: 900 } });

    test('no screen has a serious axe fault or a small touch target', async ({ page, stack }) => {
      await checkEveryScreen(page, stack, async () => [
        ...(await findAxeFaults(page)),
        ...(await findSmallTargets(page)),
      ]);
    });
  });
}

test.describe('in Tamil at 360 pixels', () => {
  test.use({ preferences: { uiLanguage: 'ta' }, viewport: { width: 360, height: 740 } });

  test('no screen overflows at 200% text', async ({ page, stack }) => {
    await checkEveryScreen(page, stack, async () => {
      await page.addStyleTag({ content: 'html { font-size: 200% }' });
      return findOverflowingText(page);
    });
  });
});
