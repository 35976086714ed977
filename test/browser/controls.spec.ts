import { getRgbChannels, THEMES } from '@stuti/tokens';
import { SAMPLE_SONGS } from '../../dev/samples/sample-songs';
import { waitForCachedSong } from './browser-storage';
import { expect, test } from './fixtures';
import { getButton } from './locators';
import { dragElement, swipeLeft } from './user-actions';

const MIDNIGHT_INK = `rgb(${getRgbChannels(THEMES.midnight.colors.ink).join(', ')})`;

async function openThemeSheet(page) {
  await page.goto('/account');
  await page.getByRole('button', { name: 'Theme' }).press('Enter');
  const sheet = page.getByRole('dialog', { name: 'Theme' });
  await expect(sheet.getByRole('switch')).toBeInViewport({ ratio: 1 });
  return sheet;
}

test('a chosen theme reaches an open sheet and survives a reload', async ({ page }) => {
  const sheet = await openThemeSheet(page);
  await sheet.getByRole('radio', { name: 'Midnight' }).click();
  await expect(sheet.getByRole('heading')).toHaveCSS('color', MIDNIGHT_INK);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Account', level: 1 })).toHaveCSS(
    'color',
    MIDNIGHT_INK,
  );
});

test('Escape closes a sheet and returns the focus', async ({ page }) => {
  const sheet = await openThemeSheet(page);
  await expect(sheet.getByRole('button', { name: 'Close' })).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(sheet).toBeHidden();
  await expect(page.getByRole('button', { name: 'Theme' })).toBeFocused();
});

test('dragging a sheet down closes it', async ({ page }) => {
  const sheet = await openThemeSheet(page);
  await dragElement(sheet.getByRole('heading'), 0, 220);
  await expect(sheet).toBeHidden();
});

test('a tap outside closes a sheet, with reduced motion too', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  const sheet = await openThemeSheet(page);
  await page.mouse.click(200, 100);
  await expect(sheet).toBeHidden();
});

test('the space key toggles a switch', async ({ page }) => {
  const toggle = (await openThemeSheet(page)).getByRole('switch', { name: 'Match device' });
  await toggle.press('Space');
  await expect(toggle).not.toBeChecked();
});

test('a swipe runs the action of a row without opening it', async ({ page }) => {
  const [song] = SAMPLE_SONGS;
  await page.goto(`/song/${song.id}`);
  await expect(page.getByRole('heading', { name: song.title })).toBeVisible();
  await waitForCachedSong(page, song.id);
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Library' }).click();
  await page.getByRole('button', { name: 'History' }).click();
  await swipeLeft(page.getByRole('button', { name: new RegExp(`^(?!Remove).*${song.title}`) }));
  await expect(page.getByRole('button', { name: song.title })).toHaveCount(0);
  await expect(page).toHaveURL(/\/history/);
});

test('the Tab key never reaches a control of a hidden tab', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Library' }).click();
  await page.getByRole('button', { name: 'Account' }).focus();
  for (let pressCount = 0; pressCount < 3; pressCount++) {
    await page.keyboard.press('Shift+Tab');
    await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0);
  }
});
