import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { SAMPLE_SONGS } from '../../../dev/samples/sample-songs';
import { renderWithSetlist } from '../../../test/native/render-with-sync';
import { AddToSetlistSheet } from './AddToSetlistSheet';

const song = SAMPLE_SONGS[2];
const sheet = <AddToSetlistSheet song={song} keyOverride="Bb" isOpen onClose={() => {}} />;

test('the song is appended in the key that it was shown in', async () => {
  const { getStoredSetlist } = await renderWithSetlist(sheet);
  fireEvent.press(await screen.findByText('Sunday'));
  await waitFor(() =>
    expect(getStoredSetlist()).resolves.toMatchObject({
      items: [{}, {}, { songId: song.id, keyOverride: 'Bb' }],
    }),
  );
});

test('a setlist of 50 songs cannot be chosen', async () => {
  await renderWithSetlist(sheet, { items: Array(50).fill({ songId: song.id }) });
  expect(await screen.findByText('Sunday')).toBeDisabled();
});
