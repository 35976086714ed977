import type { LyricScript } from '@stuti/types';
import { createPersistedStore } from '@/services/storage/persisted-store';

interface DisplaySettings {
  /** Null follows the host's choice. */
  script: LyricScript | null;
}

export const useDisplaySettings = createPersistedStore<DisplaySettings>('stuti:device:display', {
  script: null,
});
