import { expect, type Page } from '@playwright/test';
import type { Role } from '@stuti/types';
import type { ProductionStack } from '../support/production-stack';
import { createTestMember } from '../support/test-member';

async function readDeviceProfile(page: Page) {
  const json = await page.evaluate(() => localStorage.getItem('stuti:device:preferences'));
  const { uiLanguage, songLanguages, accidentalPref } = JSON.parse(json ?? '{}').state ?? {};
  return { uiLanguage, preferredLanguages: songLanguages, accidentalPref };
}

/** Stores a real session in the browser, then loads the current page again, or Home. */
export async function signInBrowser(
  page: Page,
  stack: ProductionStack,
  { email, role }: { email?: string; role?: Role } = {},
) {
  const returnUrl = page.url().startsWith(stack.url) ? page.url() : stack.url;
  // A page of the same origin in which the app does not run.
  await page.goto(`${stack.url}/api/community/setlists`);
  const profile = await readDeviceProfile(page);
  const member = await createTestMember(stack, role, { email, profile });
  const { user, accessToken, refreshToken } = member;
  const records = {
    'stuti:device:identity': { user, pendingProfile: null },
    'stuti.device.tokens': { userId: user.id, accessToken, refreshToken, receivedAt: Date.now() },
  };
  await page.evaluate((entries) => {
    for (const [key, value] of entries)
      localStorage.setItem(key, JSON.stringify({ version: 1, value }));
  }, Object.entries(records));
  await page.goto(returnUrl);
  return member;
}

/** Fills the open sign-in screen, with the code that arrives by SMTP. */
export async function completeSignInForm(page: Page, stack: ProductionStack, email: string) {
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await submitEmailedCode(page, stack, email);
}

export async function submitEmailedCode(page: Page, stack: ProductionStack, email: string) {
  await page.getByRole('button', { name: 'Send code' }).click();
  const codeField = page.getByRole('textbox', { name: 'Sign-in code' });
  await expect(codeField).toBeVisible();
  await codeField.fill(stack.mailbox.getLatestCode(email));
  await expect(codeField).toBeHidden();
}
