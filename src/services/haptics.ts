import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

/** Haptics are decorative, and the calls reject on devices without a vibration motor. */
function ignoreRejection(feedback: Promise<void>): void {
  feedback.catch(() => undefined);
}

export function playSelectionHaptic(): void {
  ignoreRejection(selectionAsync());
}

export function playSuccessHaptic(): void {
  ignoreRejection(notificationAsync(NotificationFeedbackType.Success));
}
