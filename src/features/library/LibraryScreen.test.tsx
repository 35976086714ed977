import { onlineManager } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../test/native/render-screen';
import { LibraryScreen } from './LibraryScreen';

test.each([
  ['Account', '/account'],
  ['Favorites', '/favorites'],
  ['Follow a presentation', '/join'],
  ['Review queue', '/review'],
])('%s opens %s', async (title, pathname) => {
  await renderScreen(<LibraryScreen />, { role: 'editor' });
  fireEvent.press(screen.getByText(title));
  expect(screen).toHavePathname(pathname);
});

test('a member sees no editor tools', async () => {
  await renderScreen(<LibraryScreen />, { role: 'member' });
  expect(screen.getByText('Asha')).toBeOnTheScreen();
  expect(screen.queryByText('For editors')).toBeNull();
});

test('says so when the device is offline', async () => {
  await renderScreen(<LibraryScreen />, { prepare: () => onlineManager.setOnline(false) });
  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
});
