import { goOffline } from '../support/offline';
import { createTestMember } from '../support/test-member';
import { expect, test } from './fixtures';
import { SONGS, swipeLeft } from './setlist-support';
import { completeSignInForm, signInBrowser } from './sign-in';
import { getButton } from './song-support';

const [first, second, third] = SONGS;

async function addFavorite(page, song) {
  await page.goto(`/song/${song.id}`);
  await getButton(page, 'Add to favorites').click();
  await expect(getButton(page, 'Remove from favorites')).toBeVisible();
}

async function expectFirstSongOffline(page) {
  await goOffline(page);
  await page.goto('/favorites');
  await page.getByTestId('song-row').click();
  await expect(page.getByRole('button', { name: /D\/F/ }).first()).toBeVisible();
  await expect(page.getByRole('main')).toContainText(/days\s*that\s*have\s*no\s*end/);
}

test('acceptance 7: offline, a favorite opens with its full lyrics and chords', async ({
  page,
}) => {
  await addFavorite(page, first);
  await expectFirstSongOffline(page);
});

test('a favorite from another device opens offline, though it was never opened here', async ({
  page,
  stack,
}) => {
  const { api, user } = await createTestMember(stack);
  await api.userData.addFavorite(first.id);
  const songDownload = page.waitForResponse(`**/api/songs/${first.id}`);
  await signInBrowser(page, stack, { email: user.email });
  await songDownload;
  await expect(page.getByText(first.title).first()).toBeVisible();
  await expectFirstSongOffline(page);
});

test('acceptance 12: 2 guest favorites and 1 in the account make 3', async ({ page, stack }) => {
  const { api, user } = await createTestMember(stack);
  await api.userData.addFavorite(third.id);
  await addFavorite(page, first);
  await addFavorite(page, second);
  await page.goto('/sign-in');
  await completeSignInForm(page, stack, user.email);
  await expect.poll(api.userData.listFavorites).toMatchObject({ total: 3 });
  await page.goto('/favorites');
  await expect(page.getByTestId('song-row')).toHaveCount(3);
});

test('a swipe removes a favorite, and undo restores it', async ({ page }) => {
  await addFavorite(page, first);
  await page.goto('/favorites');
  await swipeLeft(page, page.getByTestId('song-row'));
  await expect(page.getByText('No favorites yet')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(page.getByTestId('song-row')).toContainText(first.title);
});
