import { createSong } from '@stuti/core/catalog/create-song';
import { screen } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { saveFile } from '@/services/device/sharing';
import { renderScreen } from '../../../test/native/render-screen';
import { pressLabel } from '../../../test/native/user-actions';
import { PrintSheet } from './PrintSheet';

jest.mock('expo-print', () => ({
  printAsync: jest.fn(async () => {}),
  printToFileAsync: async () => ({ uri: 'file:///cache/print.pdf' }),
}));
jest.mock('expo-file-system', () => ({
  File: class {
    base64 = async () => 'Zm9udA==';
    bytes = async () => Uint8Array.of(37, 80);
    delete() {}
  },
}));
jest.mock('@/services/device/sharing', () => ({ saveFile: jest.fn(async () => {}) }));

const SONG = createSong({
  title: 'அன்பு',
  language: 'ta',
  originalKey: 'F',
  body: '{chorus}\n[F]அன்[Bb]பு\nsecond line\n{verse 1}\nthird line',
});

function renderSheet(item = {}, title = 'Sunday') {
  return renderScreen(
    <PrintSheet
      isOpen
      onClose={() => {}}
      title={title}
      subtitle={title}
      items={[{ song: SONG, ...item }]}
    />,
  );
}

async function printHtml() {
  await pressLabel('Print');
  return printAsync.mock.lastCall[0].html;
}

beforeEach(() => printAsync.mockClear());

test("a chord sheet is in the setlist's key", async () => {
  await renderSheet({ keyOverride: 'Eb' });
  expect(await printHtml()).toMatch(/Key E♭.*<b>Eb<\/b>.*<b>Ab<\/b>/);
});

test("a lyric sheet has no chords and none of the band's notes", async () => {
  await renderSheet({ note: 'Drums wait' });
  await pressLabel('Lyrics');
  const html = await printHtml();
  expect(html).toContain('second line');
  expect(html).not.toMatch(/<b>|Drums wait/);
});

test('a repeated section is cued by its first line', async () => {
  await renderSheet({ order: ['chorus', 'verse 1', 'chorus'] });
  expect((await printHtml()).match(/second line|third line|அன்பு …/g)).toEqual([
    'second line',
    'third line',
    'அன்பு …',
  ]);
});

test('the fonts of the printed scripts are inlined, and no others', async () => {
  await renderSheet();
  const html = await printHtml();
  expect(html).toContain('"NotoSansTamil-Regular"; src: url("data:font/ttf;base64,Zm9udA==")');
  expect(html).not.toContain('Devanagari');
});

test('a sheet in Latin letters holds no native letter', async () => {
  await renderSheet();
  await pressLabel('Latin');
  expect(await printHtml()).not.toMatch(/[\u0b80-\u0bff]/);
});

test("users' text is printed as text", async () => {
  const text = '<img src=x>';
  const song = {
    ...SONG,
    title: `A ${text}`,
    artists: [text],
    copyright: text,
    body: `{${text}}\n${text}\n[G]${text} [${text}]`,
  };
  await renderSheet({ song, note: text, order: [text] }, text);
  const html = await printHtml();
  expect(html).toContain('&lt;img src=x&gt;');
  expect(html).not.toMatch(/<img/i);
});

test('a PDF is shared under the name of the setlist', async () => {
  await renderSheet();
  await pressLabel('Save as PDF');
  expect(saveFile).toHaveBeenCalledWith({
    name: 'Sunday.pdf',
    mimeType: 'application/pdf',
    content: Uint8Array.of(37, 80),
  });
});

test.each([
  ['a failure is reported', 'ERR_PRINTING_JOB_FAILED', 1],
  ['closing the print dialog is not a failure', 'ERR_PRINT_INCOMPLETE', 0],
])('%s', async (_rule, code, expectedCount) => {
  printAsync.mockRejectedValueOnce({ code });
  await renderSheet();
  await pressLabel('Print');
  expect(screen.queryAllByText(/^Printing didn/)).toHaveLength(expectedCount);
});
