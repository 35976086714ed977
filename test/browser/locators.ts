import type { Locator, Page } from '@playwright/test';

export function getButton(root: Page | Locator, name: string | RegExp) {
  return root.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Leaves out the rows of covered screens. */
export function getSongRows(page: Page, title?: string) {
  return page.getByTestId('song-row').filter({ visible: true, hasText: title });
}

export function getDuplicateNotice(page: Page) {
  return page.getByRole('status').filter({ hasText: 'This song may already exist' });
}
