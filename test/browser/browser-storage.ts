import { expect, type Page } from '@playwright/test';

export async function readBrowserStorage(page: Page) {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}

/** The app caches a song in the background, after it is rendered or pinned. */
export async function waitForCachedSong(page: Page, songId: string) {
  await expect.poll(() => readBrowserStorage(page)).toContain(`:song:${songId}`);
}
