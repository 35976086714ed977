import { expect, type Page } from '@playwright/test';
import type { SongRecord } from '@stuti/types';
import { SAMPLE_SONGS } from '../../dev/samples/sample-songs';
import { goOffline } from '../support/offline';
import type { ProductionStack } from '../support/production-stack';
import { createTestSong } from '../support/test-song';
import { waitForCachedSong } from './browser-storage';
import { getButton, getSongRows } from './locators';

/** Publishes a song, by default in G, and opens it. */
export async function openNewSong(page: Page, stack: ProductionStack, record: Partial<SongRecord>) {
  const songId = await createTestSong(stack.database, record);
  await page.goto(`/song/${songId}`);
  await expect(getButton(page, 'Present')).toBeVisible();
  return songId;
}

export function createVerses(verseCount: number, line: string) {
  return Array.from(
    { length: verseCount },
    (_, index) => `{verse ${index + 1}}\n${`${line}\n`.repeat(4)}`,
  ).join('');
}

export async function searchSongs(page, text) {
  await page.goto('/search');
  await page.getByRole('searchbox').fill(text);
}

export async function expectSongs(page, songs) {
  await expect(getSongRows(page)).toHaveCount(songs.length);
  for (const { title } of songs) await expect(getSongRows(page, title)).toBeVisible();
}

export async function addFavorite(page, song) {
  await page.goto(`/song/${song.id}`);
  await getButton(page, 'Add to favorites').click();
  await expect(getButton(page, 'Remove from favorites')).toBeVisible();
}

/** The first sample song must be the only favorite. */
export async function expectFavoriteOffline(page: Page) {
  await waitForCachedSong(page, SAMPLE_SONGS[0].id);
  await goOffline(page);
  await page.goto('/favorites');
  await page.getByTestId('song-row').click();
  await expect(page.getByRole('button', { name: /D\/F/ }).first()).toBeVisible();
  await expect(page.getByRole('main')).toContainText(/days\s*that\s*have\s*no\s*end/);
}

/** Follows a link inside the running app, which is far quicker than loading the page again. */
export async function navigateToSong(page, { id, title }) {
  await page.evaluate((path) => {
    history.replaceState(null, '', path);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `/song/${id}`);
  await expect(page).toHaveTitle(new RegExp(title));
  // A song is recorded just after its first paint.
  await page.waitForFunction(
    (songId) => Object.values(localStorage).some((value) => value.includes(songId)),
    id,
  );
}
