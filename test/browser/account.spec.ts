import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { SAMPLE_SONGS } from '../../dev/samples/sample-songs';
import { findTablesContaining } from '../support/database-scan';
import { goOffline } from '../support/offline';
import { createTestEmail } from '../support/sign-in';
import { createTestMember } from '../support/test-member';
import { readBrowserStorage } from './browser-storage';
import { expect, test } from './fixtures';
import { completeSignInForm, signInBrowser, submitEmailedCode } from './sign-in';

const GUEST_NOTICE = 'You’re using Stuti as a guest';

async function chooseFlats(page: Page) {
  await page.getByRole('button', { name: 'Sharps or flats' }).click();
  await page.getByRole('radio', { name: 'Flats' }).click();
}

async function confirmAction(page: Page, rowName: string, confirmName: string) {
  await page.getByRole('button', { name: rowName }).click();
  await page.getByRole('dialog').getByRole('button', { name: confirmName }).click();
}

test("signing in applies the account's interface language", async ({ page, stack }) => {
  const { user } = await createTestMember(stack, 'member', { profile: { uiLanguage: 'ta' } });
  await page.goto('/account');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await completeSignInForm(page, stack, user.email);
  await expect(page.getByRole('heading', { name: 'கணக்கு', exact: true })).toBeVisible();
});

test('a member is still signed in after a restart', async ({ page, stack }) => {
  const email = createTestEmail();
  await page.goto('/sign-in');
  await completeSignInForm(page, stack, email);
  await page.goto('/account');
  await expect(page.getByText(email)).toBeVisible();
});

test('a preference changed offline survives a restart and then syncs', async ({ page, stack }) => {
  await page.goto('/account');
  const { api } = await signInBrowser(page, stack);
  await goOffline(page);
  await chooseFlats(page);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Sharps or flats Flats' })).toBeVisible();
  await page.context().setOffline(false);
  await expect.poll(api.account.getUser).toMatchObject({ accidentalPref: 'flat' });
});

test('a member whose session ended signs in again and loses no edit', async ({ page, stack }) => {
  await page.goto('/account');
  const { user } = await signInBrowser(page, stack);
  await stack.database.query('DELETE FROM auth_sessions WHERE user_id = $1', [user.id]);
  await chooseFlats(page);
  await page.getByRole('status').getByRole('button', { name: 'Sign in' }).click();
  await submitEmailedCode(page, stack, user.email);
  const { api } = await createTestMember(stack, 'member', { email: user.email });
  await expect.poll(api.account.getUser).toMatchObject({ accidentalPref: 'flat' });
});

test('a member whose account a restore lost signs in again and loses no setlist', async ({
  page,
  stack,
}) => {
  const { api, user } = await signInBrowser(page, stack);
  const { id, name } = await api.userData.createSetlist({ name: 'Wedding rehearsal' });
  await page.goto('/account');
  await expect.poll(() => readBrowserStorage(page)).toContain(name);
  await stack.database.query('DELETE FROM users WHERE id = $1', [user.id]);
  await page.reload();
  await page.getByRole('status').getByRole('button', { name: 'Sign in' }).click();
  await submitEmailedCode(page, stack, user.email);
  const { userData } = (await createTestMember(stack, 'member', { email: user.email })).api;
  await expect.poll(() => userData.listSetlists()).toMatchObject({ items: [{ id, name }] });
});

test('signing out leaves nothing of the member in the browser', async ({ page, stack }) => {
  const { api, user } = await signInBrowser(page, stack);
  const items = [{ songId: SAMPLE_SONGS[0].id }];
  const setlist = await api.userData.createSetlist({ name: 'Wedding rehearsal', items });
  await page.goto('/account');
  await expect.poll(() => readBrowserStorage(page)).toContain(setlist.name);
  await confirmAction(page, 'Sign out', 'Sign out');
  await expect(page.getByText('You’re signed out')).toBeVisible();
  expect(await readBrowserStorage(page)).not.toMatch(
    new RegExp([user.id, user.email, setlist.name].join('|')),
  );
});

test('signing out in one tab signs out the other', async ({ context, page, stack }) => {
  await page.goto('/account');
  const { user } = await signInBrowser(page, stack);
  const otherTab = await context.newPage();
  await otherTab.goto('/account');
  await expect(otherTab.getByText(user.email)).toBeVisible();
  await confirmAction(page, 'Sign out', 'Sign out');
  await expect(otherTab.getByText(GUEST_NOTICE)).toBeVisible();
});

test('a member downloads their data as a file', async ({ page, stack }) => {
  await page.goto('/account');
  const { api, user } = await signInBrowser(page, stack);
  await api.userData.createSetlist({ name: 'Sunday' });
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download my data' }).click();
  const content = await readFile(await (await download).path(), 'utf8');
  expect(JSON.parse(content)).toMatchObject({ user, setlists: [{ name: 'Sunday' }] });
});

test('deleting the account removes the email and refuses its tokens', async ({ page, stack }) => {
  await page.goto('/account');
  const { api, user } = await signInBrowser(page, stack);
  await confirmAction(page, 'Delete my account and data', 'Delete account');
  await expect(page.getByText(GUEST_NOTICE)).toBeVisible();
  expect(await findTablesContaining(stack.database, user.email)).toEqual([]);
  await expect(api.account.getUser()).rejects.toMatchObject({ status: 401 });
});

test('a deletion on another device leaves nothing of the member in the browser', async ({
  page,
  stack,
}) => {
  const { api, user } = await signInBrowser(page, stack);
  const setlist = await api.userData.createSetlist({ name: 'Wedding rehearsal' });
  await page.goto('/account');
  await expect.poll(() => readBrowserStorage(page)).toContain(setlist.name);
  await api.account.deleteAccount();
  await page.reload();
  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await expect(page.getByText(GUEST_NOTICE)).toBeVisible();
  expect(await readBrowserStorage(page)).not.toMatch(
    new RegExp([user.id, user.email, setlist.name].join('|')),
  );
});

test("a guest erases the device's data and is welcomed again", async ({ page }) => {
  const query = 'a private search';
  await page.goto('/search');
  await page.getByRole('searchbox').fill(query);
  await page.getByRole('searchbox').press('Enter');
  await expect.poll(() => readBrowserStorage(page)).toContain(query);
  await page.goto('/account');
  await confirmAction(page, 'Erase data on this device', 'Erase');
  await expect(page).toHaveURL('/welcome');
  expect(await readBrowserStorage(page)).not.toContain(query);
});
