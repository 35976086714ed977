import { SAMPLE_SONGS } from '../../dev/samples/sample-songs';
import { goOffline } from '../support/offline';
import { expect } from './fixtures';
import { getButton } from './locators';
import {
  clickStageControl,
  getLyrics,
  getStatus,
  readSessionCode,
  test,
} from './projector-fixtures';
import { signInBrowser } from './sign-in';

// This song opens with an intro of chords alone.
const PRESENTER_PATH = `/present?song=${SAMPLE_SONGS[2].id}`;
const [VERSE_1_TEXT, CHORUS_TEXT, VERSE_2_TEXT] = [
  'Bring the drum',
  'Every breath a hallelujah',
  'Rescues counted',
];

test('a display catches up untouched after the server is killed and restarted', async ({
  page,
  stack,
  openDevice,
}) => {
  await signInBrowser(page, stack);
  await page.goto(PRESENTER_PATH);
  const code = await readSessionCode(page);
  const display = await openDevice(`/display/${code}`);
  await expect(getLyrics(display)).toContainText(VERSE_1_TEXT);

  await stack.killServer();
  try {
    await expect(getStatus(display, 'Reconnecting')).toBeVisible();
    await getButton(page, 'Next slide').click();
    await getButton(page, 'Next slide').click();
    await expect(getLyrics(page)).toContainText(VERSE_2_TEXT);
    await expect(getLyrics(display)).toContainText(VERSE_1_TEXT);
  } finally {
    await stack.restartServer();
  }

  await expect(getLyrics(display)).toContainText(VERSE_2_TEXT);
  await expect(getStatus(display, 'Reconnecting')).toBeHidden();
  expect(await readSessionCode(page)).toBe(code);
});

test('a display follows on plain HTTP, outside a secure context', async ({
  page,
  stack,
  playwright,
  launchOptions,
}) => {
  await signInBrowser(page, stack);
  await page.goto(PRESENTER_PATH);
  const code = await readSessionCode(page);
  const args = [
    ...launchOptions.args,
    '--no-proxy-server',
    '--host-resolver-rules=MAP church.test 127.0.0.1',
  ];
  const browser = await playwright.chromium.launch({ ...launchOptions, args });
  try {
    const display = await browser.newPage();
    await display.goto(`${stack.url.replace('127.0.0.1', 'church.test')}/display/${code}`);
    await getButton(page, 'Next slide').click();
    await expect(getLyrics(display)).toContainText(CHORUS_TEXT);
    expect(await display.evaluate(() => window.isSecureContext)).toBe(false);
  } finally {
    await browser.close();
  }
});

test.describe('a guest with no connection', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto(PRESENTER_PATH);
    await expect(getLyrics(page)).toContainText(VERSE_1_TEXT);
    await goOffline(page);
  });

  async function openSecondWindow(page) {
    const popup = page.waitForEvent('popup');
    await page.getByRole('button', { name: 'Open a second window' }).click();
    const secondWindow = await popup;
    await expect(getLyrics(secondWindow)).toContainText(VERSE_1_TEXT);
    return secondWindow;
  }

  test('presents to a second window', async ({ page }) => {
    const secondWindow = await openSecondWindow(page);
    await getButton(page, 'Next slide').click();
    await expect(getLyrics(secondWindow)).toContainText(CHORUS_TEXT);
  });

  test('advances with a clicker while the second window has the focus', async ({ page }) => {
    const secondWindow = await openSecondWindow(page);
    await secondWindow.keyboard.press('PageDown');
    await expect(getLyrics(secondWindow)).toContainText(CHORUS_TEXT);
  });

  test('presents in full screen on the same device', async ({ page }) => {
    await getButton(page, 'Full screen').click();
    await page.waitForFunction(() => document.fullscreenElement !== null);
    await getButton(page, 'Next slide').click();
    await expect(getLyrics(page)).toContainText(CHORUS_TEXT);
    await clickStageControl(page, 'Exit full screen');
    await expect(page.getByRole('button', { name: 'Chorus', pressed: true })).toBeVisible();
  });
});
