import { expect, type Locator, type Page } from '@playwright/test';
import { getButton } from './locators';

export async function chooseOption(page: Page, fieldName: string, optionName: string) {
  await page.getByRole('button', { name: `${fieldName}:` }).click();
  await page.getByRole('radio', { name: optionName }).click();
}

export async function closeSheet(page: Page) {
  await getButton(page, 'Close').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function dragElement(locator: Locator, deltaX: number, deltaY: number) {
  const { mouse } = locator.page();
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await mouse.down();
  await mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, { steps: 10 });
  await mouse.up();
}

export function swipeLeft(row: Locator) {
  return dragElement(row, -140, 0);
}
