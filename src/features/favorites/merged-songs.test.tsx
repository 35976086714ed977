import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getAccountStorageKey } from '@/services/storage/account-storage';
import { addMemorySongs } from '../../../dev/stand-ins/memory-songs';
import { renderWithSync } from '../../../test/native/render-with-sync';
import { advanceTime, RESPONSE_DELAY_MS } from '../../../test/native/user-actions';
import { HistoryScreen } from '../history/HistoryScreen';
import { SongScreen } from '../song/SongScreen';
import { FavoritesScreen } from './FavoritesScreen';

const KEPT = {
  id: randomUUID(),
  title: 'Morning hymn',
  language: 'en',
  originalKey: 'D',
  body: '[D]Sing',
};
const DUPLICATE = { ...KEPT, id: randomUUID(), originalKey: 'G', body: '[G]Sing' };

function renderAfterMerge(element, prepareAccount) {
  const prepare = (api, backend) => {
    addMemorySongs(backend.database, [KEPT, DUPLICATE]);
    backend.database.mergedSongIds.set(DUPLICATE.id, KEPT.id);
    return prepareAccount(api, backend);
  };
  return renderWithSync(element, prepare, { id: KEPT.id });
}

async function addBothFavorites(api) {
  for (const { id } of [DUPLICATE, KEPT]) await api.addFavorite(id);
}

function addBothToHistory(api) {
  return api.putHistory([DUPLICATE, KEPT].map(({ id }) => ({ kind: 'song', refId: id })));
}

function renderWithSettings(records: object) {
  return renderAfterMerge(<SongScreen />, (_api, { services }) =>
    AsyncStorage.setItem(
      getAccountStorageKey(services.session.store.getState().accountId, 'song-settings'),
      JSON.stringify({ version: 1, state: { records } }),
    ),
  );
}

test("the kept song's heart is filled when its duplicate is a favorite", async () => {
  await renderAfterMerge(<SongScreen />, (api) => api.addFavorite(DUPLICATE.id));
  expect(await screen.findByLabelText('Remove from favorites')).toBeOnTheScreen();
});

test('the heart removes the favorite under both ids', async () => {
  const api = await renderAfterMerge(<SongScreen />, addBothFavorites);
  await advanceTime(RESPONSE_DELAY_MS);
  fireEvent.press(await screen.findByLabelText('Remove from favorites'));
  await waitFor(() => expect(api.listFavorites()).resolves.toMatchObject({ total: 0 }));
});

test.each([
  ['Favorites', FavoritesScreen, addBothFavorites],
  ['History', HistoryScreen, addBothToHistory],
])('%s lists a song that is saved under both ids once', async (_name, ListScreen, addBoth) => {
  await renderAfterMerge(<ListScreen />, addBoth);
  await screen.findAllByText(KEPT.title);
  await advanceTime(RESPONSE_DELAY_MS);
  expect(screen.getAllByText(KEPT.title)).toHaveLength(1);
});

test('removing a history entry removes it under both ids', async () => {
  const api = await renderAfterMerge(<HistoryScreen />, addBothToHistory);
  await screen.findAllByText(KEPT.title);
  await advanceTime(RESPONSE_DELAY_MS);
  fireEvent.press(screen.getAllByLabelText(`Remove ${KEPT.title} from history`)[0]);
  await waitFor(() => expect(api.listHistory()).resolves.toMatchObject({ total: 0 }));
});

test('the kept song opens in the key that was chosen for its duplicate', async () => {
  await renderWithSettings({ [DUPLICATE.id]: { semitones: 2, originalKey: 'G' } });
  expect(await screen.findAllByText('A')).not.toHaveLength(0);
});

test("a key that was chosen for the kept song wins over its duplicate's", async () => {
  await renderWithSettings({ [DUPLICATE.id]: { semitones: 2 }, [KEPT.id]: { semitones: 3 } });
  await advanceTime(RESPONSE_DELAY_MS);
  expect(await screen.findAllByText('F')).not.toHaveLength(0);
});
