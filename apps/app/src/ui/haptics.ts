import { selectionAsync } from 'expo-haptics';

export function playSelectionHaptic(): void {
  // Feedback is optional, and a device without a vibration motor rejects.
  selectionAsync().catch(() => {});
}
