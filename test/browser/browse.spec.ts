import { SAMPLE_SONGS } from '../../dev/samples/sample-songs';
import { expect, test } from './fixtures';
import { getButton, getSongRows } from './locators';
import { expectSongs } from './song-support';

const christmasSongs = SAMPLE_SONGS.filter(({ topics }) => topics.includes('Christmas'));

/** Adds a hymn book whose titles sort in the opposite order to its numbers. */
async function addHymnBook(stack, name, songCount, fields = {}) {
  await stack.addSongs(
    Array.from({ length: songCount }, (_, index) => ({
      title: `${name} ${999 - index}`,
      language: 'es',
      body: `{verse 1}\nCanto ${index}`,
      books: [{ name, number: String(index + 1) }],
      ...fields,
    })),
  );
  return `/browse/songs?${new URLSearchParams({ book: name })}`;
}

test('removing one filter keeps the others', async ({ page }) => {
  await page.goto('/browse/songs?facet=christmas,children&key=D');
  await expect(page.getByRole('heading', { name: 'No songs found' })).toBeVisible();
  await page.getByRole('button', { name: 'Remove filter Key D' }).click();

  await expectSongs(
    page,
    christmasSongs.filter(({ topics }) => topics.includes('Children')),
  );
  await expect(page).not.toHaveURL(/key=/);
});

test('a sharp key and a punctuated book name survive a reload', async ({ page, stack }) => {
  await page.goto(
    await addHymnBook(stack, 'Salmos, Himnos & Cantos (1908)', 1, { originalKey: 'F#m' }),
  );
  await getButton(page, 'Key').click();
  await page.getByRole('button', { name: /^F♯m ·/ }).click();
  await expect(page).toHaveURL(/key=/);
  await page.reload();

  await expect(page.getByRole('button', { name: 'Remove filter Key F♯m' })).toBeVisible();
  await expect(getSongRows(page)).toHaveCount(1);
});

test('a hymn book is in number order', async ({ page, stack }) => {
  await page.goto(await addHymnBook(stack, 'Himnario', 2));

  await expect(getSongRows(page)).toContainText(['Himnario 999', 'Himnario 998']);
});

test('a list can be sorted by title', async ({ page, stack }) => {
  await page.goto(await addHymnBook(stack, 'Coros', 2));
  await page.getByRole('button', { name: /^Sort by/ }).click();
  await page.getByRole('radio', { name: 'Title A–Z' }).click();

  await expect(getSongRows(page)).toContainText(['Coros 998', 'Coros 999']);
});

test('scrolling past 30 songs loads the next page', async ({ page, stack }) => {
  await page.goto(await addHymnBook(stack, 'Cantoral', 31));
  await getSongRows(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('Cantoral 969')).toBeVisible({ timeout: 1000 });
  }).toPass();
});

test('a list keeps its position while a song covers it', async ({ page, stack }) => {
  await page.goto(await addHymnBook(stack, 'Alabanzas', 90));
  const row = getSongRows(page).filter({ hasText: 'Alabanzas 982' });
  await getSongRows(page).first().hover();
  await page.mouse.wheel(0, 1100);
  await row.click();
  await expect(page.getByRole('heading', { name: 'Alabanzas 982' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(row).toBeInViewport();
});
