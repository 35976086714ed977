import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Platform, Share } from 'react-native';
import { shareText } from '@/services/device/sharing';
import { testOnIos } from '../../test/native/platform-tests';
import { renderScreen } from '../../test/native/render-screen';
import { Sheet } from './Sheet';
import { Text } from './Text';

async function renderSheet() {
  const onClose = jest.fn();
  await renderScreen(
    <Sheet isOpen title="Key" onClose={onClose}>
      <Text>G major</Text>
    </Sheet>,
  );
  return onClose;
}

test('the close button closes a sheet', async () => {
  const onClose = await renderSheet();
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
});

test("Android's back button or VoiceOver's escape gesture closes a sheet", async () => {
  const onClose = await renderSheet();
  fireEvent(
    screen.getByText('G major'),
    Platform.OS === 'ios' ? 'accessibilityEscape' : 'requestClose',
  );
  await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
});

testOnIos("a sheet closes instead of covering the system's share sheet", async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const onClose = await renderSheet();
  await act(() => shareText('https://stuti.test/song/1'));
  await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
});

test('a sheet hides while another screen is on top', async () => {
  await renderSheet();
  await act(async () => router.push('/sign-in'));
  expect(screen.queryByText('G major', { includeHiddenElements: true })).toBeNull();
  await act(async () => router.back());
  expect(screen.getByText('G major')).toBeOnTheScreen();
});
