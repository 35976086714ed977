import type { Page } from '@playwright/test';

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export async function chooseOption(page: Page, fieldName: string, optionName: string) {
  await page.getByRole('button', { name: `${fieldName}:` }).click();
  await page.getByRole('radio', { name: optionName }).click();
}
