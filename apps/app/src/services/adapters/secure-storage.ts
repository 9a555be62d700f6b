import * as SecureStore from 'expo-secure-store';

// Readable in the background once the phone has been unlocked, and never copied into a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function readSecureValue(key: string): Promise<string | null> {
  return SecureStore.getItemAsync(key, OPTIONS);
}

export function writeSecureValue(key: string, value: string | null): Promise<void> {
  return value === null
    ? SecureStore.deleteItemAsync(key, OPTIONS)
    : SecureStore.setItemAsync(key, value, OPTIONS);
}

/** Reports writes by other browser tabs, which a phone does not have. */
export function subscribeToSecureValue(_key: string, _listener: () => void): void {}
