import { createTestEmail } from '../support/sign-in';
import { createSongRecords } from '../support/user-data-fixtures';
import { expect, test } from './fixtures';
import { getButton } from './locators';
import { expectItemOrder, openStoredSetlist, SONGS } from './setlist-support';
import { completeSignInForm, signInBrowser } from './sign-in';
import { closeSheet, swipeLeft } from './user-actions';

const [first, second, third] = SONGS;

test('a guest who adds a song signs in, and can then create a setlist for it', async ({
  page,
  stack,
}) => {
  await page.goto(`/song/${first.id}?key=A`);
  await getButton(page, 'Add to setlist').click();
  await completeSignInForm(page, stack, createTestEmail());
  await getButton(page, 'New setlist').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Sunday');
  await getButton(page, 'Create and add').click();
  await getButton(page, 'Open').click();
  await expect(getButton(page, `Key of ${first.title}: A`)).toBeVisible();
});

test('dragging a song by its handle reorders the setlist', async ({ page, stack }) => {
  const { getStoredSetlist } = await openStoredSetlist(page, stack);
  await expectItemOrder(page, SONGS);
  const handles = page.getByTestId('drag-handle');
  const { x, y, height } = await handles.last().boundingBox();
  await handles.first().hover();
  await page.mouse.down();
  // The drag starts a frame after the press, so the pointer moves until the last row makes way.
  await expect(async () => {
    await page.mouse.move(x + 24, y + height, { steps: 40 });
    expect((await handles.last().boundingBox()).y).toBeLessThan(y - height / 2);
  }).toPass({ timeout: 15_000 });
  await page.mouse.up();
  await expectItemOrder(page, [second, third, first]);
  await expect
    .poll(getStoredSetlist)
    .toMatchObject({ items: [second, third, first].map(({ id }) => ({ songId: id })) });
});

test('a song moves by button too', async ({ page, stack }) => {
  await openStoredSetlist(page, stack);
  await getButton(page, `Options for ${third.title}`).click();
  await getButton(page, 'Move up').click();
  await closeSheet(page);
  await expectItemOrder(page, [first, third, second]);
});

test("a song's key, order and note are saved without a Save button", async ({ page, stack }) => {
  const { getStoredSetlist } = await openStoredSetlist(page, stack);
  await getButton(page, `Key of ${first.title}: G`).click();
  await getButton(page.getByRole('dialog'), 'B♭').click();
  await getButton(page, `Options for ${first.title}`).click();
  await page.getByRole('textbox', { name: 'Order of sections' }).pressSequentially('c v1');
  await getButton(page, 'Add Chorus').click();
  await page.getByRole('textbox', { name: 'Note' }).pressSequentially('Piano only');
  await page.reload();
  const expectedItem = {
    keyOverride: 'Bb',
    order: ['chorus', 'verse 1', 'chorus'],
    note: 'Piano only',
  };
  await expect.poll(getStoredSetlist).toMatchObject({ items: [expectedItem, {}, {}] });
});

test('undo puts a removed song back in its position, with its note', async ({ page, stack }) => {
  await openStoredSetlist(page, stack, {
    items: SONGS.map(({ id }, index) => ({ songId: id, note: `Cue ${index}` })),
  });
  await getButton(page, `Options for ${second.title}`).click();
  await getButton(page, 'Remove from setlist').click();
  await getButton(page, 'Undo').click();
  await expectItemOrder(page, SONGS);
  await expect(page.getByText('Cue 1')).toBeVisible();
});

test('a hidden song leaves a placeholder', async ({ page, stack }) => {
  const [song] = createSongRecords(1);
  await stack.addSongs([song]);
  await stack.database.query("UPDATE songs SET status = 'hidden' WHERE id = $1", [song.id]);
  await openStoredSetlist(page, stack, { items: [{ songId: song.id }, { songId: first.id }] });
  await expectItemOrder(page, [{ title: 'This song is no longer available' }, first]);
});

test('swiping a setlist asks before deleting it', async ({ page, stack }) => {
  const { api } = await openStoredSetlist(page, stack);
  await getButton(page, 'Back').click();
  await swipeLeft(page.getByTestId('setlist-card'));
  await getButton(page.getByRole('dialog'), 'Delete').click();
  await expect.poll(api.listSetlists).toMatchObject({ total: 0 });
});

test("the editor's URL opens the read-only page for someone else", async ({ page, stack }) => {
  const { id } = await openStoredSetlist(page, stack, { visibility: 'public' });
  await signInBrowser(page, stack);
  await expect(page).toHaveURL(`/community/${id}`);
});

test('a long list renders only its visible rows, also behind the editor', async ({
  page,
  stack,
}) => {
  const { api } = await signInBrowser(page, stack);
  for (let week = 1; week <= 60; week += 1)
    await api.userData.createSetlist({ name: `Week ${week}` });
  const cards = page.getByTestId('setlist-card');
  await page.goto('/setlists');
  await cards.filter({ hasText: 'Week 60' }).click();
  await expect.poll(api.userData.listHistory).toMatchObject({ total: 1 });
  expect(await cards.count()).toBeLessThan(30);
  await getButton(page, 'Back').click();
  await expect(cards.filter({ hasText: 'Week 60' })).toBeInViewport();
  expect(await cards.count()).toBeLessThan(30);
});

test.describe('west of UTC', () => {
  test.use({ timezoneId: 'Pacific/Honolulu' });

  test('the service date is the same day', async ({ page, stack }) => {
    await openStoredSetlist(page, stack, { serviceDate: '2027-01-10' });
    await expect(page.getByRole('button', { name: /^Sun, 10 Jan/ })).toBeVisible();
  });
});
