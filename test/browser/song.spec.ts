import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { expect, test } from './fixtures';
import { getButton } from './locators';
import { createVerses, openNewSong } from './song-support';
import { closeSheet } from './user-actions';

test('the key, capo and script of a song survive a restart', async ({ page, stack }) => {
  await openNewSong(page, stack, { language: 'ta', body: '[G]அன்பு' });
  await getButton(page, 'Key G').click();
  await getButton(page, 'B♭').click();
  await getButton(page, 'Musician’s tools').click();
  await getButton(page, 'Move capo up').click();
  await closeSheet(page);
  await getButton(page, 'Text settings').click();
  await page.getByRole('tab', { name: 'Latin' }).click();
  await page.reload();
  await expect(page.getByText('Key B♭ · capo 1 · A shapes')).toBeVisible();
  await expect(getButton(page, 'A anbu')).toBeVisible();
});

test('a chord inside a conjunct is rendered over the whole conjunct', async ({ page, stack }) => {
  await openNewSong(page, stack, { language: 'ne', body: 'आनन्[G]द\nక్[D]రీస్తు\nக[C]ிருபை' });
  for (const name of ['G न्द', 'D క్రీస్తు', 'C கிருபை'])
    await expect(getButton(page, name)).toBeVisible();
});

test('at the largest text size on a small phone, each chord stays over its syllable and on screen', async ({
  page,
  stack,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  const body = '[Gmaj7]ஸ்தோத்திரி[C]க்கிறோம் [Am7]உம்மை [D/F#]எந்நாளும்[G][C][D][Em][Bm][G]';
  await openNewSong(page, stack, { language: 'ta', body });
  await getButton(page, 'Text settings').click();
  await page.getByRole('slider', { name: 'Text size' }).press('End');
  await expect(page.getByText('300%')).toBeVisible();
  const placements = await page.getByTestId('chord').evaluateAll((chords) =>
    chords.map((chord) => {
      const [chordBox, lyricBox] = [chord, chord.nextElementSibling].map((element) =>
        element.getBoundingClientRect(),
      );
      return {
        isAbove: chordBox.left === lyricBox.left && chordBox.top < lyricBox.top,
        isOnScreen: Math.max(chordBox.right, lyricBox.right) <= window.innerWidth,
      };
    }),
  );
  expect(placements).toEqual(Array(10).fill({ isAbove: true, isOnScreen: true }));
});

test('a landscape tablet shows sections side by side', async ({ page, stack }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await openNewSong(page, stack, { body: createVerses(2, '[G]Morning breaks across the fields') });
  const firstBox = await page.getByRole('heading', { name: 'Verse 1' }).boundingBox();
  const secondBox = await page.getByRole('heading', { name: 'Verse 2' }).boundingBox();
  expect(secondBox.y).toBe(firstBox.y);
  expect(secondBox.x).toBeGreaterThan(590);
});

test('a shared link opens the song in the key it was shared in', async ({
  page,
  context,
  stack,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openNewSong(page, stack, { body: '[G]Carry the song along' });
  await getButton(page, 'Transpose down').click();
  await getButton(page, 'More options').click();
  await getButton(page, 'Share link').click();
  await expect(page.getByText('Link copied')).toBeVisible();
  await getButton(page, 'Reset key').click();
  await page.goto(await page.evaluate(() => navigator.clipboard.readText()));
  await expect(page.getByTestId('chord')).toHaveText(['F#']);
});

test('a song exports as a ChordPro file', async ({ page, stack }) => {
  await openNewSong(page, stack, { body: '[G]Write it on the doorposts' });
  await getButton(page, 'More options').click();
  await getButton(page, 'Export as a file').click();
  const download = page.waitForEvent('download');
  await getButton(page, 'ChordPro').click();
  expect(readFileSync(await (await download).path(), 'utf8')).toContain(
    '[G]Write it on the doorposts',
  );
});

test('an unknown URL says that the song is not available', async ({ page }) => {
  await page.goto(`/song/${randomUUID()}`);
  await expect(page.getByRole('heading', { name: 'This song isn’t available' })).toBeVisible();
});
