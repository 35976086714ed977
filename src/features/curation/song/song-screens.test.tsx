import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { SAMPLE_SONGS } from '../../../../dev/samples/sample-songs';
import { renderScreen } from '../../../../test/native/render-screen';
import { pressButton, typeText } from '../../../../test/native/user-actions';
import { createTestHymn, importRecords } from '../../../../test/support/test-hymn';
import { EditorSongScreen } from './EditorSongScreen';
import { EditSongScreen } from './EditSongScreen';
import { HiddenSongsScreen } from './HiddenSongsScreen';

const [{ id, title }] = SAMPLE_SONGS;

function renderForEditor(element, prepare?, songId = id) {
  return renderScreen(element, { role: 'editor', params: { id: songId }, prepare });
}

function editSong({ database, services }, songDraft) {
  const baseUpdatedAt = database.songs.get(id).updatedAt;
  return services.api.curation.editSong(id, { baseUpdatedAt, songDraft });
}

function hideForUnknownRights({ database }) {
  database.songs.set(id, { ...database.songs.get(id), status: 'hidden', rights: 'unknown' });
}

test('an editor hides a song after confirming', async () => {
  const { database } = await renderForEditor(<EditorSongScreen />);
  await pressButton('Hide song');
  await pressButton('Hide');
  await screen.findByRole('button', { name: 'Restore song' });
  expect(database.songs.get(id).status).toBe('hidden');
});

test('restoring a song of unknown rights asks for a permission', async () => {
  await renderForEditor(<EditorSongScreen />, hideForUnknownRights);
  await pressButton('Restore song');
  fireEvent.changeText(await screen.findByLabelText('Permission'), 'The author, in May');
  await pressButton('Publish');
  expect(await screen.findByText('Used with permission')).toBeOnTheScreen();
});

test('a revision shows what it changed', async () => {
  await renderForEditor(<EditorSongScreen />, (backend) => editSong(backend, { title: 'Renamed' }));
  await pressButton(/Edited/);
  expect(await screen.findByLabelText(`Removed: ${title}`)).toBeOnTheScreen();
});

test('an editor separates a merged song', async () => {
  const { lyricVersion, chordVersion } = createTestHymn();
  const { database } = await renderForEditor(
    <EditorSongScreen />,
    ({ services }) => importRecords(services.api.curation, [lyricVersion, chordVersion]),
    lyricVersion.id,
  );
  await pressButton(`Separate ${chordVersion.title}`);
  await pressButton('Separate');
  await screen.findByText('Merge undone');
  expect(database.songs.get(chordVersion.id).status).toBe('published');
});

test('the edit form saves the song', async () => {
  const { database } = await renderForEditor(<EditSongScreen />);
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Renamed');
  await pressButton('Save');
  await waitFor(() => expect(screen).toHavePathname(`/editor/song/${id}`));
  expect(database.songs.get(id).title).toBe('Renamed');
});

test("the edit form shows another editor's change, and then saves both", async () => {
  const backend = await renderForEditor(<EditSongScreen />);
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Renamed');
  await act(() => editSong(backend, { year: 1901 }));
  await pressButton('Save');
  await screen.findByText(/Someone else has just changed this song/);
  await pressButton('Save');
  await waitFor(() => expect(screen).toHavePathname(`/editor/song/${id}`));
  expect(backend.database.songs.get(id)).toMatchObject({ title: 'Renamed', year: 1901 });
});

test('a hidden song is listed with its cause, and opens for editing', async () => {
  await renderForEditor(<HiddenSongsScreen />, hideForUnknownRights);
  await pressButton(/Rights unknown/);
  expect(screen).toHavePathname(`/editor/song/${id}`);
});

test('the hidden songs say when no title matches', async () => {
  await renderForEditor(<HiddenSongsScreen />, hideForUnknownRights);
  fireEvent.changeText(screen.getByLabelText('Find by title'), 'Lanterns');
  expect(await screen.findByText('No hidden song has that title')).toBeOnTheScreen();
});

test('the hidden songs are searched once, after typing pauses', async () => {
  const { services } = await renderForEditor(<HiddenSongsScreen />);
  const listHiddenSongs = jest.spyOn(services.api.curation, 'listHiddenSongs');
  for (const text of ['L', 'La', 'Lan']) await typeText('Find by title', text);
  await screen.findByText('No hidden song has that title');
  expect(listHiddenSongs.mock.calls).toEqual([[{ q: 'Lan', page: 1 }]]);
});
