import type { BrowserContext, Page } from '@playwright/test';
import { SAMPLE_SONGS } from '../../dev/samples/sample-songs';
import { expect, test as base } from './fixtures';
import { getButton } from './locators';

export const [SHEPHERD_SONG, LANTERNS_SONG] = SAMPLE_SONGS;
export const TELUGU_SONG = SAMPLE_SONGS.find(({ language }) => language === 'te')!;

/** `openDevice` opens a URL in another browser that has never run the app. */
export const test = base.extend<{ openDevice: (path: string, options?: object) => Promise<Page> }>({
  openDevice: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (path, options) => {
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [] },
        viewport: { width: 1280, height: 720 },
        serviceWorkers: 'block',
        ...options,
      });
      contexts.push(context);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export const getLyrics = (page: Page) => page.getByTestId('slide-lyrics');
export const getStatus = (page: Page, name: string) =>
  page.getByRole('status', { name, exact: true });

export async function readSessionCode(presenter: Page) {
  await expect(getStatus(presenter, 'Live')).toBeVisible();
  return presenter
    .getByRole('group', { name: 'Session code' })
    .getByText(/^[2-9A-Z]{6}$/)
    .innerText();
}

/** Clicks one of a display's controls, which hide a few seconds after the mouse stops. */
export async function clickStageControl(page: Page, name: string) {
  await expect(async () => {
    await getButton(page, 'Show controls').click();
    await getButton(page, name).click({ timeout: 3000 });
  }).toPass();
}
