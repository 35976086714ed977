import { fireEvent, screen } from '@testing-library/react-native';
import { Button } from '@/components/Button';
import { ApiError } from '@/services/api/api-error';
import { useFavorites } from '@/services/sync/useFavorites';
import { SAMPLE_SONGS } from '../../../dev/samples/sample-songs';
import { renderScreen } from '../../../test/native/render-screen';
import { renderWithSync } from '../../../test/native/render-with-sync';
import { SyncScreen } from './SyncScreen';

const UNKNOWN_SONG_ID = '00000000-0000-4000-8000-ffffffffffff';

function ScreenWithFavoriteButton({ songId }) {
  const { setFavorite } = useFavorites();
  return (
    <>
      <Button label="Favorite" onPress={() => setFavorite(songId, true)} />
      <SyncScreen />
    </>
  );
}

test('a guest is told that the data stays on the device', async () => {
  await renderScreen(<SyncScreen />);
  expect(screen.getByText('Saved on this device only')).toBeOnTheScreen();
});

test('an edit that could not be sent is listed', async () => {
  const [song] = SAMPLE_SONGS;
  const api = await renderWithSync(<ScreenWithFavoriteButton songId={song.id} />);
  jest.spyOn(api, 'sync').mockRejectedValue(new ApiError(0, 'network', 'Network request failed.'));
  fireEvent.press(screen.getByText('Favorite'));
  await screen.findByText(/Couldn’t sync/);
  expect(screen.getByText(`Added ${song.title} to favorites`)).toBeOnTheScreen();
});

test('a refused edit is listed with its reason until it is dismissed', async () => {
  await renderWithSync(<ScreenWithFavoriteButton songId={UNKNOWN_SONG_ID} />);
  fireEvent.press(screen.getByText('Favorite'));
  await screen.findByText('That song is no longer in the songbook.');
  fireEvent.press(screen.getByText('Dismiss'));
  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});
