import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

function playHaptic(type: NotificationFeedbackType): void {
  // Feedback follows a committed write, so a device without haptics must not report a failure.
  notificationAsync(type).catch(() => undefined);
}

export function playSaveHaptic(): void {
  playHaptic(NotificationFeedbackType.Success);
}

export function playDeleteHaptic(): void {
  playHaptic(NotificationFeedbackType.Warning);
}
