import type { Instrument } from '@stuti/types';
import { createDeviceSettings } from '@/services/preferences/device-settings';

/** How every song is rendered on this device. */
export interface ReaderSettings {
  showsChords: boolean;
  textScale: number;
  /** Multiplies the gap between lines. Line height stays fixed, so Indic marks are never clipped. */
  spacingScale: number;
  isNashville: boolean;
  isLeftHanded: boolean;
  instrument: Instrument;
  autoscrollSpeed: number;
}

const DEFAULT_SETTINGS: ReaderSettings = {
  showsChords: true,
  textScale: 1,
  spacingScale: 1,
  isNashville: false,
  isLeftHanded: false,
  instrument: 'guitar',
  autoscrollSpeed: 3,
};

export const useReaderSettings = createDeviceSettings<ReaderSettings>('reader', DEFAULT_SETTINGS);

export function updateReaderSettings(changes: Partial<ReaderSettings>): void {
  useReaderSettings.setState(changes);
}
