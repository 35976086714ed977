import { SAMPLE_SONGS } from '../../dev/samples/sample-songs';
import { goOffline } from '../support/offline';
import { createTestSongRecord } from '../support/test-song';
import { expect, test } from './fixtures';
import { getButton, getSongRows } from './locators';
import { getLyrics } from './projector-fixtures';
import { signInBrowser } from './sign-in';
import { searchSongs } from './song-support';

const SONG = createTestSongRecord({
  language: 'te',
  title: 'వేకువ వెలుగు',
  body: '{verse 1}\n[G]వేకువ వెలుగు విరిసెను\n[D]కొండల మీద కురిసెను',
});
const LATIN_LYRIC = 'kondala meedha kurisenu';

async function downloadLanguage(page, name) {
  await page.goto('/downloads');
  await getButton(page, `Download ${name}`).click();
  await expect(page.getByRole('group', { name })).toContainText('Ready offline');
}

test.beforeEach(({ stack }) => stack.addSongs([SONG]));

test('a downloaded song is found by a Latin lyric, added to a setlist and presented offline', async ({
  page,
  stack,
}) => {
  await signInBrowser(page, stack);
  await downloadLanguage(page, 'Telugu');
  await goOffline(page);

  await searchSongs(page, LATIN_LYRIC);
  await expect(page.getByTestId('highlight')).toHaveText('కొండల మీద కురిసెను');
  await getSongRows(page, SONG.title).click();
  await getButton(page, 'Add to setlist').click();
  await getButton(page, 'New setlist').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Sunday');
  await getButton(page, 'Create and add').click();
  await getButton(page, 'Open').click();
  await expect(page.getByRole('heading', { name: 'Sunday' })).toBeVisible();
  await getButton(page, 'Present').click();
  await page.getByRole('tab', { name: 'Both' }).click();

  await expect(getLyrics(page)).toContainText(/వేకువ వెలుగు[\s\S]*velugu/);
});

test('categories browse offline in a downloaded language', async ({ page }) => {
  await downloadLanguage(page, 'English');
  await goOffline(page);
  await page.goto('/browse');
  await page.getByRole('button', { name: /^Christmas/ }).click();

  await expect(getSongRows(page, SAMPLE_SONGS[1].title)).toBeVisible();
});

test('a second tab searches downloads, before and after the first tab closes', async ({
  page,
  context,
}) => {
  await downloadLanguage(page, 'Telugu');
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await goOffline(page);
  await searchSongs(secondPage, LATIN_LYRIC);
  await expect(getSongRows(secondPage, SONG.title)).toBeVisible();

  await page.close();
  await secondPage.getByRole('searchbox').fill('velugu virisenu');

  await expect(secondPage.getByTestId('highlight')).toHaveText('వెలుగు విరిసెను');
});

test('a hidden song leaves the download when the app next starts', async ({ page, stack }) => {
  const songs = [1, 2].map(() => createTestSongRecord({ language: 'ml' }));
  await stack.addSongs(songs);
  await downloadLanguage(page, 'Malayalam');
  await stack.database.query(
    `UPDATE songs SET status = 'hidden' WHERE language = 'ml' AND id <> $1`,
    [songs[0].id],
  );
  await page.reload();

  await expect(
    page.getByRole('group', { name: 'Malayalam' }).getByText('1 song', { exact: true }),
  ).toBeVisible();
});

test('a removed language gives limited results again', async ({ page }) => {
  await downloadLanguage(page, 'Telugu');
  await getButton(page, 'Remove Telugu').click();
  await getButton(page, 'Remove').click();
  await expect(getButton(page, 'Download Telugu')).toBeVisible();
  await goOffline(page);
  await searchSongs(page, LATIN_LYRIC);

  await expect(page.getByText('Offline – limited results')).toBeVisible();
});
