import { noop } from 'es-toolkit';
import * as Haptics from 'expo-haptics';

// Feedback is optional: a phone without a haptic engine rejects, and the action still stands.

export function playSelectionHaptic() {
  Haptics.selectionAsync().catch(noop);
}

export function playSuccessHaptic() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(noop);
}
