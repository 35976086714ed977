import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../test/native/render-screen';
import { renderWithSetlist } from '../../../test/native/render-with-sync';
import { SetlistsScreen } from './SetlistsScreen';

test('a setlist shows its service date and song count', async () => {
  await renderWithSetlist(<SetlistsScreen />, { serviceDate: '2027-01-10' });
  expect(await screen.findByText(/^Sun, .*2027 · 2 songs$/)).toBeOnTheScreen();
});

test('a guest signs in before creating a setlist', async () => {
  await renderScreen(<SetlistsScreen />);
  fireEvent.press(screen.getByText('New setlist'));
  expect(screen).toHavePathname('/sign-in');
});

test('a new setlist needs a name', async () => {
  await renderWithSetlist(<SetlistsScreen />);
  fireEvent.press(screen.getByText('New setlist'));
  fireEvent.press(screen.getByText('Create'));
  expect(await screen.findByText('This is required.')).toBeOnTheScreen();
});

test('undo restores a deleted setlist with its songs', async () => {
  const { api, getStoredSetlist } = await renderWithSetlist(<SetlistsScreen />);
  fireEvent.press(await screen.findByLabelText('Delete Sunday'));
  fireEvent.press(screen.getByText('Delete'));
  fireEvent.press(screen.getByText('Undo'));
  await waitFor(() => expect(getStoredSetlist()).rejects.toMatchObject({ status: 404 }));
  expect(await api.listSetlists()).toMatchObject({ items: [{ name: 'Sunday', items: [{}, {}] }] });
});
