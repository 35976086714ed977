import AsyncStorage from '@react-native-async-storage/async-storage';
import type { LyricScript } from '@stuti/types';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface DisplaySettings {
  /** Null follows the host's choice. */
  script: LyricScript | null;
}

export const useDisplaySettings = create<DisplaySettings>()(
  persist((): DisplaySettings => ({ script: null }), {
    name: 'stuti:device:display',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
