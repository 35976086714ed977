import type { Profile } from '@stuti/types';
import { getDeviceLanguage } from '@/i18n/i18n';
import {
  updatePreferences,
  usePreferences,
  type Preferences,
} from '../preferences/preferences-store';

/** The device's preferences that follow a member to other devices. */
type DeviceProfile = Omit<Profile, 'displayName'>;

export function getDeviceProfile(
  preferences: Preferences = usePreferences.getState(),
): DeviceProfile {
  return {
    uiLanguage: preferences.uiLanguage ?? getDeviceLanguage(),
    preferredLanguages: preferences.songLanguages,
    accidentalPref: preferences.accidentalPref,
  };
}

/** Returns the fields of `next` that differ from `previous`, or null when none does. */
export function findProfileChanges(
  previous: DeviceProfile,
  next: DeviceProfile,
): Partial<DeviceProfile> | null {
  const changes: Partial<DeviceProfile> = {};
  if (next.uiLanguage !== previous.uiLanguage) changes.uiLanguage = next.uiLanguage;
  if (next.accidentalPref !== previous.accidentalPref) changes.accidentalPref = next.accidentalPref;
  if (next.preferredLanguages.join() !== previous.preferredLanguages.join()) {
    changes.preferredLanguages = next.preferredLanguages;
  }
  return Object.keys(changes).length > 0 ? changes : null;
}

export function applyProfileToDevice(profile: DeviceProfile): void {
  if (!findProfileChanges(getDeviceProfile(), profile)) return;
  const { uiLanguage, preferredLanguages, accidentalPref } = profile;
  updatePreferences({ uiLanguage, songLanguages: preferredLanguages, accidentalPref });
}
