import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { SAMPLE_SONGS } from '../../../../dev/samples/sample-songs';
import { renderScreen } from '../../../../test/native/render-screen';
import { SuggestScreen } from './SuggestScreen';

const [SONG] = SAMPLE_SONGS;

async function renderSuggestScreen(title = '') {
  const { services } = await renderScreen(<SuggestScreen />, { role: 'member', params: { title } });
  return services.api.submissions;
}

test('the lookup prefills the artist and the year, which are then sent', async () => {
  const submissions = await renderSuggestScreen(SONG.title);
  await screen.findByDisplayValue(SONG.artists[0]);
  fireEvent.press(screen.getByText('Suggest it anyway'));
  await waitFor(() => expect(screen).toHavePathname('/submissions'));
  expect((await submissions.listSuggestions()).items).toMatchObject([
    { artist: SONG.artists[0], year: SONG.year },
  ]);
});

test('the lookup never replaces a typed artist', async () => {
  await renderSuggestScreen();
  fireEvent.changeText(screen.getByLabelText('Artist'), 'Riverbank');
  fireEvent.changeText(screen.getByLabelText('Title'), SONG.title);
  await screen.findByText('This song may already exist');
  expect(screen.getByLabelText('Artist')).toHaveDisplayValue('Riverbank');
});

test('a prefilled artist goes when the title changes', async () => {
  await renderSuggestScreen(SONG.title);
  await screen.findByDisplayValue(SONG.artists[0]);
  fireEvent.changeText(screen.getByLabelText('Title'), 'Xylophone Jubilee');
  await waitFor(() => expect(screen.getByLabelText('Artist')).toHaveDisplayValue(''));
});

test('sending before the lookup has responded stops at the notice', async () => {
  const submissions = await renderSuggestScreen();
  fireEvent.changeText(screen.getByLabelText('Title'), SONG.title);
  fireEvent.press(screen.getByText('Send suggestion'));
  await screen.findByText('This song may already exist');
  expect((await submissions.listSuggestions()).total).toBe(0);
});

test('the notice opens the existing song', async () => {
  await renderSuggestScreen(SONG.title);
  fireEvent.press(await screen.findByRole('link'));
  expect(screen).toHavePathname(`/song/${SONG.id}`);
});

test('a title is required', async () => {
  await renderSuggestScreen();
  fireEvent.press(screen.getByText('Send suggestion'));
  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
});
