import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { hapticsSetting } from './hapticsSetting';

const FEEDBACK_BY_KIND = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  refusal: () => notificationAsync(NotificationFeedbackType.Error),
};

export function playHaptic(kind: keyof typeof FEEDBACK_BY_KIND): void {
  if (!hapticsSetting.isEnabled) {
    return;
  }
  // The call rejects on a device without a vibrator, which is no error for the user.
  FEEDBACK_BY_KIND[kind]().catch(() => undefined);
}
