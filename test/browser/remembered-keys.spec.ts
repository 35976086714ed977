import { SAMPLE_SONGS } from '../../dev/samples/sample-songs';
import { createTestEmail } from '../support/sign-in';
import { createTestSongRecord } from '../support/test-song';
import { expect, test } from './fixtures';
import { getButton } from './locators';
import { completeSignInForm } from './sign-in';
import { closeSheet } from './user-actions';

const [SONG_IN_G, SONG_IN_D] = SAMPLE_SONGS;

async function raiseKey(page, expectedKey) {
  await getButton(page, 'Transpose up').click({ clickCount: 2 });
  await expect(getButton(page, `Key ${expectedKey}`)).toBeVisible();
}

test("two tabs keep each other's keys", async ({ page, context }) => {
  const otherPage = await context.newPage();
  await otherPage.goto(`/song/${SONG_IN_D.id}`);
  await expect(getButton(otherPage, 'Key D')).toBeVisible();
  await page.goto(`/song/${SONG_IN_G.id}`);
  await raiseKey(page, 'A');
  await raiseKey(otherPage, 'E');
  await page.reload();
  await expect(getButton(page, 'Key A')).toBeVisible();
});

test("a guest's key stays after signing in", async ({ page, stack }) => {
  await page.goto(`/song/${SONG_IN_G.id}`);
  await raiseKey(page, 'A');
  await getButton(page, 'Add to setlist').click();
  await completeSignInForm(page, stack, createTestEmail());
  await closeSheet(page);
  await expect(getButton(page, 'Key A')).toBeVisible();
});

test("a remembered key stays after a correction changes the song's own key", async ({
  page,
  stack,
}) => {
  const song = createTestSongRecord({ originalKey: 'G', body: '[G]First wording' });
  await stack.addSongs([song]);
  await page.goto(`/song/${song.id}`);
  await raiseKey(page, 'A');
  await stack.addSongs([{ ...song, originalKey: 'D', body: '[D]Corrected wording' }]);
  await page.reload();
  await expect(page.getByText('Corrected')).toBeVisible();
  await expect(getButton(page, 'Key A')).toBeVisible();
});
