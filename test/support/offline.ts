import type { Page } from '@playwright/test';

/** Waits until the service worker has stored the app, then disconnects the browser context. */
export async function goOffline(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null, null, {
    timeout: 60_000,
  });
  await page.context().setOffline(true);
}
