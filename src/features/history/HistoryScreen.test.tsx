import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { SAMPLE_SONGS } from '../../../dev/samples/sample-songs';
import { renderWithSync } from '../../../test/native/render-with-sync';
import { HistoryScreen } from './HistoryScreen';

function renderHistory() {
  return renderWithSync(<HistoryScreen />, async (api) => {
    const { id } = await api.createSetlist({ name: 'Sunday' });
    await api.putHistory([
      { kind: 'song', refId: SAMPLE_SONGS[0].id },
      { kind: 'search', query: 'yeshu' },
      { kind: 'setlist', refId: id },
    ]);
  });
}

test.each([
  ['Songs', SAMPLE_SONGS[0].title],
  ['Searches', 'yeshu'],
  ['Setlists', 'Sunday'],
])('the %s tab lists its entry', async (tabName, title) => {
  await renderHistory();
  fireEvent.press(screen.getByText(tabName));
  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('a past search runs again', async () => {
  await renderHistory();
  fireEvent.press(screen.getByText('Searches'));
  fireEvent.press(await screen.findByText('yeshu'));
  expect(screen).toHavePathnameWithParams('/search?q=yeshu');
});

test('Clear all empties only the open tab', async () => {
  const api = await renderHistory();
  fireEvent.press(await screen.findByText('Clear all'));
  fireEvent.press(screen.getByText('Clear'));
  await waitFor(() => expect(api.listHistory('song')).resolves.toMatchObject({ total: 0 }));
  expect(await api.listHistory()).toMatchObject({ total: 2 });
});
