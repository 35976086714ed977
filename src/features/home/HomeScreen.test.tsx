import { fireEvent, screen, within } from 'expo-router/testing-library';
import { SyncManager } from '@/features/sync/SyncManager';
import { SAMPLE_SONGS } from '../../../dev/samples/sample-songs';
import { renderScreen } from '../../../test/native/render-screen';
import { HomeScreen } from './HomeScreen';

test('the song of the day opens a song', async () => {
  await renderScreen(<HomeScreen />);
  fireEvent.press(await screen.findByText('Song of the day'));

  expect(screen.getPathname()).toMatch(/^\/song\/5a3b1e00/);
});

test('a category tile opens its songs in the preferred languages', async () => {
  await renderScreen(<HomeScreen />, { preferences: { songLanguages: ['ta'] } });
  fireEvent.press(await screen.findByText('Christmas'));

  expect(screen.getSearchParams()).toMatchObject({ facet: 'christmas', lang: 'ta' });
});

test('at most five favorites are listed', async () => {
  await renderScreen(
    <>
      <SyncManager />
      <HomeScreen />
    </>,
    {
      role: 'member',
      prepare: ({ services }) =>
        Promise.all(
          SAMPLE_SONGS.slice(0, 6).map(({ id }) => services.api.userData.addFavorite(id)),
        ),
    },
  );

  expect(within(await screen.findByLabelText('Favorites')).getAllByTestId('song-row')).toHaveLength(
    5,
  );
});

test('an empty catalog invites a contribution', async () => {
  await renderScreen(<HomeScreen />, { prepare: ({ database }) => database.songs.clear() });
  fireEvent.press(await screen.findByText('Contribute a song'));

  expect(screen).toHavePathname('/contribute');
});
