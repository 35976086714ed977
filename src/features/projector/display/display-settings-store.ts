import type { LyricScript } from '@stuti/types';
import { createDeviceSettings } from '@/services/preferences/device-settings';

interface DisplaySettings {
  /** Null follows the host's choice. */
  script: LyricScript | null;
}

export const useDisplaySettings = createDeviceSettings<DisplaySettings>('display', {
  script: null,
});
