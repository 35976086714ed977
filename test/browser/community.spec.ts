import { SAMPLE_SONGS } from '../../dev/samples/sample-songs';
import { createTestEmail } from '../support/sign-in';
import { createTestMember } from '../support/test-member';
import { expect, test } from './fixtures';
import { getButton } from './locators';
import { completeSignInForm, signInBrowser } from './sign-in';

const [SONG] = SAMPLE_SONGS;
const ITEMS = [{ songId: SONG.id, keyOverride: 'A' }];
const EMPTY_STORAGE = { cookies: [], origins: [] };

async function createLinkedSetlist(stack) {
  const { api } = await createTestMember(stack);
  const { id } = await api.userData.createSetlist({ name: 'Band night', items: ITEMS });
  const { token } = await api.community.createLink(id);
  return { api, id, path: `/shared/${token}` };
}

test('a guest who presses Copy signs in, and the copy completes', async ({ page, stack }) => {
  const { api } = await createTestMember(stack);
  const source = await api.userData.createSetlist({
    name: 'Easter',
    visibility: 'public',
    items: ITEMS,
  });
  await page.goto(`/community/${source.id}`);
  await page.getByRole('button', { name: 'Copy to my setlists' }).click();
  await completeSignInForm(page, stack, createTestEmail());
  await expect(page).toHaveURL(/\/setlist\//);
  await expect(page.getByText(SONG.title).filter({ visible: true })).toBeVisible();
  expect((await api.userData.getSetlist(source.id)).copyCount).toBe(1);
});

test('a private link shows a new visitor the current setlist until it is turned off', async ({
  browser,
  page,
  stack,
}) => {
  const { api } = await signInBrowser(page, stack);
  const { id } = await api.userData.createSetlist({ name: 'Band night', items: ITEMS });
  await page.goto(`/setlist/${id}`);
  await getButton(page, 'Share').click();
  await page.getByRole('button', { name: 'Create link' }).click();
  const url = await page.getByText(/^http\S+$/).innerText();

  const visitorPage = await browser.newPage({ storageState: EMPTY_STORAGE });
  await visitorPage.goto(url);
  await expect(visitorPage.getByRole('button', { name: `${SONG.title} Key A` })).toBeVisible();

  await api.userData.updateSetlist(id, { items: [{ songId: SONG.id, keyOverride: 'Bb' }] });
  await visitorPage.reload();
  await expect(visitorPage.getByRole('button', { name: `${SONG.title} Key B♭` })).toBeVisible();

  await page.getByRole('button', { name: 'Turn off link' }).click();
  await getButton(page, 'Turn off').click();
  await expect(page.getByRole('button', { name: 'Create link' })).toBeVisible();
  await visitorPage.reload();
  await expect(visitorPage.getByText('This link no longer works.')).toBeVisible();
  await visitorPage.close();
});

test("a song of a private link opens in the setlist's key", async ({ page, stack }) => {
  const { path } = await createLinkedSetlist(stack);
  await page.goto(path);
  await page.getByRole('button', { name: SONG.title }).click();
  await expect(page.getByText(/^E\/G[#♯]$/).first()).toBeVisible();
});

test('an open private link shows a changed key without a reload', async ({ page, stack }) => {
  const { api, id, path } = await createLinkedSetlist(stack);
  await page.clock.install();
  await page.goto(path);
  await expect(page.getByRole('img', { name: 'Key A' })).toBeVisible();
  await api.userData.updateSetlist(id, { items: [{ songId: SONG.id, keyOverride: 'C' }] });
  await page.clock.fastForward('00:20');
  await expect(page.getByRole('img', { name: 'Key C' })).toBeVisible();
});
