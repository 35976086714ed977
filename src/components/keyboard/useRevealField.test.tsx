import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, TextInput } from 'react-native';
import { testOnIos } from '../../../test/native/platform-tests';
import { ScrollViewContext, useRevealField } from './useRevealField';

const VIEWPORT = { scrollTop: 40, getBoundingClientRect: () => ({ top: 100, bottom: 400 }) };

function showKeyboard(fieldFrame) {
  const scrollView = { getNativeScrollRef: () => VIEWPORT, scrollTo: jest.fn() };
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({ getBoundingClientRect: () => fieldFrame });
  renderHook(() => useRevealField(true), {
    wrapper: ({ children }) => (
      <ScrollViewContext value={{ current: scrollView }}>{children}</ScrollViewContext>
    ),
  });
  DeviceEventEmitter.emit('keyboardDidShow', {});
  return scrollView;
}

afterEach(() => DeviceEventEmitter.emit('keyboardDidHide', {}));

testOnIos('a field under the keyboard scrolls into view with its hint', () => {
  const scrollView = showKeyboard({ top: 500, bottom: 560 });
  expect(scrollView.scrollTo).toHaveBeenCalledWith({ y: 232 });
});

testOnIos('a field that is taller than the viewport keeps its first line in view', () => {
  const scrollView = showKeyboard({ top: 300, bottom: 1300 });
  expect(scrollView.scrollTo).toHaveBeenCalledWith({ y: 208 });
});

testOnIos('a visible field does not move', () => {
  const scrollView = showKeyboard({ top: 200, bottom: 260 });
  expect(scrollView.scrollTo).not.toHaveBeenCalled();
});
