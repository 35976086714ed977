import { createTestMember } from '../support/test-member';
import { expect, test } from './fixtures';
import { getButton } from './locators';
import { SONGS } from './setlist-support';
import { signInBrowser } from './sign-in';
import { addFavorite, expectFavoriteOffline } from './song-support';
import { swipeLeft } from './user-actions';

const [first] = SONGS;

test('a favorite from another device opens offline, though it was never opened here', async ({
  page,
  stack,
}) => {
  const { api, user } = await createTestMember(stack);
  await api.userData.addFavorite(first.id);
  await signInBrowser(page, stack, { email: user.email });

  await expectFavoriteOffline(page);
});

test('a swipe removes a favorite, and undo restores it', async ({ page }) => {
  await addFavorite(page, first);
  await page.goto('/favorites');
  await swipeLeft(page.getByTestId('song-row'));
  await expect(page.getByText('No favorites yet')).toBeVisible();
  await getButton(page, 'Undo').click();
  await expect(page.getByTestId('song-row')).toContainText(first.title);
});
