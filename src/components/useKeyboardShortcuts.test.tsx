import { act } from '@testing-library/react-native';
import { requireOptionalNativeModule } from 'expo';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { testOnAndroid } from '../../test/native/platform-tests';
import { renderScreen } from '../../test/native/render-screen';
import { HardwareKeyboard } from './keyboard/HardwareKeyboard';
import { registerOverlay } from './overlay/overlay-store';
import { useKeyboardShortcuts } from './useKeyboardShortcuts';

// The library's JavaScript runs against a stand-in for its native module.
const mockKeyListeners = new Set();
const mockKeyModule = {
  hasFocus: false,
  startListening: () => (mockKeyModule.hasFocus = true),
  stopListening: () => (mockKeyModule.hasFocus = false),
  addListener(eventName, listener) {
    if (eventName === 'onKeyPress') mockKeyListeners.add(listener);
    return { remove: () => mockKeyListeners.delete(listener) };
  },
};

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const addKeyModule = (requireModule) => (name) =>
    name === 'ExpoKeyEvent' ? mockKeyModule : requireModule(name);
  return {
    ...expo,
    requireNativeModule: addKeyModule(expo.requireNativeModule),
    requireOptionalNativeModule: jest.fn(addKeyModule(expo.requireOptionalNativeModule)),
  };
});

/** HID usage ids on iOS, and KeyEvent constants on Android. */
const KEY_CODES = Platform.select({
  ios: { pageDown: '78', arrowDown: '81', space: '44' },
  android: { pageDown: '93', arrowDown: '20', space: '62' },
});

function ShortcutScreen({ shortcuts }) {
  useKeyboardShortcuts(shortcuts);
  return <HardwareKeyboard />;
}

async function renderShortcut(key) {
  const handler = jest.fn();
  await renderScreen(<ShortcutScreen shortcuts={{ [key]: handler }} />);
  return handler;
}

function pressKey(event) {
  if (!mockKeyModule.hasFocus) return;
  if (Platform.OS === 'android' && event.key === KEY_CODES.arrowDown)
    mockKeyModule.hasFocus = false;
  act(() => mockKeyListeners.forEach((listener) => listener(event)));
}

test("a clicker's page key runs its shortcut", async () => {
  const handler = await renderShortcut('PageDown');
  pressKey({ key: KEY_CODES.pageDown });
  expect(handler).toHaveBeenCalledTimes(1);
});

test('a character key is named by its character, as in browsers', async () => {
  const handler = await renderShortcut(' ');
  pressKey({ key: KEY_CODES.space, character: ' ' });
  expect(handler).toHaveBeenCalledTimes(1);
});

test('a held key runs its shortcut once', async () => {
  const handler = await renderShortcut('PageDown');
  pressKey({ key: KEY_CODES.pageDown });
  pressKey({ key: KEY_CODES.pageDown, repeat: true });
  expect(handler).toHaveBeenCalledTimes(1);
});

testOnAndroid('keys keep arriving after an arrow key has moved the focus', async () => {
  const handler = await renderShortcut('ArrowDown');
  pressKey({ key: KEY_CODES.arrowDown });
  pressKey({ key: KEY_CODES.arrowDown });
  expect(handler).toHaveBeenCalledTimes(2);
});

test('a screen behind another gets no keys', async () => {
  const handler = await renderShortcut('PageDown');
  await act(async () => router.push('/sign-in'));
  pressKey({ key: KEY_CODES.pageDown });
  expect(handler).not.toHaveBeenCalled();
});

test('an overlay has the input focus until it closes', async () => {
  await renderShortcut('PageDown');
  const closeOverlay = await act(async () => registerOverlay('sheet'));
  expect(mockKeyModule.hasFocus).toBe(false);
  await act(async () => closeOverlay());
  expect(mockKeyModule.hasFocus).toBe(true);
});

test('without the native module, as in Expo Go, no listener starts', async () => {
  requireOptionalNativeModule.mockReturnValueOnce(null);
  await renderShortcut('PageDown');
  expect(mockKeyModule.hasFocus).toBe(false);
});
