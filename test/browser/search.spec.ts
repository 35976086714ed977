import { SAMPLE_SONGS } from '../../dev/samples/sample-songs';
import { goOffline } from '../support/offline';
import { waitForCachedSong } from './browser-storage';
import { expect, test } from './fixtures';
import { getButton, getSongRows } from './locators';
import { searchSongs } from './song-support';

const ENGLISH_TITLE = 'Shepherd of the Quiet Hills';

test('a Latin spelling highlights the native words', async ({ page }) => {
  await searchSongs(page, 'imaigal moodamal');

  await expect(getSongRows(page).first().getByTestId('highlight')).toHaveText('இமைகள் மூடாமல்');
});

test('the prompt on Home opens Search, ready for typing', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: /^Find a song/ }).click();

  await expect(page.getByRole('searchbox')).toBeFocused();
});

test('a one-digit hymn number in any digits is searched on submit', async ({ page }) => {
  await searchSongs(page, '౧');
  await page.keyboard.press('Enter');

  await expect(getSongRows(page).filter({ hasText: ENGLISH_TITLE })).toContainText(
    'Stuti Sample Hymnal',
  );
});

test('the URL restores the query and the scope', async ({ page }) => {
  const text = 'quiet hills & 100% #1?';
  await searchSongs(page, text);
  await getButton(page, 'Title').click();
  await expect(page).toHaveURL(/scope=title/);
  await page.reload();

  await expect(page.getByRole('searchbox')).toHaveValue(text);
  await expect(getButton(page, 'Title')).toHaveAttribute('aria-pressed', 'true');
});

test('the results are still there after going back from a song', async ({ page }) => {
  await searchSongs(page, 'quiet hills');
  await getSongRows(page).first().click();
  await expect(page).toHaveURL(/\/song\//);
  await page.goBack();

  await expect(page.getByRole('searchbox')).toHaveValue('quiet hills');
  await expect(getSongRows(page).first()).toContainText(ENGLISH_TITLE);
});

test('a search with no results can be suggested as a song', async ({ page }) => {
  await searchSongs(page, 'zzqx wvvk');
  await expect(page.getByRole('heading', { name: 'No songs found' })).toBeVisible();
  await getButton(page, 'Suggest this song').click();

  await expect(page).toHaveURL(
    (url) => url.pathname === '/suggest' && url.searchParams.get('title') === 'zzqx wvvk',
  );
});

test('a newer search cancels a request that has no response yet', async ({ page }) => {
  const isSlowSearch = (request) => request.url().includes('q=lanterns');
  await page.route(/\/api\/songs\?.*q=lanterns/, () => undefined);
  const slowRequest = page.waitForRequest(isSlowSearch);
  await searchSongs(page, 'lanterns');
  await slowRequest;

  const cancellation = page.waitForEvent('requestfailed', isSlowSearch);
  await page.getByRole('searchbox').fill('quiet hills');
  await cancellation;

  await expect(getSongRows(page).first()).toContainText(ENGLISH_TITLE);
});

test('a settled search replaces the fragment typed before it', async ({ page }) => {
  await page.clock.install();
  await searchSongs(page, 'quiet');
  await expect(getSongRows(page).first()).toBeVisible();
  await page.clock.runFor(1000);
  await page.getByRole('searchbox').fill('quiet hills');
  await page.keyboard.press('Enter');
  await getButton(page, 'Clear search').click();

  await expect(page.getByRole('region', { name: 'Recent searches' }).getByText(/quiet/)).toHaveText(
    ['quiet hills'],
  );
});

test('a search that a language filter empties can be widened', async ({ page }) => {
  await searchSongs(page, 'quiet hills');
  await getButton(page, 'Language').click();
  await page.getByRole('radio', { name: 'Telugu' }).click();
  await expect(page.getByText('A filter may be hiding it.')).toBeVisible();
  await getButton(page, 'Search without filters').click();

  await expect(getSongRows(page).first()).toContainText(ENGLISH_TITLE);
});

test('offline, search covers the titles of opened songs and says so', async ({ page }) => {
  await searchSongs(page, 'quiet hills');
  await getSongRows(page).first().click();
  await expect(page.getByRole('heading', { name: ENGLISH_TITLE })).toBeVisible();
  await waitForCachedSong(page, SAMPLE_SONGS[0].id);
  await goOffline(page);
  await page.goBack();
  await page.getByRole('searchbox').fill('shepherd of');

  await expect(page.getByText('Offline – limited results')).toBeVisible();
  await expect(getSongRows(page)).toContainText([ENGLISH_TITLE]);
});

test.describe('with Hindi as the song language', () => {
  test.use({ preferences: { songLanguages: ['hi'] } });

  test('a song in another language is still found', async ({ page }) => {
    await searchSongs(page, 'quiet hills');

    await expect(getSongRows(page).first()).toContainText(ENGLISH_TITLE);
  });
});

test.describe('with Latin letters as the script', () => {
  test.use({ preferences: { lyricScript: 'latin' } });

  test('titles and highlights are romanized', async ({ page }) => {
    await searchSongs(page, 'இமைகள் மூடாமல்');

    await expect(getSongRows(page).first()).toContainText('Vidiyum velaiyil paaduven');
    await expect(getSongRows(page).first().getByTestId('highlight')).toHaveText(
      'imaigal moodaamal',
    );
  });
});
