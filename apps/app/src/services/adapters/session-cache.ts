import * as SecureStore from 'expo-secure-store';

const KEY = 'session';
// Readable in the background once the phone has been unlocked, and never copied into a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function readCachedSession(): Promise<string | null> {
  return SecureStore.getItemAsync(KEY, OPTIONS);
}

export function writeCachedSession(json: string | null): Promise<void> {
  return json === null
    ? SecureStore.deleteItemAsync(KEY, OPTIONS)
    : SecureStore.setItemAsync(KEY, json, OPTIONS);
}

/** Reports writes by other browser tabs, which a phone does not have. */
export function subscribeToCachedSession(_listener: () => void): void {}
