import NetInfo from '@react-native-community/netinfo';
import { act, renderHook } from '@testing-library/react-native';
import { useIsOnline } from './useIsOnline';

test.each([
  ['airplane mode is offline', { isConnected: false }, false],
  ['Wi-Fi without internet is online', { isConnected: true, isInternetReachable: false }, true],
  ['an unknown network state is online', { isConnected: null }, true],
])('%s', (_title, networkState, isOnlineExpected) => {
  const { result } = renderHook(useIsOnline);
  const [reportState] = NetInfo.addEventListener.mock.lastCall;
  act(() => reportState(networkState));
  expect(result.current).toBe(isOnlineExpected);
});
