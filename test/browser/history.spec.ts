import { createSongRecords } from '../support/user-data-fixtures';
import { expect, test } from './fixtures';

/** Follows a link inside the running app, which is far quicker than loading the page again. */
async function openSong(page, { id, title }) {
  await page.evaluate((path) => {
    history.replaceState(null, '', path);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `/song/${id}`);
  await expect(page).toHaveTitle(new RegExp(title));
  // A song is recorded just after it is painted, which no person could outrun.
  await page.waitForFunction(
    (songId) => Object.values(localStorage).some((value) => value.includes(songId)),
    id,
  );
}

test('acceptance 11: after 101 songs, history holds 100 and the first is gone', async ({
  page,
  stack,
}) => {
  test.slow();
  const songs = createSongRecords(101);
  await stack.addSongs(songs);
  await page.goto('/history');
  await expect(page.getByText('Songs you open appear here')).toBeVisible();
  for (const song of songs) await openSong(page, song);

  await page.goto('/history');
  const rows = page.getByTestId('song-row');
  const listedTitles = new Set();
  async function collectTitles() {
    await expect(page.getByText('Loading song')).toHaveCount(0);
    for (const title of await rows.getByText(/^Song /).allTextContents()) listedTitles.add(title);
  }
  await rows.first().hover();
  // The list draws only the rows near the viewport, so they are collected while scrolling.
  await expect(async () => {
    await collectTitles();
    await page.mouse.wheel(0, 400);
    await expect(page.getByText(songs[1].title)).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [50], timeout: 60_000 });
  await collectTitles();
  expect(listedTitles).toEqual(new Set(songs.slice(1).map(({ title }) => title)));
});
