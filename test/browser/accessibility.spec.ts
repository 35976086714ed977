import AxeBuilder from '@axe-core/playwright';
import { isChord } from '@stuti/core/music/chord';
import { LAYOUT } from '@stuti/tokens';
import { strings as englishStrings } from '@/i18n/locales/en';
import { strings as tamilStrings } from '@/i18n/locales/ta';
import { test } from './fixtures';
import { checkEveryScreen } from './screen-checks';

// Sheets open at once, so nothing is measured while it moves or fades.
test.use({ contextOptions: { reducedMotion: 'reduce' }, serviceWorkers: 'block' });

/** The "region" rule, of moderate impact, finds content outside a landmark. */
async function findAxeViolations(page, selector) {
  const { violations } = await new AxeBuilder({ page }).include(selector).setLegacyMode().analyze();
  return violations
    .filter(({ id, impact }) => impact === 'serious' || impact === 'critical' || id === 'region')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

/** Chords are exempt, as WCAG exempts targets inside a line of text. */
async function findSmallTargets(root) {
  const controls = root.locator('button, input, [role=tab], [role=radio], [role=checkbox]');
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
function findOverflowingText(root) {
  return root.locator('[dir=auto]').evaluateAll((elements) => {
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

    test('no screen has a serious axe violation or a small touch target', async ({
      page,
      stack,
    }) => {
      const findViolations = async (selector) => [
        ...(await findAxeViolations(page, selector)),
        ...(await findSmallTargets(page.locator(selector))),
      ];
      await checkEveryScreen({ page, stack, strings: englishStrings, findViolations });
    });
  });
}

test.describe('in Tamil at 360 pixels', () => {
  test.use({ preferences: { uiLanguage: 'ta' }, viewport: { width: 360, height: 740 } });

  test('no screen overflows at 200% text', async ({ page, stack }) => {
    async function findViolations(selector) {
      await page.addStyleTag({ content: 'html { font-size: 200% }' });
      return findOverflowingText(page.locator(selector));
    }
    await checkEveryScreen({ page, stack, strings: tamilStrings, findViolations });
  });
});
