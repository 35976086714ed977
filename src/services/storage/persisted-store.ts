import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type PersistStorage } from 'zustand/middleware';
import { subscribeToExternalWrites } from './external-writes';

export type PersistedStore<State> = UseBoundStore<
  Mutate<StoreApi<State>, [['zustand/persist', unknown]]>
>;

/** zustand never finishes hydrating after a failed read, so an unreadable value counts as absent. */
function createStateStorage(): PersistStorage<unknown> {
  const storage = createJSONStorage(() => AsyncStorage)!;
  return {
    ...storage,
    async getItem(key) {
      try {
        return await storage.getItem(key);
      } catch (error) {
        console.warn(error);
        return null;
      }
    },
  };
}

/** Follows the writes of other browser tabs, because each change stores the whole state. */
export function createPersistedStore<State>(
  storageKey: string,
  initialState: State,
): PersistedStore<State> {
  const store = create<State>()(
    persist(() => initialState, {
      name: storageKey,
      version: 1,
      storage: createStateStorage(),
    }),
  );
  subscribeToExternalWrites([storageKey], store.persist.rehydrate);
  return store;
}

export async function waitForHydration<State>(store: PersistedStore<State>): Promise<void> {
  if (store.persist.hasHydrated()) return;
  await new Promise((resolve) => store.persist.onFinishHydration(resolve));
}
