import { fireEvent, screen } from '@testing-library/react-native';
import { unzipSync } from 'fflate';
import { saveFile } from '@/services/device/sharing';
import { SAMPLE_SONGS } from '../../../../dev/samples/sample-songs';
import { renderScreen } from '../../../../test/native/render-screen';
import { exportCatalog } from './export-catalog';
import { ExportScreen } from './ExportScreen';

jest.mock('@/services/device/sharing', () => ({ saveFile: jest.fn() }));
beforeEach(() => saveFile.mockClear());

test('a ChordPro export is a zip with a file per song', async () => {
  await renderScreen(<ExportScreen />, { role: 'editor' });
  fireEvent.press(screen.getByRole('radio', { name: /ChordPro/ }));
  fireEvent.press(screen.getByRole('button', { name: 'Export' }));
  await screen.findByText(`${SAMPLE_SONGS.length} songs exported`);
  expect(Object.keys(unzipSync(saveFile.mock.calls[0][0].content))).toHaveLength(
    SAMPLE_SONGS.length,
  );
});

test('a large catalog is saved in numbered parts', async () => {
  const songs = Array(20_000).fill({ title: 'Amen', language: 'en', body: 'Amen' });
  const exportSongs = async (cursor) => ({ songs, nextCursor: cursor ? null : 'next' });
  await exportCatalog({ exportSongs }, 'jsonl', { saveFile, onProgress: () => {} });
  expect(saveFile.mock.calls.map(([{ name }]) => name)).toEqual([
    'stuti-songs-jsonl-1.jsonl',
    'stuti-songs-jsonl-2.jsonl',
  ]);
});
