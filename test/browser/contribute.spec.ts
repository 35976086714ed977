import { createTestEmail } from '../support/sign-in';
import { createTestSong } from '../support/test-song';
import { expect, test } from './fixtures';
import { getButton, getField } from './locators';
import { completeSignInForm, signInBrowser } from './sign-in';
import { chooseOption } from './user-actions';

const BODY = '{verse 1}\n[G]Bells across the [C]valley ring';
const CHORD_SHEET =
  'Title: Valley Bells\n\nVerse 1\nG                C\nBells across the valley ring';
const getBodyField = (page) => getField(page, 'Lyrics and chords');

async function writeSong(page, body = BODY) {
  await page.goto('/contribute');
  await getField(page, 'Title').fill('Valley Bells');
  await chooseOption(page, 'Language', 'English');
  await chooseOption(page, 'Your right to share it', 'I wrote this song');
  await getBodyField(page).fill(body);
}

test('the preview follows the typing', async ({ page }) => {
  await page.goto('/contribute');
  await getBodyField(page).pressSequentially('[F#m]Bells');
  const preview = page.getByRole('group', { name: 'Preview' });
  await expect(preview).toContainText(/Verse 1.*F.m.*Bells/);
  await expect(preview).not.toContainText('[');
});

test('a pasted chord sheet is converted, and the conversion can be undone', async ({ page }) => {
  await page.goto('/contribute');
  await getBodyField(page).fill(CHORD_SHEET);
  await expect(getBodyField(page)).toHaveValue(BODY);
  await expect(getField(page, 'Title')).toHaveValue('Valley Bells');
  await getButton(page, 'Undo').click();
  await expect(getBodyField(page)).toHaveValue(CHORD_SHEET);
});

test('after a lost response and a restart, sending the draft again makes one record', async ({
  page,
  stack,
}) => {
  const { api } = await signInBrowser(page, stack);
  await writeSong(page);
  const dropResponse = async (route) => {
    await route.fetch();
    await route.abort();
  };
  await page.context().route('**/api/contributions', dropResponse, { times: 1 });
  await getButton(page, 'Send for review').click();
  await expect(page.getByRole('alert')).toContainText('Couldn’t reach the server');

  await page.reload();
  await expect(getBodyField(page)).toHaveValue(BODY);
  await getButton(page, 'Send for review').click();
  await expect(page).toHaveURL('/submissions');
  expect((await api.submissions.listSubmissions()).total).toBe(1);
});

test("a guest's song is sent after they sign in, and leaves no draft", async ({ page, stack }) => {
  await writeSong(page);
  await getButton(page, 'Send for review').click();
  await completeSignInForm(page, stack, createTestEmail());
  await expect(page.getByRole('group', { name: 'Valley Bells' })).toContainText('Pending');
  const storageKeys = await page.evaluate(() => Object.keys(localStorage));
  expect(storageKeys.filter((key) => key.includes(':draft:'))).toEqual([]);
});

test('a guest taps a Tamil syllable to add a chord, and sends it after signing in', async ({
  page,
  stack,
}) => {
  const song = { language: 'ta', originalKey: 'D', body: '{chorus}\nகாலை மணி ஒலிக்கும்' };
  await page.goto(`/contribute?song=${await createTestSong(stack.database, song)}&mode=chords`);
  await getButton(page, 'ணி').click();
  await getButton(page, 'Bm').click();
  await getButton(page, 'Send for review').click();
  const response = page.waitForResponse('**/api/contributions');
  await completeSignInForm(page, stack, createTestEmail());
  const { songDraft } = await (await response).json();
  expect(songDraft.body).toBe('{chorus}\nகாலை ம[Bm]ணி ஒலிக்கும்');
});
