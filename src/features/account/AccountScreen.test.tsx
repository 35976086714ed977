import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useDisplaySettings } from '@/features/projector/display/display-settings-store';
import { ApiError } from '@/services/api/api-error';
import { usePreferences } from '@/services/preferences/preferences-store';
import { useProfileSync } from '@/services/session/useProfileSync';
import { renderScreen } from '../../../test/native/render-screen';
import { AccountScreen } from './AccountScreen';

const NETWORK_ERROR = new ApiError(0, 'network', 'The connection dropped.');

function SyncedAccountScreen() {
  useProfileSync();
  return <AccountScreen />;
}

function renderAsMember() {
  return renderScreen(<SyncedAccountScreen />, { role: 'member' });
}

async function chooseOption(rowTitle: string, optionLabel: string) {
  fireEvent.press(await screen.findByText(rowTitle));
  fireEvent.press(await screen.findByLabelText(optionLabel));
}

async function reconnect() {
  await act(async () => onlineManager.setOnline(false));
  await act(async () => onlineManager.setOnline(true));
}

function waitForServerUser(database, expectedFields: object) {
  return waitFor(() => expect([...database.users.values()]).toMatchObject([expectedFields]));
}

test('a guest can erase the device, and has no account to delete', async () => {
  await renderScreen(<AccountScreen />);
  expect(screen.getByText('Erase data on this device')).toBeOnTheScreen();
  expect(screen.queryByText('Delete my account and data')).toBeNull();
});

test("erasing the device resets the display's script", async () => {
  useDisplaySettings.setState({ script: 'latin' });
  await renderScreen(<AccountScreen />);
  await chooseOption('Erase data on this device', 'Erase');
  await waitFor(() => expect(screen).toHavePathname('/'));
  expect(useDisplaySettings.getState().script).toBeNull();
});

test('a guest chooses the lyric script', async () => {
  await renderScreen(<AccountScreen />);
  await chooseOption('Lyric script', 'Latin letters');
  expect(usePreferences.getState().lyricScript).toBe('latin');
});

test('a display name is saved to the account', async () => {
  const { database } = await renderAsMember();
  fireEvent.press(screen.getByLabelText('Edit display name'));
  fireEvent.changeText(await screen.findByLabelText('Display name'), ' Asha Rao ');
  fireEvent.press(await screen.findByText('Save'));
  await waitForServerUser(database, { displayName: 'Asha Rao' });
});

test("a change made offline merges with another device's change", async () => {
  const { database, services } = await renderAsMember();
  await services.api.account.updateProfile({ preferredLanguages: ['te'] });
  const updateSpy = jest
    .spyOn(services.api.account, 'updateProfile')
    .mockRejectedValue(NETWORK_ERROR);
  await chooseOption('Sharps or flats', 'Flats');
  updateSpy.mockRestore();
  await reconnect();
  await waitForServerUser(database, { accidentalPref: 'flat', preferredLanguages: ['te'] });
  expect(await screen.findByText('Telugu')).toBeOnTheScreen();
});

test('a slow response does not undo a later change', async () => {
  const { database, services } = await renderAsMember();
  const { updateProfile } = services.api.account;
  let resolveResponse;
  jest.spyOn(services.api.account, 'updateProfile').mockImplementationOnce(async (changes) => {
    await new Promise((resolve) => (resolveResponse = resolve));
    return updateProfile(changes);
  });
  await chooseOption('Sharps or flats', 'Flats');
  await chooseOption('Sharps or flats', 'Sharps');
  await act(async () => resolveResponse());
  await waitForServerUser(database, { accidentalPref: 'sharp' });
});

test('signing out warns of an unsent change', async () => {
  const { services } = await renderAsMember();
  jest.spyOn(services.api.account, 'updateProfile').mockRejectedValue(NETWORK_ERROR);
  await chooseOption('Sharps or flats', 'Flats');
  fireEvent.press(await screen.findByText('Sign out'));
  expect(await screen.findByText(/1 change hasn’t been synced/)).toBeOnTheScreen();
});

test('a failed deletion shows the error and keeps the member signed in', async () => {
  const { services } = await renderAsMember();
  jest.spyOn(services.api.account, 'deleteAccount').mockRejectedValue(NETWORK_ERROR);
  await chooseOption('Delete my account and data', 'Delete account');
  expect(await screen.findByText(/Couldn’t reach the server/)).toBeOnTheScreen();
  expect(services.session.store.getState().user).not.toBeNull();
});
