import { SAMPLE_SONGS } from '../../dev/samples/sample-songs';
import { goOffline } from '../support/offline';
import { waitForCachedSong } from './browser-storage';
import { expect, test } from './fixtures';
import { getButton } from './locators';
import { signInBrowser } from './sign-in';

test('a language chip narrows the category that a tile opens', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Telugu').click();
  await page.getByRole('button', { name: 'Christmas 1 song' }).click();

  await expect(page.getByRole('button', { name: 'Remove filter Telugu' })).toBeVisible();
  await expect(page.getByTestId('song-row')).toHaveText(/పాకలో పూసెను/);
});

test('a recent song is listed after a reload with no connection', async ({ page }) => {
  const [{ id, title }] = SAMPLE_SONGS;
  const recentSongs = page.getByRole('region', { name: 'Recently opened' });
  await page.goto(`/song/${id}`);
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
  await waitForCachedSong(page, id);
  await getButton(page, 'Back').click();
  await expect(recentSongs).toContainText(title);
  await goOffline(page);
  await page.reload();

  await expect(recentSongs).toContainText(title);
});

test('the next service opens its setlist', async ({ page, stack }) => {
  const { api } = await signInBrowser(page, stack);
  const serviceDate = `${new Date().getFullYear() + 1}-06-01`;
  const { id } = await api.userData.createSetlist({ name: 'Youth Sunday', serviceDate });
  await page.reload();
  await page.getByRole('region', { name: 'Next service' }).getByText('Youth Sunday').click();

  await expect(page).toHaveURL(`/setlist/${id}`);
});
