import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { SAMPLE_SONGS } from '../../../../dev/samples/sample-songs';
import { renderWithSetlist } from '../../../../test/native/render-with-sync';
import { SetlistEditorScreen } from './SetlistEditorScreen';

const [song] = SAMPLE_SONGS;

async function openSheet(buttonLabel, fields?) {
  const result = await renderWithSetlist(<SetlistEditorScreen />, fields);
  fireEvent.press(await screen.findByLabelText(buttonLabel));
  return result;
}

test('a song opens as an item of its setlist', async () => {
  const { id, getStoredSetlist } = await renderWithSetlist(<SetlistEditorScreen />);
  const { items } = await getStoredSetlist();
  fireEvent.press(await screen.findByText(song.title));
  expect(screen).toHavePathnameWithParams(`/song/${song.id}?setlist=${id}&item=${items[0].id}`);
});

test('typed notes are saved while the sheet is still open', async () => {
  const { getStoredSetlist } = await openSheet('Edit details');
  fireEvent.changeText(screen.getByLabelText('Notes'), 'Bring the capo');
  await waitFor(() =>
    expect(getStoredSetlist()).resolves.toMatchObject({ notes: 'Bring the capo' }),
  );
});

test('discarding an erased name keeps the whole old name', async () => {
  await openSheet('Edit details');
  for (const text of ['Sun', 'S', '']) fireEvent.changeText(screen.getByLabelText('Name'), text);
  fireEvent.press(screen.getByText('Done'));
  fireEvent.press(screen.getByText('Discard'));
  expect(await screen.findByRole('heading', { name: 'Sunday' })).toBeOnTheScreen();
});

test('an empty setlist cannot be made public', async () => {
  await openSheet('Edit details', { items: [] });
  fireEvent.press(screen.getByText('Public'));
  expect(screen.getByText('Add a song before making a setlist public.')).toBeOnTheScreen();
});

test('an order names the section that the song lacks', async () => {
  await openSheet(`Options for ${song.title}`);
  fireEvent.changeText(screen.getByLabelText('Order of sections'), 'C V1 C V9');
  expect(screen.getByText('This song has no section V9.')).toBeOnTheScreen();
});

test('a duplicate of a public setlist is private and has the same songs', async () => {
  const { api } = await openSheet('More options', { visibility: 'public' });
  fireEvent.press(screen.getByText('Duplicate'));
  const findCopy = async () =>
    (await api.listSetlists()).items.find(({ name }) => name === 'Sunday (copy)');
  await waitFor(() =>
    expect(findCopy()).resolves.toMatchObject({
      visibility: 'private',
      items: [{ songId: song.id }, {}],
    }),
  );
});
