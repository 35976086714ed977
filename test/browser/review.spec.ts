import { createTestMember } from '../support/test-member';
import { createTestSong } from '../support/test-song';
import { createReportedSetlist, createTestDraft, sendCorrection } from '../support/test-submission';
import { expect, test } from './fixtures';
import { getButton, getField } from './locators';
import { signInBrowser } from './sign-in';

/** Opens the review of a correction that changes "Evening" to "Twilight". */
async function openCorrection(page, stack) {
  const { api } = await signInBrowser(page, stack, { role: 'editor' });
  const body = `${createTestDraft().body}\nMorning\nNoon\nEvening`;
  const song = await api.catalog.getSong(await createTestSong(stack.database, { body }));
  const { id } = await sendCorrection(api, song, 'Evening', 'Twilight');
  await page.goto(`/review/${id}`);
  await expect(page.getByRole('group', { name: 'Added: Twilight' })).toBeVisible();
  return {
    getSong: () => api.catalog.getSong(song.id),
    async publishEdit(oldText, newText) {
      await api.review.approveSubmission((await sendCorrection(api, song, oldText, newText)).id);
    },
  };
}

test("a rejected song shows the editor's reason, and can be edited and sent again", async ({
  page,
  stack,
}) => {
  const { api, user } = await createTestMember(stack);
  const { id, songDraft } = await api.submissions.createContribution({
    songDraft: createTestDraft(),
  });
  await signInBrowser(page, stack, { role: 'editor' });
  await page.goto(`/review/${id}`);
  await getButton(page, 'Reject').click();
  await getField(page, 'Reason').fill('The chorus is missing');
  await page.getByRole('dialog').getByRole('button', { name: 'Reject' }).click();
  await expect(page).toHaveURL('/review');

  await signInBrowser(page, stack, { email: user.email });
  await page.goto('/submissions');
  await expect(page.getByRole('group', { name: songDraft.title })).toContainText(
    'The chorus is missing',
  );
  await getButton(page, 'Edit and send again').click();
  await expect(getField(page, 'Lyrics and chords')).toHaveValue(songDraft.body);
});

test('approving a correction keeps an edit that was made during its review', async ({
  page,
  stack,
}) => {
  const { getSong, publishEdit } = await openCorrection(page, stack);
  await publishEdit('Morning', 'Daybreak');
  await getButton(page, 'Approve').click();
  await expect(page.getByText('Approving keeps those edits')).toBeVisible();
  await getButton(page, 'Approve').click();
  await expect(page).toHaveURL('/review');
  expect((await getSong()).body).toMatch(/Daybreak\nNoon\nTwilight$/);
});

test("an editor's own changes survive an edit that was made while they typed", async ({
  page,
  stack,
}) => {
  const { getSong, publishEdit } = await openCorrection(page, stack);
  await getButton(page, 'Edit first').click();
  await getField(page, 'Year').fill('1901');
  await publishEdit('Morning', 'Daybreak');
  await getButton(page, 'Approve').click();
  await expect(page.getByRole('alert')).toContainText('Another editor has just changed this song');
  await getButton(page, 'Approve').click();
  await expect(page).toHaveURL('/review');
  expect(await getSong()).toMatchObject({
    year: 1901,
    body: expect.stringMatching(/Daybreak\nNoon\nTwilight$/),
  });
});

test('an editor shows a reported setlist again', async ({ page, stack }) => {
  const songId = await createTestSong(stack.database);
  const { id, name } = await createReportedSetlist(() => createTestMember(stack), songId);
  const { api } = await signInBrowser(page, stack, { role: 'editor' });
  await page.goto('/review');
  const card = page.getByRole('group', { name });
  await card.getByRole('button', { name: 'Show again' }).click();
  await expect(card).toBeHidden();
  expect(await api.community.getSetlist(id)).toMatchObject({ name });
});

test('a member finds no review queue', async ({ page, stack }) => {
  await signInBrowser(page, stack);
  await page.goto('/review');
  await expect(page.getByRole('heading', { name: 'Page not found' })).toBeVisible();
});
