import { expect, test } from './fixtures';
import { getButton, getDuplicateNotice, getField } from './locators';
import { signInBrowser } from './sign-in';

test('a Tamil song is recognized by its title in Latin letters', async ({ page }) => {
  await page.goto('/suggest?title=vidiyum velaiyil paaduven');
  await expect(
    getDuplicateNotice(page).getByRole('link', { name: 'விடியும் வேளையில் பாடுவேன்' }),
  ).toBeVisible();
});

test('a failed search becomes a pending suggestion', async ({ page, stack }) => {
  await signInBrowser(page, stack);
  await page.goto('/search?q=Xylophone Jubilee');
  await getButton(page, 'Suggest this song').click();
  await getButton(page, 'Send suggestion').click();
  await expect(page).toHaveURL('/submissions');
  await expect(page.getByRole('group', { name: 'Xylophone Jubilee' })).toContainText('Pending');
});

test('the eleventh suggestion shows the daily limit and keeps its text', async ({
  page,
  stack,
}) => {
  const { api } = await signInBrowser(page, stack);
  for (let count = 0; count < 10; count++)
    await api.submissions.createSuggestion({ title: 'Song' });
  await page.goto('/suggest');
  await getField(page, 'Title').fill('One too many');
  await getButton(page, 'Send suggestion').click();
  await expect(page.getByRole('alert')).toContainText('daily limit of 10 suggestions');
  await page.reload();
  await expect(getField(page, 'Title')).toHaveValue('One too many');
});
