import { millisecondsInDay } from 'date-fns/constants';
import { goOffline } from '../support/offline';
import { createStorageState } from '../support/storage-state';
import { waitForCachedSong } from './browser-storage';
import { test as base, expect } from './fixtures';
import { getButton } from './locators';
import {
  addSong,
  createSetlist,
  expectItemOrder,
  openStoredSetlist,
  SONGS,
} from './setlist-support';
import { signInBrowser, submitEmailedCode } from './sign-in';
import { closeSheet } from './user-actions';

const [first, second] = SONGS;

const test = base.extend({
  async tablet({ browser, stack }, provide) {
    const context = await browser.newContext({ storageState: createStorageState(stack.url) });
    await provide(await context.newPage());
    await context.close();
  },
});

async function fillDetail(page, fieldName, text) {
  await getButton(page, 'Edit details').click();
  await page.getByRole('textbox', { name: fieldName }).fill(text);
  await closeSheet(page);
}

test('a device that was idle for 60 days only downloads', async ({ page, stack }) => {
  const { api, id, getStoredSetlist } = await openStoredSetlist(page, stack);
  await expect.poll(api.listHistory).toMatchObject({ total: 1 });
  await page.goto('about:blank');
  const freshSetlist = await api.updateSetlist(id, {
    name: 'Easter',
    items: [{ songId: second.id }],
  });
  await page.clock.setSystemTime(Date.now() + 60 * millisecondsInDay);
  await page.goto('/setlists');
  await expect(page.getByTestId('setlist-card')).toHaveText([/Easter1 song/]);
  await expect(getButton(page, 'Everything is synced')).toBeVisible();
  expect(await getStoredSetlist()).toEqual(freshSetlist);
});

test('a song added offline and a later rename on another device both survive', async ({
  page,
  tablet,
  stack,
}) => {
  const { api, id, user, getStoredSetlist } = await openStoredSetlist(page, stack, {
    items: [{ songId: first.id }],
  });
  await api.addFavorite(second.id);
  await page.goto('/favorites');
  await expect(page.getByTestId('song-row')).toBeVisible();
  for (const song of [first, second]) await waitForCachedSong(page, song.id);
  await goOffline(page);
  await page.goto(`/setlist/${id}`);
  await addSong(page, second.title);
  await expect(page.getByText('1 change not synced yet')).toBeVisible();

  await signInBrowser(tablet, stack, { email: user.email });
  await tablet.goto(`/setlist/${id}`);
  await fillDetail(tablet, 'Name', 'Easter');
  await expect.poll(getStoredSetlist).toMatchObject({ name: 'Easter' });

  await page.context().setOffline(false);
  await expect(page.getByRole('heading', { name: 'Easter' })).toBeVisible();
  await expect(getButton(page, 'Everything is synced')).toBeVisible();
  await tablet.reload();
  await expectItemOrder(tablet, [first, second]);
});

test('a deleted setlist and favorite are gone from both devices', async ({
  page,
  tablet,
  stack,
}) => {
  const { api, user } = await openStoredSetlist(page, stack);
  await api.addFavorite(first.id);
  await signInBrowser(tablet, stack, { email: user.email });
  await tablet.goto('/favorites');
  await page.goto('/favorites');
  await expect(tablet.getByTestId('song-row')).toBeVisible();
  await expect(page.getByTestId('song-row')).toBeVisible();

  await goOffline(page);
  await getButton(page, `Remove ${first.title} from favorites`).click();
  await page.goto('/setlists');
  await getButton(page, 'Delete Sunday').click();
  await getButton(page, 'Delete').click();
  await Promise.all([tablet.waitForResponse('**/api/sync'), tablet.reload()]);
  await page.context().setOffline(false);
  await expect(getButton(page, 'Everything is synced')).toBeVisible();

  for (const device of [tablet, page]) {
    await device.goto('/favorites');
    await expect(device.getByText('No favorites yet')).toBeVisible();
    await device.goto('/setlists');
    await expect(device.getByText('Plan your first service')).toBeVisible();
  }
});

for (const [description, response] of [
  [
    'a 500',
    { status: 500, json: { error: { code: 'internal', message: 'Internal server error.' } } },
  ],
  [
    'a truncated list',
    { contentType: 'application/json', body: '{"cursor":9999999999999,"setlists":[{"id":' },
  ],
]) {
  test(`${description} keeps the cached setlists and offers a retry`, async ({ page, stack }) => {
    const { api } = await signInBrowser(page, stack);
    for (const name of ['Friday', 'Saturday', 'Sunday']) await api.userData.createSetlist({ name });
    await page.goto('/setlists');
    await expect(page.getByTestId('setlist-card')).toHaveCount(3);
    await page.route('**/api/sync', (route) => route.fulfill(response));
    await page.reload();
    await expect(getButton(page.getByRole('alert'), 'Try again')).toBeVisible();
    await expect(page.getByTestId('setlist-card')).toHaveCount(3);
  });
}

test('a setlist made offline survives a restart and an expired session, and uploads once', async ({
  page,
  stack,
}) => {
  const { user } = await signInBrowser(page, stack);
  await goOffline(page);
  await page.goto('/setlists');
  await createSetlist(page, 'Village visit');
  await page.goto('about:blank');
  await stack.database.query('DELETE FROM auth_sessions WHERE user_id = $1', [user.id]);

  await page.context().setOffline(false);
  await page.goto('/setlists');
  await expect(page.getByTestId('setlist-card')).toHaveText([/Village visit.*Not synced/]);
  await getButton(page, 'Sign in').click();
  await submitEmailedCode(page, stack, user.email);
  await expect(getButton(page, 'Everything is synced')).toBeVisible();
  const { rows } = await stack.database.query('SELECT name FROM setlists WHERE owner_id = $1', [
    user.id,
  ]);
  expect(rows).toEqual([{ name: 'Village visit' }]);
});

test('an offline edit from a closed tab is sent by the tab that stays open', async ({
  page,
  context,
  stack,
}) => {
  const { getStoredSetlist } = await openStoredSetlist(page, stack);
  await goOffline(page);
  const secondTab = await context.newPage();
  await secondTab.goto(page.url());
  await fillDetail(secondTab, 'Notes', 'Sunrise');
  await secondTab.close();
  await fillDetail(page, 'Name', 'Easter');
  await context.setOffline(false);
  await expect.poll(getStoredSetlist).toMatchObject({ name: 'Easter', notes: 'Sunrise' });
});

test('a refused edit is shown with its text and the reason', async ({ page, stack }) => {
  const { api, id } = await openStoredSetlist(page, stack);
  await goOffline(page);
  await api.deleteSetlist(id);
  await fillDetail(page, 'Notes', 'Bring the capo');
  await page.context().setOffline(false);
  await expect(page.getByText('This setlist was deleted')).toBeVisible();
  await getButton(page, 'View').click();
  await expect(page.getByText('Bring the capo')).toBeVisible();
  await expect(page.getByText('The setlist was deleted on another device.')).toBeVisible();
});

test('full storage is reported', async ({ page }) => {
  await page.goto(`/song/${first.id}`);
  await expect(getButton(page, 'Add to favorites')).toBeVisible();
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Storage quota exceeded.', 'QuotaExceededError');
    };
  });
  await getButton(page, 'Add to favorites').click();
  await expect(page.getByText('This device couldn’t store your latest changes')).toBeVisible();
});
