import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';
import type { Haptics } from './Services';

function playHaptic(androidType: AndroidHaptics, playOnIos: () => Promise<void>) {
  // On Android the other functions need the VIBRATE permission, which the manifest blocks.
  const playback = Platform.OS === 'android' ? performAndroidHapticsAsync(androidType) : playOnIos();
  // A device that lacks the effect rejects, and the action that it accompanies has still succeeded.
  playback.catch(() => {});
}

export const deviceHaptics: Haptics = {
  playSelection: () => playHaptic(AndroidHaptics.Clock_Tick, selectionAsync),
  playSuccess: () =>
    playHaptic(AndroidHaptics.Confirm, () => notificationAsync(NotificationFeedbackType.Success)),
  playWarning: () =>
    playHaptic(AndroidHaptics.Reject, () => notificationAsync(NotificationFeedbackType.Warning)),
};
