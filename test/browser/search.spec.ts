import { goOffline } from '../support/offline';
import { expect, test } from './fixtures';

const ENGLISH_TITLE = 'Shepherd of the Quiet Hills';
const TAMIL_TITLE = 'விடியும் வேளையில் பாடுவேன்';

const getRows = (page) => page.getByTestId('song-row').filter({ visible: true });
const getButton = (page, name) => page.getByRole('button', { name, exact: true });

async function searchFor(page, text) {
  await page.goto('/search');
  await page.getByRole('searchbox').fill(text);
}

test('acceptance 2: a Tamil lyric phrase lists its song with a highlighted snippet', async ({
  page,
}) => {
  await searchFor(page, 'இமைகள் மூடாமல்');

  await expect(getRows(page).first()).toContainText(TAMIL_TITLE);
  await expect(getRows(page).first().getByTestId('highlight')).toHaveText('இமைகள் மூடாமல்');
});

test('a Latin spelling highlights the native words', async ({ page }) => {
  await searchFor(page, 'imaigal moodamal');

  await expect(getRows(page).first().getByTestId('highlight')).toHaveText('இமைகள் மூடாமல்');
});

test('the prompt on Home opens Search, ready for typing', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: /^Find a song/ }).click();

  await expect(page.getByRole('searchbox')).toBeFocused();
});

test('a one-digit hymn number in any digits is searched on submit', async ({ page }) => {
  await searchFor(page, '౧');
  await page.keyboard.press('Enter');

  await expect(getRows(page).filter({ hasText: ENGLISH_TITLE })).toContainText(
    'Stuti Sample Hymnal',
  );
});

test('the address restores the query and the scope', async ({ page }) => {
  const text = 'quiet hills & 100% #1?';
  await searchFor(page, text);
  await getButton(page, 'Title').click();
  await expect(page).toHaveURL(/scope=title/);
  await page.reload();

  await expect(page.getByRole('searchbox')).toHaveValue(text);
  await expect(getButton(page, 'Title')).toHaveAttribute('aria-pressed', 'true');
});

test('the results are still there after going back from a song', async ({ page }) => {
  await searchFor(page, 'quiet hills');
  await getRows(page).first().click();
  await expect(page).toHaveURL(/\/song\//);
  await page.goBack();

  await expect(page.getByRole('searchbox')).toHaveValue('quiet hills');
  await expect(getRows(page).first()).toContainText(ENGLISH_TITLE);
});

test('a search with no results can be suggested as a song', async ({ page }) => {
  await searchFor(page, 'zzqx wvvk');
  await expect(page.getByRole('heading', { name: 'No songs found' })).toBeVisible();
  await getButton(page, 'Suggest this song').click();

  await expect(page).toHaveURL(
    (url) => url.pathname === '/suggest' && url.searchParams.get('title') === 'zzqx wvvk',
  );
});

test('a newer search cancels a request that has not been answered', async ({ page }) => {
  const isSlowSearch = (request) => request.url().includes('q=lanterns');
  await page.route(/\/api\/songs\?.*q=lanterns/, () => undefined);
  const slowRequest = page.waitForRequest(isSlowSearch);
  await searchFor(page, 'lanterns');
  await slowRequest;

  const cancellation = page.waitForEvent('requestfailed', isSlowSearch);
  await page.getByRole('searchbox').fill('quiet hills');
  await cancellation;

  await expect(getRows(page).first()).toContainText(ENGLISH_TITLE);
});

test('a settled search replaces the fragment typed before it', async ({ page }) => {
  await page.clock.install();
  await searchFor(page, 'quiet');
  await expect(getRows(page).first()).toBeVisible();
  await page.clock.runFor(1000);
  await page.getByRole('searchbox').fill('quiet hills');
  await page.keyboard.press('Enter');
  await getButton(page, 'Clear search').click();

  await expect(page.getByRole('region', { name: 'Recent searches' }).getByText(/quiet/)).toHaveText(
    ['quiet hills'],
  );
});

test('a search that a language filter empties can be widened', async ({ page }) => {
  await searchFor(page, 'quiet hills');
  await getButton(page, 'Language').click();
  await page.getByRole('radio', { name: 'Telugu' }).click();
  await expect(page.getByText('A filter may be hiding it.')).toBeVisible();
  await getButton(page, 'Search without filters').click();

  await expect(getRows(page).first()).toContainText(ENGLISH_TITLE);
});

test('offline, search covers the titles of opened songs and says so', async ({ page }) => {
  await searchFor(page, 'quiet hills');
  await getRows(page).first().click();
  await expect(page.getByRole('heading', { name: ENGLISH_TITLE })).toBeVisible();
  await goOffline(page);
  await page.goBack();
  await page.getByRole('searchbox').fill('shepherd of');

  await expect(page.getByText('Offline – limited results')).toBeVisible();
  await expect(getRows(page)).toContainText([ENGLISH_TITLE]);
});

test.describe('with Hindi as the song language', () => {
  test.use({ preferences: { songLanguages: ['hi'] } });

  test('a song in another language is still found', async ({ page }) => {
    await searchFor(page, 'quiet hills');

    await expect(getRows(page).first()).toContainText(ENGLISH_TITLE);
  });
});

test.describe('with Latin letters as the script', () => {
  test.use({ preferences: { lyricScript: 'latin' } });

  test('titles and highlights are romanized', async ({ page }) => {
    await searchFor(page, 'இமைகள் மூடாமல்');

    await expect(getRows(page).first()).toContainText('Vidiyum velaiyil paaduven');
    await expect(getRows(page).first().getByTestId('highlight')).toHaveText('imaigal moodaamal');
  });
});
