import { SAMPLE_SONGS } from '../../dev/samples/sample-songs';
import { createTestEmail } from '../support/sign-in';
import { createStorageState } from '../support/storage-state';
import { createTestMember } from '../support/test-member';
import { createSongRecords } from '../support/user-data-fixtures';
import { expect } from './fixtures';
import { getButton, getDuplicateNotice, getField, getSongRows } from './locators';
import { getLyrics, readSessionCode, TELUGU_SONG, test } from './projector-fixtures';
import { addSong, createSetlist, SONGS } from './setlist-support';
import { completeSignInForm, signInBrowser } from './sign-in';
import {
  addFavorite,
  expectFavoriteOffline,
  expectSongs,
  navigateToSong,
  openNewSong,
  searchSongs,
} from './song-support';
import { chooseOption } from './user-actions';

test('acceptance 1: pressing + twice moves G, C and D/F# to A, D and E/G#', async ({
  page,
  stack,
}) => {
  await openNewSong(page, stack, { body: '[G]Rivers [C]clap their [D/F#]hands' });
  await getButton(page, 'Transpose up').click();
  await getButton(page, 'Transpose up').click();
  await expect(getButton(page, 'Key A')).toHaveText('A');
  await expect(page.getByTestId('chord')).toHaveText(['A', 'D', 'E/G#']);
});

test('acceptance 2: a Tamil lyric phrase lists its song with a highlighted snippet', async ({
  page,
}) => {
  await searchSongs(page, 'இமைகள் மூடாமல்');

  await expect(getSongRows(page).first()).toContainText('விடியும் வேளையில் பாடுவேன்');
  await expect(getSongRows(page).first().getByTestId('highlight')).toHaveText('இமைகள் மூடாமல்');
});

test('acceptance 3: Christmas and then the key D lists only songs with both', async ({ page }) => {
  await page.goto('/browse');
  await page.getByRole('button', { name: /^Christmas/ }).click();
  await getButton(page, 'Key').click();
  await page.getByRole('dialog').getByRole('button', { name: /^D ·/ }).click();

  await expectSongs(
    page,
    SAMPLE_SONGS.filter(
      ({ topics, originalKey }) => topics.includes('Christmas') && originalKey === 'D',
    ),
  );
  await expect(page).toHaveURL(/facet=christmas&key=D/);
});

test('acceptance 4: tapping Am shows x02210 on guitar, and A, C and E on piano', async ({
  page,
  stack,
}) => {
  await openNewSong(page, stack, { body: '[G]Still my [Am]soul' });
  await page.getByText('Am', { exact: true }).click();
  const guitar = page
    .getByRole('dialog', { name: 'Am' })
    .getByRole('img', { name: 'Guitar diagram: x02210' });
  await expect(guitar.getByTestId('muted-string')).toHaveCount(1);
  await expect(guitar.getByTestId('open-string')).toHaveCount(2);
  await expect(guitar).toHaveText('231');

  await page.getByRole('tab', { name: 'Piano' }).click();
  await expect(page.getByTestId('pressed-key')).toHaveText(['A', 'C', 'E']);
});

test('acceptance 5: "Sunday" with 3 songs is listed, and survives a restart', async ({
  page,
  stack,
}) => {
  await signInBrowser(page, stack);
  await page.goto('/setlists');
  await createSetlist(page, 'Sunday');
  for (const { title } of SONGS) await addSong(page, title);
  await getButton(page, 'Back').click();
  await expect(page.getByTestId('setlist-card')).toHaveText([/Sunday3 songs/]);
  await page.reload();
  await expect(page.getByTestId('setlist-card')).toHaveText([/Sunday3 songs/]);
});

test('acceptance 6: user B copies the setlist that user A published', async ({
  browser,
  page,
  stack,
}) => {
  const items = [{ songId: SONGS[0].id, keyOverride: 'A' }];
  const userA = await signInBrowser(page, stack);
  const source = await userA.api.userData.createSetlist({ name: 'Harvest Sunday', items });
  await page.goto(`/setlist/${source.id}`);
  await page.getByRole('button', { name: 'Edit details' }).click();
  await page.getByRole('tab', { name: 'Public' }).click();
  const getSource = () => userA.api.userData.getSetlist(source.id);
  await expect.poll(getSource).toMatchObject({ visibility: 'public', copyCount: 0 });

  const email = createTestEmail();
  const pageB = await browser.newPage({ storageState: createStorageState(stack.url) });
  await pageB.goto('/sign-in');
  await completeSignInForm(pageB, stack, email);
  await pageB.getByRole('button', { name: 'See all: Community setlists' }).click();
  await expect(pageB.getByRole('tab', { name: 'Newest' })).toBeVisible();
  await pageB.getByRole('button', { name: source.name }).first().click();
  await pageB.getByRole('button', { name: 'Copy to my setlists' }).click();
  await expect(pageB).toHaveURL(/\/setlist\//);

  const userB = await createTestMember(stack, 'member', { email });
  expect((await userB.api.userData.listSetlists()).items).toMatchObject([
    { name: source.name, visibility: 'private', copiedFromId: source.id, items },
  ]);
  expect((await getSource()).copyCount).toBe(1);
  await pageB.close();
});

test('acceptance 7: offline, a favorite opens with its full lyrics and chords', async ({
  page,
}) => {
  await addFavorite(page, SONGS[0]);
  await expectFavoriteOffline(page);
});

// The projector benchmark measures the delay. With the clocks paused, polling or a debounce fails here.
test('acceptance 8: Next shows the next section on a second device at once', async ({
  page,
  stack,
  openDevice,
}) => {
  await signInBrowser(page, stack);
  await page.goto(`/present?song=${TELUGU_SONG.id}`);
  const code = await readSessionCode(page);
  const display = await openDevice('/join');
  await getField(display, 'Session code').fill(code.toLowerCase());
  await getButton(display, 'Join').click();
  await expect(getLyrics(display)).toContainText('వేకువ వెలుగులో');

  const pauseTime = Date.now();
  for (const { clock } of [page, display]) {
    // `pauseAt` rejects a time that has passed, so the time is fixed first.
    await clock.setFixedTime(pauseTime);
    await clock.pauseAt(pauseTime);
  }
  await getButton(page, 'Next slide').click();

  await expect(getLyrics(display)).toContainText('రాతిరి అంతా');
});

test('acceptance 9: an existing title and artist show a notice with a link', async ({
  page,
  stack,
}) => {
  const [song] = SONGS;
  await signInBrowser(page, stack);
  await page.goto('/suggest');
  await getField(page, 'Title').fill(song.title);
  await getField(page, 'Artist').fill(song.artists[0]);
  await getDuplicateNotice(page).getByRole('link', { name: song.title }).click();
  await expect(page).toHaveURL(`/song/${song.id}`);
});

test('acceptance 10: an approved contribution is searchable, and its contributor sees that', async ({
  browser,
  page,
  stack,
}) => {
  const title = 'Marigolds at Vespers';
  await signInBrowser(page, stack);
  await page.goto('/contribute');
  await getField(page, 'Title').fill(title);
  await chooseOption(page, 'Language', 'English');
  await chooseOption(page, 'Your right to share it', 'I wrote this song');
  await getField(page, 'Lyrics and chords').fill('{verse 1}\n[G]Marigolds beside the [C]doorway');
  await getButton(page, 'Send for review').click();
  await expect(page.getByRole('group', { name: title })).toContainText('Pending');

  const editorPage = await browser.newPage({ storageState: createStorageState(stack.url) });
  await signInBrowser(editorPage, stack, { role: 'editor' });
  await editorPage.goto('/review');
  await editorPage.getByRole('button', { name: title }).click();
  await getButton(editorPage, 'Approve').click();
  await expect(editorPage).toHaveURL('/review');
  await expect(editorPage.getByRole('button', { name: title })).toBeHidden();
  await editorPage.close();

  await page.reload();
  await expect(page.getByRole('group', { name: title })).toContainText('Approved');
  await page.goto('/search?q=marigolds beside');
  await expect(page.getByTestId('song-row')).toContainText(title);
});

test('acceptance 11: after 101 songs, history holds 100 and the first is gone', async ({
  page,
  stack,
}) => {
  test.slow();
  const songs = createSongRecords(101);
  await stack.addSongs(songs);
  await page.goto('/history');
  await expect(page.getByText('Songs you open appear here')).toBeVisible();
  for (const song of songs) await navigateToSong(page, song);

  await page.goto('/history');
  const rows = page.getByTestId('song-row');
  const listedTitles = new Set();
  async function collectTitles() {
    await expect(page.getByText('Loading song')).toHaveCount(0);
    for (const title of await rows.getByText(/^Song /).allTextContents()) listedTitles.add(title);
  }
  // The list renders only the rows near the viewport, so they are collected row by row.
  for (const { title } of songs.slice(1).reverse()) {
    await rows.getByText(title, { exact: true }).scrollIntoViewIfNeeded();
    await collectTitles();
  }
  expect(listedTitles).toEqual(new Set(songs.slice(1).map(({ title }) => title)));
});

test('acceptance 12: 2 guest favorites and 1 in the account make 3', async ({ page, stack }) => {
  const [first, second, third] = SONGS;
  const { api, user } = await createTestMember(stack);
  await api.userData.addFavorite(third.id);
  await addFavorite(page, first);
  await addFavorite(page, second);
  await page.goto('/sign-in');
  await completeSignInForm(page, stack, user.email);
  await expect.poll(api.userData.listFavorites).toMatchObject({ total: 3 });
  await page.goto('/favorites');
  await expect(page.getByTestId('song-row')).toHaveCount(3);
});
