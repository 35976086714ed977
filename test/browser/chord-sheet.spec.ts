import { goOffline } from '../support/offline';
import { expect, test } from './fixtures';
import { getButton } from './locators';
import { openNewSong } from './song-support';

test('a left-handed diagram has its low string on the right', async ({ page, stack }) => {
  await openNewSong(page, stack, { body: '[Am]Either hand may praise' });
  await page.getByTestId('chord').click();
  await getButton(page, 'Left-handed').click();
  const lowString = await page.getByTestId('muted-string').boundingBox();
  const highString = await page.getByTestId('open-string').last().boundingBox();
  expect(lowString.x).toBeGreaterThan(highString.x);
});

test("the server's shape fills in for a chord that has no bundled one", async ({ page, stack }) => {
  await stack.database.query(
    `INSERT INTO chord_shapes (symbol, instrument, frets, fingers, base_fret)
     VALUES ('C7#9b13', 'guitar', '{-1,3,2,3,4,4}', '{0,2,1,3,4,4}', 1)`,
  );
  await openNewSong(page, stack, { body: '[C7(#9,b13)]Wonder upon wonder' });
  await page.getByTestId('chord').click();
  await expect(page.getByRole('img', { name: 'Guitar diagram: x32344' })).toBeVisible();
});

test('diagrams open for the first time with no connection', async ({ page, stack }) => {
  await openNewSong(page, stack, { body: '[G]Far from every tower' });
  await goOffline(page);
  await page.getByTestId('chord').click();
  await expect(page.getByRole('img', { name: 'Guitar diagram: 320003' })).toBeVisible();
});
