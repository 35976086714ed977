import { selectionAsync } from 'expo-haptics';
import { updatePreferences } from '../preferences/preferences-store';
import { playHaptic } from './haptics';

beforeEach(() => jest.clearAllMocks());

test.each([
  [true, 1],
  [false, 0],
])('with the haptics switch at %s, the device vibrates %i times', (isHapticsEnabled, callCount) => {
  updatePreferences({ isHapticsEnabled });
  playHaptic('selection');
  expect(selectionAsync).toHaveBeenCalledTimes(callCount);
});
