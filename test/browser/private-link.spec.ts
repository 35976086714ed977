import { SAMPLE_SONGS } from '../../dev/samples/sample-songs';
import { goOffline } from '../support/offline';
import { createTestMember } from '../support/test-member';
import { expect, test } from './fixtures';
import { getButton } from './locators';
import { hasPoppler, interceptPrinting, readPageTexts } from './pdf-support';
import { getLyrics, readSessionCode } from './projector-fixtures';
import { signInBrowser } from './sign-in';

const [FIRST_SONG, SECOND_SONG] = SAMPLE_SONGS;
const SETLIST_INPUT = {
  name: 'Band night',
  serviceDate: '2099-01-04',
  items: [
    { songId: FIRST_SONG.id, keyOverride: 'A', order: ['chorus', 'verse 2'] },
    { songId: SECOND_SONG.id, keyOverride: 'F' },
  ],
};

let api, setlistId, linkPath;
test.beforeEach(async ({ stack }) => {
  ({ api } = await createTestMember(stack));
  ({ id: setlistId } = await api.userData.createSetlist(SETLIST_INPUT));
  linkPath = `/shared/${(await api.community.createLink(setlistId)).token}`;
});

const getSetlistRow = (page) => page.getByRole('button', { name: /^Band night/ });
const openFirstSong = (page) => page.getByRole('button', { name: FIRST_SONG.title }).click();

async function saveLink(page) {
  await page.goto(linkPath);
  await expect(page.getByText('Works offline')).toBeVisible();
}

test("a link's song has the item's order of sections", async ({ page }) => {
  await page.goto(linkPath);
  await openFirstSong(page);
  await expect(page.getByRole('heading', { name: /Chorus|Verse/ })).toHaveText([
    'Chorus',
    'Verse 2',
  ]);
});

test('a link that was opened once steps through its songs with no connection', async ({ page }) => {
  await saveLink(page);
  await goOffline(page);
  await page.reload();
  await openFirstSong(page);
  await getButton(page, 'Next song').click();
  await expect(page.getByRole('heading', { name: SECOND_SONG.title })).toBeVisible();
  await expect(getButton(page, 'Key F')).toBeVisible();
});

test("a community setlist's song steps to the next", async ({ page }) => {
  await api.userData.updateSetlist(setlistId, { name: 'Public night', visibility: 'public' });
  await page.goto(`/community/${setlistId}`);
  await openFirstSong(page);
  await getButton(page, 'Next song').click();
  await expect(getButton(page, 'Key F')).toBeVisible();
});

test("an open song follows the leader's change of key", async ({ page }) => {
  await page.clock.install();
  await page.goto(linkPath);
  await openFirstSong(page);
  await expect(getButton(page, 'Key A')).toBeVisible();
  const [item] = (await api.userData.getSetlist(setlistId)).items;
  await api.userData.updateSetlist(setlistId, { items: [{ ...item, keyOverride: 'C' }] });
  await expect(async () => {
    await page.clock.fastForward('00:20');
    await expect(getButton(page, 'Key C')).toBeVisible({ timeout: 2000 });
  }).toPass();
});

test('a saved link is the next service on Home', async ({ page }) => {
  await saveLink(page);
  await page.goto('/');
  await getSetlistRow(page).click();
  await expect(page).toHaveURL(linkPath);
});

test('a link that was turned off leaves the device', async ({ page }) => {
  await saveLink(page);
  await api.community.revokeLink(setlistId);
  await page.goto('/setlists');
  await getSetlistRow(page).click();
  await expect(page.getByText('This link no longer works.')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByText('Plan your first service')).toBeVisible();
  await expect(getSetlistRow(page)).toBeHidden();
});

test("a captive portal's 404 does not remove a saved link", async ({ page }) => {
  await saveLink(page);
  await page
    .context()
    .route('**/api/**', (route) => route.fulfill({ status: 404, body: 'Log in' }));
  await page.reload();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await expect(page.getByRole('button', { name: FIRST_SONG.title })).toBeVisible();
});

test.describe('presenting from a link', () => {
  const FIRST_CHORUS_LINE = 'I have all I need';
  const SECOND_SONG_LINE = 'Lanterns burn low';
  const showSecondSong = (page) => page.getByRole('radio', { name: SECOND_SONG.title }).click();

  test('a guest presents the whole setlist with no connection', async ({ page }) => {
    await saveLink(page);
    await goOffline(page);
    await page.reload();
    await getButton(page, 'Present').click();
    await expect(getLyrics(page)).toContainText(FIRST_CHORUS_LINE);
    await showSecondSong(page);
    await expect(getLyrics(page)).toContainText(SECOND_SONG_LINE);
  });

  test('the presentation goes on after the link is turned off', async ({ page }) => {
    await page.clock.install();
    await page.goto(linkPath);
    await getButton(page, 'Present').click();
    await expect(getLyrics(page)).toContainText(FIRST_CHORUS_LINE);
    await api.community.revokeLink(setlistId);
    await expect(async () => {
      const refusal = page.waitForResponse((reply) => reply.status() === 404, { timeout: 2000 });
      await page.clock.fastForward('00:20');
      await (await refusal).finished();
    }).toPass();
    await showSecondSong(page);
    await expect(getLyrics(page)).toContainText(SECOND_SONG_LINE);
  });

  test('a member resumes the session from Home', async ({ page, stack }) => {
    await signInBrowser(page, stack);
    await page.goto(linkPath);
    await getButton(page, 'Present').click();
    await readSessionCode(page);
    await showSecondSong(page);
    await expect(getLyrics(page)).toContainText(SECOND_SONG_LINE);
    await page.goto('/');
    await getButton(page, 'Resume').click();
    await expect(getLyrics(page)).toContainText(SECOND_SONG_LINE);
  });
});

test("a link prints each song in the set's key", async ({ page }, testInfo) => {
  test.skip(!hasPoppler, 'poppler-utils is not installed.');
  const savePdf = await interceptPrinting(page);
  await saveLink(page);
  await getButton(page, 'Print or save as PDF').click();
  await getButton(page, 'Print').click();
  expect(readPageTexts(await savePdf(testInfo.outputPath('link.pdf')))).toEqual([
    expect.stringContaining('Key A'),
    expect.stringContaining('Key F'),
  ]);
});
