import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { renderScreen } from '../../../test/native/render-screen';
import { advanceTime } from '../../../test/native/user-actions';
import { SearchScreen } from './SearchScreen';

const typeQuery = (text) => fireEvent.changeText(screen.getByLabelText('Search songs'), text);

async function renderSearch(options) {
  const { services } = await renderScreen(<SearchScreen />, options);
  return jest.spyOn(services.api.catalog, 'listSongs');
}

test('a search starts 300 ms after the last keystroke', async () => {
  const listSongs = await renderSearch();
  typeQuery('quiet');
  await advanceTime(299);
  typeQuery('quiet hills');
  await advanceTime(299);
  expect(listSongs).not.toHaveBeenCalled();

  await advanceTime(1);
  await screen.findByText('Shepherd of the Quiet Hills');
  expect(listSongs).toHaveBeenCalledTimes(1);
});

test('one character is not searched while typing', async () => {
  const listSongs = await renderSearch();
  typeQuery('7');
  await advanceTime(1000);

  expect(listSongs).not.toHaveBeenCalled();
});

test('a year out of range is explained', async () => {
  await renderSearch({ params: { q: '1200', scope: 'year' } });

  expect(screen.getByText(/^Enter a four-digit year from 1500/)).toBeOnTheScreen();
});

test('a search enters history only when it has settled', async () => {
  await renderSearch();
  typeQuery('lantern');
  await advanceTime(400);
  typeQuery('quiet hills');
  await advanceTime(400);
  await advanceTime(1000);
  fireEvent.press(screen.getByLabelText('Clear search'));

  expect(await screen.findByText('quiet hills')).toBeOnTheScreen();
  expect(screen.queryByText('lantern')).toBeNull();
});

test('a submitted search stays in history when the user types on', async () => {
  await renderSearch();
  typeQuery('quiet');
  fireEvent(screen.getByLabelText('Search songs'), 'submitEditing');
  await advanceTime(100);
  typeQuery('quiet hills');
  fireEvent(screen.getByLabelText('Search songs'), 'submitEditing');
  await advanceTime(100);
  fireEvent.press(screen.getByLabelText('Clear search'));

  expect(await screen.findAllByText(/^quiet/)).toHaveLength(2);
});

test('a link to another query replaces the current search', async () => {
  await renderSearch({ params: { q: 'quiet hills' } });
  act(() => router.setParams({ q: 'lanterns' }));

  expect(await screen.findByText('Lanterns over Bethlehem')).toBeOnTheScreen();
  expect(screen.getByLabelText('Search songs')).toHaveDisplayValue('lanterns');
});

test('a row shows the artist, language and key', async () => {
  await renderSearch({ params: { q: 'Lanterns over Bethlehem', scope: 'title' } });

  expect(await screen.findByText('English · Daybreak Sample Singers')).toBeOnTheScreen();
  expect(screen.getByLabelText('Key D')).toBeOnTheScreen();
});

test('a row shows its title in both scripts when the user prefers both', async () => {
  await renderSearch({ params: { q: '31' }, preferences: { lyricScript: 'both' } });

  expect(await screen.findByText('వేకువ వెలుగులో వందనం')).toBeOnTheScreen();
  expect(screen.getByText('Vekuva velugulo vandanam')).toBeOnTheScreen();
});

test("signing out clears the member's open search", async () => {
  const { services } = await renderScreen(<SearchScreen />, {
    role: 'member',
    params: { q: 'quiet hills' },
  });
  await act(() => services.session.signOut());
  expect(await screen.findByLabelText('Search songs')).toHaveDisplayValue('');
});
