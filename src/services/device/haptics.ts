import * as Haptics from 'expo-haptics';
import { usePreferences } from '../preferences/preferences-store';

const EFFECTS = {
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function playHaptic(effect: keyof typeof EFFECTS): void {
  if (!usePreferences.getState().isHapticsEnabled) return;
  // A device without a vibration motor rejects the call.
  EFFECTS[effect]().catch(() => undefined);
}
