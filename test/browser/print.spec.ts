import { SAMPLE_SONGS } from '../../dev/samples/sample-songs';
import { goOffline } from '../support/offline';
import { createTestSong } from '../support/test-song';
import { expect, test } from './fixtures';
import { getButton } from './locators';
import {
  hasPoppler,
  interceptPrinting,
  listEmbeddedFamilies,
  measureInkOverlap,
  readPageTexts,
  renderBelowWord,
} from './pdf-support';
import { signInBrowser } from './sign-in';
import { createVerses, openNewSong } from './song-support';

const ZERO_WIDTH_NON_JOINER = '\u200c';
const SAME_SHAPING_OVERLAP = 0.5;

test.skip(!hasPoppler, 'poppler-utils is not installed.');
test.use({ deviceScaleFactor: 3 });

async function printSetlist(page, stack, items, scriptName?) {
  const savePdf = await interceptPrinting(page);
  const { api } = await signInBrowser(page, stack);
  const setlist = await api.userData.createSetlist({
    name: 'Sunday',
    serviceDate: '2027-01-10',
    items,
  });
  await page.goto(`/setlist/${setlist.id}`);
  await getButton(page, /^More/).first().click();
  await getButton(page, 'Print or save as PDF').click();
  if (scriptName) await page.getByRole('tab', { name: scriptName }).click();
  await getButton(page, 'Print').click();
  return savePdf(test.info().outputPath('setlist.pdf'));
}

async function captureOnScreen(page, stack, language, text) {
  await openNewSong(page, stack, { language, body: text });
  await page.evaluate('document.fonts.ready');
  return page.getByText(text).screenshot();
}

for (const { name, language, family, words } of [
  { name: 'Hindi', language: 'hi', family: 'NotoSansDevanagari', words: ['ख्रीष्ट', 'शक्ति'] },
  { name: 'Tamil', language: 'ta', family: 'NotoSansTamil', words: ['கிறிஸ்து', 'போற்றி'] },
]) {
  test(`a ${name} setlist is shaped in its PDF as it is on screen`, async ({ page, stack }) => {
    const songId = await createTestSong(stack.database, {
      language,
      body: `[G]${words[0]} [C]${words[1]}`,
    });
    const printedImage = renderBelowWord(await printSetlist(page, stack, [{ songId }]), 'C');
    const text = words.join(' ');
    const screenImage = await captureOnScreen(page, stack, language, text);
    const unshapedImage = await captureOnScreen(
      page,
      stack,
      language,
      [...text].join(ZERO_WIDTH_NON_JOINER),
    );
    expect(await measureInkOverlap(page, printedImage, screenImage)).toBeGreaterThan(
      SAME_SHAPING_OVERLAP,
    );
    expect(await measureInkOverlap(page, printedImage, unshapedImage)).toBeLessThan(
      SAME_SHAPING_OVERLAP,
    );
  });

  test(`a ${name} setlist in both scripts uses only the bundled fonts`, async ({ page, stack }) => {
    const songs = SAMPLE_SONGS.filter((song) => song.language === language).slice(0, 3);
    const items = songs.map((song) => ({
      songId: song.id,
      keyOverride: 'A',
      note: 'Softly',
      order: ['chorus', 'verse 1', 'chorus'],
    }));
    const pdfPath = await printSetlist(page, stack, items, 'Both');
    expect(listEmbeddedFamilies(pdfPath)).toEqual(['Inter', 'Lora', family]);
  });
}

test('no section is split across pages', async ({ page, stack }) => {
  const songId = await createTestSong(stack.database, {
    body: createVerses(14, '[G]Unbroken praise'),
  });
  const pageTexts = readPageTexts(await printSetlist(page, stack, [{ songId }]));
  const lineCounts = pageTexts.map((text) => text.match(/Unbroken praise/g).length);
  expect(lineCounts.length).toBeGreaterThan(1);
  expect(lineCounts).toEqual(pageTexts.map((text) => 4 * text.match(/Verse/g).length));
});

test('a song prints in its current key with no connection', async ({ page, stack }) => {
  const savePdf = await interceptPrinting(page);
  await openNewSong(page, stack, { body: '[G]Paper needs no [Em7]signal' });
  await goOffline(page);
  for (const name of ['Transpose up', 'More options', 'Print or save as PDF', 'Print'])
    await getButton(page, name).click();
  const [pageText] = readPageTexts(await savePdf(test.info().outputPath('song.pdf')));
  expect(pageText).toMatch(/Ab +Fm7\s+Paper needs no signal/);
});
