import { SAMPLE_SONGS } from '../../dev/samples/sample-songs';
import { expect, test } from './fixtures';

test.describe('on the first run', () => {
  test.use({ preferences: { hasSeenWelcome: false } });

  test('the welcome screen appears once', async ({ page }) => {
    await page.goto('/');
    await page.getByRole('button', { name: 'Skip' }).click();
    await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
    await page.reload();
    await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  });

  test('a shared song opens without the welcome screen', async ({ page }) => {
    const [song] = SAMPLE_SONGS;
    await page.goto(`/song/${song.id}`);
    await expect(page.getByRole('heading', { name: song.title })).toBeVisible();
  });
});

test.describe('on a Tamil device', () => {
  test.use({ locale: 'ta-IN' });

  test('the page starts in Tamil', async ({ page }) => {
    await page.goto('/library');
    await expect(page).toHaveTitle('நூலகம் · ஸ்துதி');
    await expect(page.locator('html')).toHaveAttribute('lang', 'ta');
  });
});

test('unreadable preferences do not keep the app from starting', async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem('stuti:device:preferences', '{"state":'));
  await page.goto('/library');
  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
});

test('only the Indic font of the text on screen is loaded', async ({ page }) => {
  const song = SAMPLE_SONGS.find(({ language }) => language === 'te');
  await page.goto(`/song/${song.id}`);
  await expect(page.getByRole('heading', { name: song.title })).toBeVisible();
  const listIndicFonts = () =>
    page.evaluate(() => [
      ...new Set([...document.fonts].flatMap((font) => font.family.match(/NotoSans\w+/) ?? [])),
    ]);
  await expect.poll(listIndicFonts).toEqual(['NotoSansTelugu']);
});

test('the theme follows the system until one is chosen', async ({ page }) => {
  await page.goto('/library');
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'light');
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
});
