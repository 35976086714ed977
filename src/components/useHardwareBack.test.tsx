import { act } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DeviceEventEmitter } from 'react-native';
import { testOnAndroid } from '../../test/native/platform-tests';
import { renderScreen } from '../../test/native/render-screen';
import { useHardwareBack } from './useHardwareBack';

function Step({ onBack }) {
  useHardwareBack(onBack);
  return null;
}

function pressBackButton() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

testOnAndroid('the back button calls the handler of the focused screen', async () => {
  const onBack = jest.fn();
  await renderScreen(<Step onBack={onBack} />);
  await pressBackButton();
  expect(onBack).toHaveBeenCalledTimes(1);
});

testOnAndroid('a screen behind another does not take the back button', async () => {
  const onBack = jest.fn();
  await renderScreen(<Step onBack={onBack} />);
  await act(async () => router.push('/privacy'));
  await pressBackButton();
  expect(onBack).not.toHaveBeenCalled();
});
