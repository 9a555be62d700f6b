import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

/** Feedback is optional, and a device without a vibration motor rejects. */
function ignoreFailure(): void {}

export function playSelectionHaptic(): void {
  selectionAsync().catch(ignoreFailure);
}

export function playSuccessHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(ignoreFailure);
}
