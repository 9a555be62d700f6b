export function storeTransientValue(key: string, value: string): void {
  sessionStorage.setItem(key, value);
}

export function takeTransientValue(key: string): string | null {
  const value = sessionStorage.getItem(key);
  sessionStorage.removeItem(key);
  return value;
}
