import { expect, type Page } from '@playwright/test';
import type { SongRecord } from '@stuti/types';
import type { ProductionStack } from '../support/production-stack';
import { createTestSong } from '../support/test-song';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export async function closeSheet(page: Page) {
  await getButton(page, 'Close').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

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
