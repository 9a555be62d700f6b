const KEY = 'all-one/session';

export async function readCachedSession(): Promise<string | null> {
  return localStorage.getItem(KEY);
}

export async function writeCachedSession(json: string | null): Promise<void> {
  if (json === null) localStorage.removeItem(KEY);
  else localStorage.setItem(KEY, json);
}

export function subscribeToCachedSession(listener: () => void): void {
  window.addEventListener('storage', (event) => {
    if (event.key === KEY || event.key === null) listener();
  });
}
