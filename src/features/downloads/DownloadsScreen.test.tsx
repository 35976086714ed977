import { onlineManager } from '@tanstack/react-query';
import { fireEvent, within } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';
import { ApiError } from '@/services/api/api-error';
import { renderScreen } from '../../../test/native/render-screen';
import { openMemorySqlite } from '../../../test/support/sqlite-database';
import { DownloadsScreen } from './DownloadsScreen';

let mockDatabase;
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: async () => mockDatabase }));

beforeAll(async () => {
  mockDatabase = await openMemorySqlite();
});

function failListing({ services }) {
  jest
    .spyOn(services.api.downloads, 'listLanguages')
    .mockRejectedValue(new ApiError(0, 'network', 'Failed.'));
}

test('shows the song count and size of each language', async () => {
  await renderScreen(<DownloadsScreen />);
  expect(
    within(await screen.findByLabelText('Telugu')).getByText(/^10 songs · \d+\sKB$/),
  ).toBeOnTheScreen();
});

test('downloads a language, and removes it after a confirmation', async () => {
  await renderScreen(<DownloadsScreen />);
  fireEvent.press(await screen.findByRole('button', { name: 'Download Telugu' }));
  expect(await screen.findByText('Ready offline')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Remove Telugu' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Remove' }));
  expect(await screen.findByRole('button', { name: 'Download Telugu' })).toBeOnTheScreen();
});

test('offers a retry when the list fails to load', async () => {
  await renderScreen(<DownloadsScreen />, { prepare: failListing });
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('says that downloading needs a connection when offline', async () => {
  await renderScreen(<DownloadsScreen />, { prepare: () => onlineManager.setOnline(false) });
  expect(await screen.findByText(/Connect to download/)).toBeOnTheScreen();
});
