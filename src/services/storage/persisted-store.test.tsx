import AsyncStorage from '@react-native-async-storage/async-storage';
import { createPersistedStore } from './persisted-store';

test('a store whose stored value is unreadable finishes loading with its initial state', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  await AsyncStorage.setItem('stuti:device:test', '{"state":');
  const store = createPersistedStore('stuti:device:test', { capoFret: 0 });
  await store.persist.rehydrate();
  expect(store.persist.hasHydrated()).toBe(true);
  expect(store.getState()).toEqual({ capoFret: 0 });
});
