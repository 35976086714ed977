import { SAMPLE_SONGS } from '../../dev/samples/sample-songs';
import { expect, test } from './fixtures';
import { getButton } from './locators';
import { expectItemOrder, openStoredSetlist, SONGS } from './setlist-support';

// A laptop's browser window can be shorter than a tablet's shortest side.
test.use({ viewport: { width: 1366, height: 580 } });

test('the navigation rail stays beside a stacked screen', async ({ page }) => {
  await page.goto('/library');
  await page.getByRole('button', { name: 'Favorites' }).click();
  await expect(page.getByRole('heading', { name: 'Favorites', exact: true })).toBeVisible();
  await page.getByRole('tab', { name: 'Search' }).click();
  await expect(page.getByRole('searchbox')).toBeVisible();
});

test('the mouse wheel scrolls a list from the margin beside it', async ({ page }) => {
  await page.goto('/browse/songs');
  const songCount = page.getByRole('status').filter({ hasText: 'songs' });
  await expect(page.getByTestId('song-row').first()).toBeVisible();
  await page.mouse.move(1340, 400);
  await page.mouse.wheel(0, 600);
  await expect(songCount).not.toBeInViewport();
});

test('a song is added from the search beside a setlist', async ({ page, stack }) => {
  const song = SAMPLE_SONGS[5];
  await openStoredSetlist(page, stack);
  const panel = page.getByRole('complementary', { name: 'Add song' });
  await panel.getByRole('searchbox').fill(song.title);
  await panel.getByTestId('song-row').filter({ hasText: song.title }).click();
  await expectItemOrder(page, [...SONGS, song]);
});

test("the presenter's section chips are in view under the slide", async ({ page }) => {
  await page.goto(`/present?song=${SONGS[0].id}`);
  await expect(getButton(page, 'Chorus')).toBeInViewport({
    ratio: 1,
  });
});
