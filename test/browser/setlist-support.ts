import { expect, type Page } from '@playwright/test';
import { SAMPLE_SONGS } from '../../dev/samples/sample-songs';
import { getButton } from './locators';
import { signInBrowser } from './sign-in';

export const SONGS = SAMPLE_SONGS.slice(0, 3);

/** Signs in, stores the setlist "Sunday" with `SONGS`, and opens its editor. */
export async function openStoredSetlist(page: Page, stack, fields = {}) {
  const { api, user } = await signInBrowser(page, stack);
  const items = SONGS.map(({ id }) => ({ songId: id }));
  const { id, name } = await api.userData.createSetlist({ name: 'Sunday', items, ...fields });
  await page.goto(`/setlist/${id}`);
  await expect(page.getByRole('heading', { name })).toBeVisible();
  return { id, user, api: api.userData, getStoredSetlist: () => api.userData.getSetlist(id) };
}

export async function createSetlist(page: Page, name: string) {
  await getButton(page, 'New setlist').click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await getButton(page, 'Create').click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

export async function addSong(page: Page, title: string) {
  await getButton(page, 'Add song').click();
  const picker = page.getByRole('dialog');
  await picker.getByLabel('Search songs').fill(title);
  await picker.getByTestId('song-row').filter({ hasText: title }).first().click();
  await expect(picker).toBeHidden();
}

export async function expectItemOrder(page: Page, songs: { title: string }[]) {
  const titlePatterns = songs.map(({ title }) => new RegExp(title));
  await expect(page.getByTestId('setlist-item')).toHaveText(titlePatterns);
}
