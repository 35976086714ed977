import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { SAMPLE_SONGS } from '../../../dev/samples/sample-songs';
import { renderScreen } from '../../../test/native/render-screen';
import { renderWithSync } from '../../../test/native/render-with-sync';
import { FavoritesScreen } from './FavoritesScreen';

const [song] = SAMPLE_SONGS;
const renderFavorites = () =>
  renderWithSync(<FavoritesScreen />, (api) => api.addFavorite(song.id));

test('an empty list leads to Search', async () => {
  await renderScreen(<FavoritesScreen />);
  fireEvent.press(await screen.findByText('Find a song'));
  expect(screen).toHavePathname('/search');
});

test('a favorite opens its song', async () => {
  await renderFavorites();
  fireEvent.press(await screen.findByText(song.title));
  expect(screen).toHavePathname(`/song/${song.id}`);
});

test('a removal reaches the account', async () => {
  const api = await renderFavorites();
  fireEvent.press(await screen.findByLabelText(`Remove ${song.title} from favorites`));
  await waitFor(() => expect(api.listFavorites()).resolves.toMatchObject({ total: 0 }));
});
