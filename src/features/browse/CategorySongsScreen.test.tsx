import { fireEvent, screen } from 'expo-router/testing-library';
import { renderScreen } from '../../../test/native/render-screen';
import { CategorySongsScreen } from './CategorySongsScreen';

test('the filters in the URL all apply', async () => {
  await renderScreen(<CategorySongsScreen />, {
    params: { facet: 'christmas', key: 'D', lang: 'en' },
  });

  expect(await screen.findByTestId('song-row')).toHaveTextContent(/Lanterns over Bethlehem/);
});

test('an empty list offers to clear its filters', async () => {
  await renderScreen(<CategorySongsScreen />, { params: { facet: 'easter', key: 'Cm' } });
  fireEvent.press(await screen.findByText('Clear filters'));

  expect(await screen.findByText('60 songs')).toBeOnTheScreen();
});
