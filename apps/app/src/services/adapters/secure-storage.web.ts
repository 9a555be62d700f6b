// A browser has no keychain. The content security policy keeps other scripts off this origin.
const KEY_PREFIX = 'all-one/';

export async function readSecureValue(key: string): Promise<string | null> {
  return localStorage.getItem(KEY_PREFIX + key);
}

export async function writeSecureValue(key: string, value: string | null): Promise<void> {
  if (value === null) localStorage.removeItem(KEY_PREFIX + key);
  else localStorage.setItem(KEY_PREFIX + key, value);
}

export function subscribeToSecureValue(key: string, listener: () => void): void {
  window.addEventListener('storage', (event) => {
    if (event.key === KEY_PREFIX + key || event.key === null) listener();
  });
}
