import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSongDraft } from '@stuti/core/submissions/song-draft';
import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from 'expo-router/testing-library';
import { saveDraft } from '@/features/song-form/draft-storage';
import { toSongFormValues } from '@/features/song-form/song-form-values';
import { SAMPLE_SONGS } from '../../../../dev/samples/sample-songs';
import { renderScreen } from '../../../../test/native/render-screen';
import { pressButton, typeText } from '../../../../test/native/user-actions';
import { ContributeScreen } from './ContributeScreen';

const [SONG] = SAMPLE_SONGS;

function renderCorrection(mode) {
  return renderScreen(<ContributeScreen />, { role: 'member', params: { song: SONG.id, mode } });
}

async function sendDraft(services) {
  await pressButton('Send for review');
  await waitFor(() => expect(screen).toHavePathname('/submissions'));
  return (await services.api.submissions.listSubmissions()).items[0].songDraft;
}

test('an error names its line as it is typed, leading blank lines included', async () => {
  await renderScreen(<ContributeScreen />, { role: 'member' });
  await typeText('Lyrics and chords', '\n\nBells ring\n[G Sing');
  await pressButton('Send for review');
  expect(await screen.findByText('Line 4: a [ is missing its ]. “[G Sing”')).toBeOnTheScreen();
});

test.each([
  ['பல்லவி\nகாலை மணி', '{chorus}\nகாலை மணி'],
  ['చరణం 1\nఉదయ గంట', '{verse 1}\nఉదయ గంట'],
])('pasted lyrics with an Indic label are converted', async (text, expected) => {
  await renderScreen(<ContributeScreen />);
  await typeText('Lyrics and chords', text);
  expect(screen.getByLabelText('Lyrics and chords').props.value).toBe(expected);
});

test('a pasted chart keeps its capo', async () => {
  await renderScreen(<ContributeScreen />);
  await typeText('Lyrics and chords', 'Capo: 2\n\nG     C    G\nBells ring again');
  expect(screen.getByLabelText('Capo fret')).toHaveDisplayValue('2');
});

test('the verse button adds the next numbered marker', async () => {
  await renderScreen(<ContributeScreen />);
  await typeText('Lyrics and chords', '{verse 1}\nBells');
  await pressButton('Add a section: Verse');
  expect(screen.getByLabelText('Lyrics and chords').props.value).toBe(
    '{verse 1}\nBells\n\n{verse 2}\n',
  );
});

test('a member finds the draft that they wrote as a guest', async () => {
  const draft = { id: SONG.id, values: toSongFormValues({ title: 'Valley Bells' }) };
  await renderScreen(<ContributeScreen />, {
    role: 'member',
    prepare: () => saveDraft('guest', 'contribution', draft),
  });
  expect(await screen.findByDisplayValue('Valley Bells')).toBeOnTheScreen();
});

test('a draft that the device cannot store is reported', async () => {
  await renderScreen(<ContributeScreen />);
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('The disk is full.'));
  await typeText('Title', 'Valley Bells');
  expect(await screen.findByText(/couldn’t store your latest changes/)).toBeOnTheScreen();
});

test("signing out clears the member's text from an open form", async () => {
  const { services } = await renderScreen(<ContributeScreen />, { role: 'member' });
  await typeText('Title', 'Valley Bells');
  await act(() => services.session.signOut());
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
});

test('a correction that changes nothing is not sent', async () => {
  await renderCorrection('correction');
  await pressButton('Send for review');
  expect(await screen.findByText('Nothing has changed yet.')).toBeOnTheScreen();
});

test('adding a tag changes no other field of the song', async () => {
  const { database, services } = await renderCorrection('correction');
  await pressButton(/^Tags/);
  await pressButton('Easter');
  await pressButton('Done');
  const draft = createSongDraft(database.songs.get(SONG.id));
  expect(await sendDraft(services)).toEqual({ ...draft, topics: [...draft.topics, 'easter'] });
});

test('a correction can change only the capo', async () => {
  const { database, services } = await renderCorrection('correction');
  await typeText('Capo fret', '4');
  const draft = createSongDraft(database.songs.get(SONG.id));
  expect(await sendDraft(services)).toEqual({ ...draft, capo: 4 });
});

test('a tapped syllable takes a typed chord', async () => {
  const { services } = await renderCorrection('chords');
  await pressButton('name');
  await typeText('Another chord', 'bm7');
  await pressButton('Place this chord');
  expect((await sendDraft(services)).body).toBe(SONG.body.replace('name', '[Bm7]name'));
});

test('offline, the form says that writing can go on', async () => {
  onlineManager.setOnline(false);
  await renderScreen(<ContributeScreen />);
  expect(screen.getByText(/Keep writing/)).toBeOnTheScreen();
});
