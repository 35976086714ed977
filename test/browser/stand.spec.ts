import { createTestSong } from '../support/test-song';
import { expect, test } from './fixtures';
import { getButton } from './locators';
import { signInBrowser } from './sign-in';
import { createVerses, openNewSong } from './song-support';

function getVerse(page, number) {
  return page.getByRole('heading', { name: `Verse ${number}`, exact: true });
}

async function enableTool(page, name) {
  await getButton(page, 'Musician’s tools').click();
  await page.getByRole('switch', { name }).click();
}

test('pedal keys turn the page forward and back', async ({ page, stack }) => {
  await openNewSong(page, stack, { body: createVerses(8, '[G]Step by step you lead') });
  await expect(getVerse(page, 8)).toBeAttached();
  await expect(getVerse(page, 4)).not.toBeInViewport();
  await page.keyboard.press('PageDown');
  await expect(getVerse(page, 4)).toBeInViewport();
  await expect(getVerse(page, 1)).not.toBeInViewport();
  await page.keyboard.press('ArrowLeft');
  await expect(getVerse(page, 1)).toBeInViewport();
});

test('autoscroll runs to the end of the song and pauses there', async ({ page, stack }) => {
  await openNewSong(page, stack, { body: createVerses(3, '[G]Slowly the evening falls') });
  await expect(page.getByText('Public domain')).not.toBeInViewport();
  await enableTool(page, 'Autoscroll');
  await getButton(page, 'Scroll faster').click({ clickCount: 7 });
  await expect(getButton(page, 'Resume scrolling')).toBeVisible({ timeout: 60_000 });
  await expect(page.getByText('Public domain')).toBeInViewport();
});

test("the tempo pulse flashes at the song's tempo", async ({ page, stack }) => {
  await openNewSong(page, stack, { tempoBpm: 96 });
  await enableTool(page, 'Tempo pulse');
  await expect(page.getByText('96 BPM', { exact: true })).toBeVisible();
  const light = await page.getByTestId('beat-light').elementHandle();
  await page.waitForFunction((element) => Number(getComputedStyle(element).opacity) < 0.1, light);
  await page.waitForFunction((element) => Number(getComputedStyle(element).opacity) > 0.5, light);
});

test.describe('in a setlist', () => {
  test.use({ hasTouch: true });

  test.beforeEach(async ({ page, stack }) => {
    const songId = await createTestSong(stack.database);
    const { api } = await signInBrowser(page, stack);
    const items = [
      { songId, keyOverride: 'A' },
      { songId, keyOverride: 'Bb' },
    ];
    const setlist = await api.userData.createSetlist({ name: 'Sunday', items });
    await page.goto(`/song/${songId}?setlist=${setlist.id}&item=${setlist.items[0].id}`);
    await expect(page.getByTestId('chord')).toHaveText(['A', 'E']);
  });

  test('a swipe opens the next song in its key', async ({ page, context }) => {
    const session = await context.newCDPSession(page);
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [{ x: 330, y: 500 }],
    });
    for (let x = 310; x > 100; x -= 20) {
      await session.send('Input.dispatchTouchEvent', {
        type: 'touchMove',
        touchPoints: [{ x, y: 500 }],
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await expect(page.getByTestId('chord')).toHaveText(['Bb', 'F']);
  });

  test('a pedal press on the last page opens the next song', async ({ page }) => {
    await expect(page.getByText('Public domain')).toBeInViewport();
    await page.keyboard.press('PageDown');
    await expect(page.getByText('2 of 2 · Sunday')).toBeVisible();
  });
});
